import { test, type Page } from '@playwright/test';

import { COLOURS, makePhoto } from '../../tests/slideshow/media';
import { tap } from './browser';

export const scratch = (name: string) => test.info().outputPath(name);
export const samplePhotos = (count: number) =>
  COLOURS.slice(0, count).map((colour, index) =>
    makePhoto(scratch(`படம் '${index}' 5%.jpg`), colour),
  );

export async function pickFiles(page: Page, button: string, files: string[]) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, button)]);
  await chooser.setFiles(files);
}
