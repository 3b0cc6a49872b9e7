import type { AudioBufferSink } from 'mediabunny';

import { refuse } from '../problems';
import { SOUND, VIDEO, type SoundWindow } from '../timeline';
import { refuseIfTooLong, type TrackReading } from '../waveform';
import { loadCodecs } from './load-codecs';

type OpenTrack = { sink: AudioBufferSink; seconds: number };

const VIDEO_SECONDS = VIDEO.durationMs / 1000;

/** A track is decoded piece by piece: an hour of it at once would take over a gigabyte. */
async function withTrack<T>(uri: string, read: (track: OpenTrack) => Promise<T>): Promise<T> {
  const { bunny } = await loadCodecs();
  const source = new bunny.BlobSource(await (await fetch(uri)).blob());
  const input = new bunny.Input({ source, formats: bunny.ALL_FORMATS });
  try {
    const track = (await input.getPrimaryAudioTrack()) ?? refuse('no-audio');
    return await read({
      sink: new bunny.AudioBufferSink(track),
      seconds: await track.computeDuration(),
    });
  } finally {
    input.dispose();
  }
}

export function measureTrack(uri: string): Promise<TrackReading> {
  return withTrack(uri, async ({ sink, seconds }) => {
    const durationMs = Math.round(seconds * 1000);
    refuseIfTooLong(durationMs);
    const loudness: number[] = [];
    for await (const { buffer } of sink.buffers()) {
      let sum = 0;
      for (let channel = 0; channel < buffer.numberOfChannels; channel++) {
        for (const sample of buffer.getChannelData(channel)) sum += Math.abs(sample);
      }
      loudness.push(sum / buffer.length);
    }
    return { durationMs, loudness };
  });
}

/** The video's whole soundtrack, in stereo. */
export function renderSoundtrack(
  uri: string,
  { startMs, loops }: SoundWindow,
): Promise<AudioBuffer> {
  return withTrack(uri, async ({ sink, seconds }) => {
    const start = startMs / 1000;
    const length = Math.min(seconds, VIDEO_SECONDS);
    let excerpt: AudioBuffer | undefined;
    let offset = 0;
    for await (const { buffer, timestamp } of sink.buffers(start, start + length)) {
      const { sampleRate, numberOfChannels } = buffer;
      if (!excerpt) {
        excerpt = new AudioBuffer({ length: length * sampleRate, sampleRate, numberOfChannels });
        // Later pieces follow on directly: a container's rounded times would leave clicks.
        offset = Math.round((timestamp - start) * sampleRate);
      }
      for (let channel = 0; channel < numberOfChannels; channel++) {
        const samples = buffer.getChannelData(channel).subarray(Math.max(0, -offset));
        excerpt.copyToChannel(samples, channel, Math.max(0, offset));
      }
      offset += buffer.length;
    }

    const context = new OfflineAudioContext(2, VIDEO_SECONDS * SOUND.sampleRate, SOUND.sampleRate);
    const buffer = excerpt ?? refuse('no-audio');
    const player = new AudioBufferSourceNode(context, { buffer, loop: loops });
    player.connect(context.destination);
    player.start();
    return context.startRendering();
  });
}
