import type { ProblemKind } from './problems';
import type { TrackReading } from './waveform';

export type VideoOrder = {
  photos: string[];
  audio: string;
  trackMs: number;
  trimStartMs: number;
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress: (done: number) => void;
};

/** The media work: FFmpeg on a phone, WebCodecs in a browser. Every file is given as a URI. */
export type Studio = {
  /** Why this build or browser cannot read a track or make a video, if it cannot. */
  obstacle(): ProblemKind | null;
  /** A new upright JPEG that fits the frame, without the photo's metadata. */
  preparePhoto(uri: string): Promise<string>;
  readTrack(uri: string): Promise<TrackReading>;
  /** Resolves to a scratch file that holds the whole video; rejects when cancelled. */
  makeVideo(order: VideoOrder): Promise<string>;
};
