import { palettes } from '@/lib/theme/palette';

import { blendAt, fitInFrame, photoHolds, VIDEO } from '../timeline';

/** Scaled to fit and centred on black, in a canvas of the given size or else of its own. */
async function drawPhoto(
  uri: string,
  frame?: { width: number; height: number },
): Promise<OffscreenCanvas> {
  const photo = await createImageBitmap(await (await fetch(uri)).blob());
  const fitted = fitInFrame(photo);
  const { width, height } = frame ?? fitted;
  const canvas = new OffscreenCanvas(width, height);
  const pen = canvas.getContext('2d')!;
  pen.fillStyle = palettes.light.letterbox;
  pen.fillRect(0, 0, width, height);
  pen.imageSmoothingQuality = 'high';
  const [left, top] = [(width - fitted.width) >> 1, (height - fitted.height) >> 1];
  pen.drawImage(photo, left, top, fitted.width, fitted.height);
  photo.close();
  return canvas;
}

export async function redrawAsJpeg(uri: string): Promise<string> {
  const canvas = await drawPhoto(uri);
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.92 }));
}

/** Paints frames, asked for in order, while holding only two slides in memory. */
export function framePainter(
  canvas: OffscreenCanvas,
  photos: string[],
): (frame: number) => Promise<void> {
  const pen = canvas.getContext('2d', { alpha: false })!;
  const holds = photoHolds(photos.length);
  const slides = new Map<number, OffscreenCanvas>();

  const paintSlide = async (index: number, opacity: number): Promise<void> => {
    const slide = slides.get(index) ?? (await drawPhoto(photos[index], VIDEO));
    slides.set(index, slide).delete(index - 2);
    pen.globalAlpha = opacity;
    pen.drawImage(slide, 0, 0);
  };

  return async (frame) => {
    const { index, fade } = blendAt(frame, holds);
    const isStill = fade === 0 && frame > holds[index].from;
    if (!isStill) await paintSlide(index, 1);
    if (fade > 0) await paintSlide(index + 1, fade);
  };
}
