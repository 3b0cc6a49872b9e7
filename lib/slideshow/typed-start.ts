import { parseTypedNumber } from '@/lib/input/typed-number';
import { slideshowText } from '@/lib/tamil/slideshow';

import { latestStartMs } from './timeline';

export type TypedStart = { minutes: string; seconds: string };

/** An empty box counts as 0, and 75 seconds as 1:15. */
export function readTypedStart(
  typed: TypedStart,
  trackMs: number,
): { ms?: number; error?: string } {
  const [minutes, seconds] = [typed.minutes, typed.seconds].map((text) =>
    parseTypedNumber(text.trim() || '0'),
  );
  if (minutes === null || seconds === null) return { error: slideshowText.notANumber };
  const ms = (minutes * 60 + seconds) * 1000;
  const latestMs = latestStartMs(trackMs);
  return ms > latestMs ? { error: slideshowText.startTooLate(latestMs) } : { ms };
}
