import * as fc from 'fast-check';

import { blendAt, fitInFrame, photoHolds, snapStart } from '@/lib/slideshow/timeline';
import { readTypedStart } from '@/lib/slideshow/typed-start';
import { summariseTrack } from '@/lib/slideshow/waveform';

const SEEDED = { seed: 30 };

test('for every count, each photo is seen for its equal share, to within a frame', () => {
  for (let count = 2; count <= 20; count++) {
    const seen = Array(count + 1).fill(0);
    const holds = photoHolds(count);
    for (let frame = 0; frame < 900; frame++) {
      const { index, fade } = blendAt(frame + 0.5, holds);
      seen[index] += 1 - fade;
      seen[index + 1] += fade;
    }
    expect(seen.pop()).toBe(0);
    seen.forEach((frames) => expect(Math.abs(frames - 900 / count)).toBeLessThan(1));
  }
});

test('a start is a whole second at which 30 s still fit', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -1e6, max: 1e7 }),
      fc.integer({ min: 100, max: 3.6e6 }),
      (ms, trackMs) => {
        const start = snapStart(ms, trackMs);
        expect(start % 1000).toBe(0);
        expect(start).toBeLessThanOrEqual(Math.max(0, trackMs - 30_000));
        if (ms >= 0 && ms <= trackMs - 31_000)
          expect(Math.abs(start - ms)).toBeLessThanOrEqual(500);
      },
    ),
    SEEDED,
  );
});

test('a photo of any shape touches two sides of the frame and passes none', () => {
  const side = fc.integer({ min: 1, max: 20_000 });
  fc.assert(
    fc.property(fc.record({ width: side, height: side }), (size) => {
      const { width, height } = fitInFrame(size);
      expect(Math.max(width / 1080, height / 1920)).toBe(1);
      expect(Math.min(width, height)).toBeGreaterThanOrEqual(2);
    }),
    SEEDED,
  );
});

test.each([
  ['0', '45', 45_000],
  ['', ' 45 ', 45_000],
  ['௦', '௪௫', 45_000],
  ['0', '60', 60_000],
  ['1', '', 60_000],
  ['1', '01', undefined],
  ['0', '4.5', undefined],
])('"%s" minutes and "%s" seconds into a 90 s track', (minutes, seconds, ms) => {
  const read = readTypedStart({ minutes, seconds }, 90_000);
  expect(read.ms).toBe(ms);
  expect(read.error === undefined).toBe(ms !== undefined);
});

test('the waveform follows the loudness, and silence is not a song', () => {
  const { bars } = summariseTrack({ durationMs: 3000, loudness: [0, 0.2, 0.1] });
  expect([bars[10], bars[30], bars[50]]).toEqual([0, 100, 50]);
  expect(() => summariseTrack({ durationMs: 3000, loudness: [0, 0] })).toThrow('no-audio');
});
