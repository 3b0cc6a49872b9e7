import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';

import { freshScratchFolder } from '@/lib/device/scratch';

import { ENVELOPE_RATE, envelopeCommand, exportCommands } from './commands';
import { hasFfmpeg, probeStreams, runFfmpeg } from './ffmpeg';
import { refuse } from './problems';
import type { Studio } from './studio-interface';
import { fitInFrame, FRAME_COUNT, VIDEO } from './timeline';
import { LONGEST_TRACK_MS, refuseIfTooLong } from './waveform';

const BYTES_FOR_A_PHOTO = 5e6;
const BYTES_FOR_A_VIDEO = 50e6;
const SLIDES_SHARE_OF_WORK = 0.15;
const LENGTH_TOLERANCE_MS = 100;

/** Android's JPEG writer does not report a full disk, and FFmpeg does so only after a long wait. */
function requireRoom(bytes: number): void {
  if (Paths.availableDiskSpace < bytes) refuse('disk-full');
}

/** FFmpeg reports success after writing a short video, as when a slide is missing. */
async function requireWholeVideo(uri: string): Promise<void> {
  const wholeStreams = (await probeStreams(uri)).filter(
    ({ durationMs }) => Math.abs(durationMs - VIDEO.durationMs) <= LENGTH_TOLERANCE_MS,
  );
  if (wholeStreams.length !== 2) refuse('export-failed');
}

export const studio: Studio = {
  obstacle: () => (hasFfmpeg() ? null : 'needs-build'),

  // The system does the decoding, since FFmpeg 6.0 cannot read HEIC.
  async preparePhoto(uri) {
    requireRoom(BYTES_FOR_A_PHOTO);
    const context = ImageManipulator.manipulate(uri);
    const upright = await context.renderAsync();
    const fitted = await context.resize(fitInFrame(upright)).renderAsync();
    try {
      return (await fitted.saveAsync({ format: SaveFormat.JPEG, compress: 0.92 })).uri;
    } finally {
      // Twenty full-size bitmaps would not wait for the garbage collector.
      [context, upright, fitted].forEach((held) => held.release());
    }
  },

  async readTrack(uri) {
    const stream = (await probeStreams(uri)).find(({ type }) => type === 'audio');
    refuseIfTooLong((stream ?? refuse('no-audio')).durationMs);
    const envelope = new File(freshScratchFolder(), 'envelope.f32');
    await runFfmpeg(envelopeCommand(uri, envelope.uri, LONGEST_TRACK_MS + 1000));
    const loudness = Array.from(new Float32Array((await envelope.bytes()).buffer));
    // The decoded length, since a header's may be only an estimate.
    return { durationMs: (1000 * loudness.length) / ENVELOPE_RATE, loudness };
  },

  async makeVideo({ signal, onProgress, ...sources }) {
    requireRoom(BYTES_FOR_A_VIDEO);
    const folder = freshScratchFolder();
    const output = new File(folder, 'video.mp4').uri;
    const encoder = Platform.OS === 'ios' ? 'h264_videotoolbox' : 'h264_mediacodec';
    const commands = exportCommands({ ...sources, workDir: folder.uri, output }, encoder);

    const slideCommands = commands.slice(0, -1);
    for (const [index, command] of slideCommands.entries()) {
      await runFfmpeg(command, { signal });
      onProgress((SLIDES_SHARE_OF_WORK * (index + 1)) / slideCommands.length);
    }
    const onFrame = (frame: number): void =>
      onProgress(SLIDES_SHARE_OF_WORK + ((1 - SLIDES_SHARE_OF_WORK) * frame) / FRAME_COUNT);
    await runFfmpeg(commands[slideCommands.length], { signal, onFrame });
    await requireWholeVideo(output);
    return output;
  },
};
