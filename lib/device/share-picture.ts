import type { RefObject } from 'react';
import { Platform, type View } from 'react-native';

import { shareFile } from './share';

const nextFrame = (): Promise<number> => new Promise((resolve) => requestAnimationFrame(resolve));

/** The view may have been asked for only just now: it is read two frames later. */
export async function sharePictureOf(view: RefObject<View | null>, name: string): Promise<void> {
  // In a browser this brings a large renderer with it.
  const { captureRef } = await import('react-native-view-shot');
  await nextFrame();
  await nextFrame();
  const uri = await captureRef(view, {
    format: 'png',
    result: Platform.OS === 'web' ? 'data-uri' : 'tmpfile',
    // iOS's default method can return a blank for a view that is off screen.
    useRenderInContext: true,
  });
  await shareFile({ uri, mimeType: 'image/png', name: `${name}.png` });
}
