import { FRAME_COUNT, PHOTO_COUNT, photoHolds, SOUND, soundWindow, VIDEO } from './timeline';

/** Each file is a path or a file:// URI. `workDir` exists and is empty. */
export type ExportJob = {
  photos: string[];
  audio: string;
  trackMs: number;
  trimStartMs: number;
  workDir: string;
  output: string;
};

const BITRATE = `-b:v ${VIDEO.bitrate} -g ${2 * VIDEO.fps}`;

export const ENCODERS = {
  h264_videotoolbox: { pixels: 'yuv420p', options: `${BITRATE} -allow_sw 1` },
  // Some Android encoders reject yuv420p.
  h264_mediacodec: { pixels: 'nv12', options: BITRATE },
  // Like a phone's encoder it queues no frames, so its memory does not grow with the core count.
  libx264: { pixels: 'yuv420p', options: '-preset veryfast -tune zerolatency -threads 4 -crf 20' },
};

export type Encoder = keyof typeof ENCODERS;

export const ENVELOPE_RATE = 100;

/** For our own options only: a file's name is always an argument by itself. */
const words = (options: string): string[] => options.split(' ');

const COMMON = words('-hide_banner -nostdin -y');

/** FFmpeg does not decode a URI, and would take a relative path's `-` or `:` as its own syntax. */
export function ffmpegPath(file: string): string {
  const path = file.startsWith('file://')
    ? file.slice('file://'.length).replace(/(%[0-9a-f]{2})+/gi, decodeURIComponent)
    : file;
  return path.startsWith('/') ? path : `file:${path}`;
}

function slideCommand(photo: string, slide: string): string[] {
  const size = `${VIDEO.width}:${VIDEO.height}`;
  const filters = [
    `scale=${size}:force_original_aspect_ratio=decrease:force_divisible_by=2`,
    'format=gbrap,premultiply=inplace=1',
    `pad=${size}:(ow-iw)/2:(oh-ih)/2:black,setsar=1`,
  ];
  return [
    ...COMMON,
    ...words('-f image2 -pattern_type none -i'),
    ffmpegPath(photo),
    ...words(`-vf ${filters.join(',')} -pix_fmt yuvj420p -q:v 2 -frames:v 1 -f image2 -update 1`),
    slide,
  ];
}

/** Each slide is emitted twice, at the two ends of its hold; `framerate` blends what lies between. */
function pictureFilters(count: number, pixels: string): string {
  const timestamps = photoHolds(count)
    .flatMap(({ from, to }) => [from, to])
    .map((frame, index) => `eq(N,${index})*${frame}`);
  return [
    'format=gbrp,scale=out_color_matrix=bt709:out_range=tv,format=yuv420p,setsar=1',
    `fps=2,settb=1/${VIDEO.fps},setpts='${timestamps.join('+')}'`,
    `framerate=fps=${VIDEO.fps}:interp_start=0:interp_end=255:flags=0`,
    // Without this second rate, FFmpeg 6.1 writes 14 frames too many.
    `fps=${VIDEO.fps},trim=end_frame=${FRAME_COUNT},format=${pixels}`,
  ].join(',');
}

function soundFilters(): string {
  const samples = (SOUND.sampleRate * VIDEO.durationMs) / 1000;
  return [
    `aresample=${SOUND.sampleRate},aformat=channel_layouts=stereo,asetpts=N/SR/TB`,
    `apad=whole_len=${samples},atrim=end_sample=${samples}`,
  ].join(',');
}

/** FFmpeg argument lists, to run in order: one to fit each photo to the frame, then the video. */
export function exportCommands(job: ExportJob, encoder: Encoder): string[][] {
  const count = job.photos.length;
  if (count < PHOTO_COUNT.least || count > PHOTO_COUNT.most) {
    throw new RangeError(`A slideshow takes ${PHOTO_COUNT.least} to ${PHOTO_COUNT.most} photos.`);
  }
  const folder = ffmpegPath(job.workDir).replace(/\/$/, '');
  const { startMs, loops } = soundWindow(job.trackMs, job.trimStartMs);
  const { pixels, options } = ENCODERS[encoder];

  const slideCommands = job.photos.map((photo, index) =>
    slideCommand(photo, `${folder}/${String(index).padStart(2, '0')}.jpg`),
  );
  const videoCommand = [
    ...COMMON,
    ...words('-f image2 -pattern_type sequence -framerate 1 -start_number 0 -i'),
    `${folder.replaceAll('%', '%%')}/%02d.jpg`,
    ...words(loops ? '-stream_loop -1 -i' : `-ss ${(startMs / 1000).toFixed(3)} -i`),
    ffmpegPath(job.audio),
    '-filter_complex',
    `[0:v]${pictureFilters(count, pixels)}[v];[1:a:0]${soundFilters()}[a]`,
    ...words('-map [v] -map [a] -map_metadata -1 -map_chapters -1'),
    ...words(`-r ${VIDEO.fps} -c:v ${encoder} ${options}`),
    ...words('-color_range tv -colorspace bt709 -color_primaries bt709 -color_trc bt709'),
    ...words(`-c:a aac -b:a ${SOUND.bitrate} -movflags +faststart -f mp4`),
    ffmpegPath(job.output),
  ];
  return [...slideCommands, videoCommand];
}

/** Writes the loudness of a track's first `limitMs`, as `ENVELOPE_RATE` 32-bit floats a second. */
export function envelopeCommand(audio: string, output: string, limitMs: number): string[] {
  // aeval is slow, so it is given few samples.
  const mono = 'aformat=sample_fmts=flt:channel_layouts=mono:sample_rates=8000';
  return [
    ...COMMON,
    '-i',
    ffmpegPath(audio),
    ...words(`-map 0:a:0 -af ${mono},aeval=abs(val(0)),aresample=${ENVELOPE_RATE}`),
    ...words(`-t ${limitMs / 1000} -f f32le`),
    ffmpegPath(output),
  ];
}
