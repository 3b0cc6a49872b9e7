import fs from 'node:fs';

import { expect, test, type Page } from '@playwright/test';

import { slideshowText as text } from '../lib/tamil/slideshow';
import {
  colourGap,
  COLOURS,
  coloursAt,
  makeTrack,
  mix,
  probe,
  samplesOf,
  secondHeardAt,
} from '../tests/slideshow/media';
import { tap } from './support/browser';
import { pickFiles, samplePhotos, scratch } from './support/slideshow';

test.describe.configure({ timeout: 300_000 });

async function reachSongStep(page: Page, count: number) {
  await page.goto('/slideshow');
  await pickFiles(page, text.addPhotos, samplePhotos(count));
  await expect(page.getByTestId(`slideshow-photo-${count}`)).toBeVisible();
  await tap(page, text.next);
}

async function useOwnTrack(page: Page, file: string) {
  await pickFiles(page, text.addTrack, [file]);
  await expect(page.getByRole('radio', { name: text.ownTrack })).toBeChecked();
  await tap(page, text.next);
}

async function dragBy(page: Page, testId: string, dx: number, dy: number) {
  const { x, y, height } = (await page.getByTestId(testId).boundingBox())!;
  await page.mouse.move(x + 40, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 40 + dx, y + height / 2 + dy, { steps: 40 });
  await page.mouse.up();
}

async function exportAndDownload(page: Page) {
  await tap(page, text.export);
  await expect(page.getByTestId('slideshow-done')).toBeVisible({ timeout: 240_000 });
  await page.reload();
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, text.download)]);
  await download.saveAs(scratch('video.mp4'));
  return scratch('video.mp4');
}

test('acceptance 11: slideshow export', async ({ page, baseURL }) => {
  const origins = new Set<string>();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  await reachSongStep(page, 5);
  await useOwnTrack(page, makeTrack(scratch('என் பாடல்.mp3'), 80, 'mp3'));
  await page.getByRole('textbox', { name: text.seconds }).fill('45');
  await tap(page, text.next);
  const file = await exportAndDownload(page);

  const { video, audio, format } = probe(file);
  expect(video).toMatchObject({ codec_name: 'h264', width: 1080, height: 1920, nb_frames: '900' });
  expect(audio.codec_name).toBe('aac');
  expect(Number(format.duration)).toBeCloseTo(30, 1);
  const samples = samplesOf(file);
  expect([0.1, 0.85, 1.1, 29.85].map((time) => secondHeardAt(samples, time))).toEqual([
    45, 45, 46, 74,
  ]);
  const colours = coloursAt(file);
  COLOURS.forEach((colour, slot) =>
    expect(colourGap(colours[180 * slot + 90], colour)).toBeLessThan(10),
  );
  expect(colourGap(colours[180], mix(COLOURS[0], COLOURS[1], 0.5))).toBeLessThan(12);
  expect([...origins]).toEqual([baseURL]);
});

test('dragged photos keep their order through a reload, and a short track loops', async ({
  page,
}) => {
  await reachSongStep(page, 3);
  await tap(page, text.previous);
  await dragBy(page, 'slideshow-photo-1', 0, 150);
  await tap(page, text.next);
  await useOwnTrack(page, makeTrack(scratch('short.wav'), 12));
  await page.reload();
  await expect(page.getByText(text.loops)).toBeVisible();
  await tap(page, text.next);
  const file = await exportAndDownload(page);

  const colours = coloursAt(file);
  [1, 2, 0].forEach((photo, slot) =>
    expect(colourGap(colours[300 * slot + 150], COLOURS[photo])).toBeLessThan(10),
  );
  const samples = samplesOf(file);
  expect([11.8, 12.1, 29.8].map((time) => secondHeardAt(samples, time))).toEqual([11, 0, 5]);
});

test('a bundled song is trimmed by dragging and previewed, and its export cancelled', async ({
  page,
}) => {
  await reachSongStep(page, 5);
  await page.getByTestId('slideshow-song:kavadi').click();
  await tap(page, text.next);
  await dragBy(page, 'slideshow-waveform', 280, 0);
  await expect(page.getByRole('button', { name: text.secondLater })).toBeDisabled();
  await tap(page, text.next);
  await tap(page, text.watch);
  await expect(page.getByTestId('slideshow-preview')).toHaveAccessibleName(
    `${text.preview}, ${text.photo(2)}`,
  );

  await tap(page, text.export);
  await expect(page.getByTestId('slideshow-progress')).not.toHaveAttribute('aria-valuenow', '0');
  await tap(page, text.cancelExport);
  await tap(page, text.export);
  await expect(page.getByTestId('slideshow-progress')).not.toHaveAttribute('aria-valuenow', '0');
  await page.reload();
  await expect(page.getByTestId('slideshow-problem')).toContainText(text.problems['export-failed']);
});

test('a broken photo or song is refused by its cause', async ({ page }) => {
  const broken = ['broken.jpg', 'broken.mp3'].map(scratch);
  broken.forEach((file) => fs.writeFileSync(file, 'only words'));
  await page.goto('/slideshow');
  await pickFiles(page, text.addPhotos, [broken[0], ...samplePhotos(2)]);
  await expect(page.getByTestId('slideshow-problem')).toContainText('broken.jpg');
  await tap(page, text.next);
  await pickFiles(page, text.addTrack, [broken[1]]);
  await expect(page.getByTestId('slideshow-problem')).toContainText(text.problems['no-audio']);
});
