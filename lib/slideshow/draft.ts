import { randomUUID } from 'expo-crypto';
import * as v from 'valibot';

import { PHOTO_COUNT, VIDEO } from './timeline';

export const STEPS = ['photos', 'song', 'trim', 'video'] as const;
export type Step = (typeof STEPS)[number];

// Only a name within the draft's folder: iOS moves the app's own folder at each update.
const fileName = v.pipe(v.string(), v.regex(/^[\w-]+\.\w+$/));
const milliseconds = v.pipe(v.number(), v.minValue(0));

const trackSchema = v.looseObject({
  uri: fileName,
  title: v.string(),
  durationMs: v.pipe(v.number(), v.gtValue(0)),
  /** The waveform's heights, 0 to 100. */
  bars: v.array(v.number()),
});

export const draftSchema = v.looseObject({
  id: v.pipe(v.string(), v.regex(/^[\w-]+$/)),
  photoUris: v.pipe(v.array(fileName), v.maxLength(PHOTO_COUNT.most)),
  /** The `uri` of a bundled song or of `ownTrack`. */
  audioUri: v.nullable(v.string()),
  /** Stays on offer while a bundled song is tried. */
  ownTrack: v.nullable(trackSchema),
  trimStartMs: milliseconds,
  durationMs: v.literal(VIDEO.durationMs),
  status: v.picklist(['draft', 'exporting', 'done', 'failed']),
  outputUri: v.nullable(fileName),
  step: v.picklist(STEPS),
});

export type Draft = v.InferOutput<typeof draftSchema>;
export type Track = v.InferOutput<typeof trackSchema>;

export function emptyDraft(): Draft {
  return {
    id: randomUUID(),
    photoUris: [],
    audioUri: null,
    ownTrack: null,
    trimStartMs: 0,
    durationMs: VIDEO.durationMs,
    status: 'draft',
    outputUri: null,
    step: 'photos',
  };
}

export function filesOf({ photoUris, ownTrack, outputUri }: Draft): string[] {
  return [...photoUris, ownTrack?.uri, outputUri].filter((name) => typeof name === 'string');
}
