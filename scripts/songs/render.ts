// Renders the bundled instrumentals and their waveforms: `npx tsx scripts/songs/render.ts`.
// Needs Debian's fluidsynth, musescore-general-soundfont-small and ffmpeg.
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { kavadi } from './kavadi';
import { kummi } from './kummi';
import { nadaswaram } from './nadaswaram';
import type { Tune } from './notation';
import { perform } from './perform';

const ROOT = path.join(__dirname, '..', '..');
const SOUNDFONT = '/usr/share/sounds/sf3/MuseScore_General_Lite.sf3';
const SAMPLE_RATE = 44100;
const TARGET_LUFS = -16;
const FADE_SECONDS = 1.5;
const PEAKS_PER_SECOND = 10;

function run(program: string, args: string[]): { stdout: Buffer; stderr: Buffer } {
  const result = spawnSync(program, args, { maxBuffer: Infinity });
  if (result.status !== 0) throw new Error(`${program} failed: ${result.error ?? result.stderr}`);
  return result;
}

function render(tune: Tune, mp3: string): void {
  const folder = mkdtempSync(path.join(tmpdir(), 'song-'));
  const [score, wav] = ['song.mid', 'song.wav'].map((name) => path.join(folder, name));
  const { midi, lengthMs } = perform(tune);
  writeFileSync(score, midi);
  run('fluidsynth', [...`-ni -C0 -O float -r ${SAMPLE_RATE} -F`.split(' '), wav, SOUNDFONT, score]);

  const report = run('ffmpeg', ['-i', wav, '-af', 'ebur128=framelog=verbose', '-f', 'null', '-']);
  const lufs = Number(/I:\s+(\S+) LUFS/.exec(String(report.stderr))?.[1]);
  const fadeStart = lengthMs / 1000 - 1;
  // One fixed gain, because loudnorm would flatten the sections' dynamics.
  const filters = [
    `volume=${TARGET_LUFS - lufs}dB`,
    'alimiter=limit=0.79:level=false',
    `afade=t=out:st=${fadeStart}:d=${FADE_SECONDS}`,
    `atrim=end=${fadeStart + FADE_SECONDS}`,
  ];
  const encoding = '-b:a 96k -map_metadata -1 -id3v2_version 0 -bitexact'.split(' ');
  run('ffmpeg', ['-y', '-i', wav, '-af', filters.join(), ...encoding, mp3]);
  rmSync(folder, { recursive: true });
}

function waveform(mp3: string): { durationMs: number; peaks: number[] } {
  const { stdout } = run('ffmpeg', ['-i', mp3, '-ac', '1', '-f', 'f32le', '-']);
  const samples = new Float32Array(new Uint8Array(stdout).buffer);
  const size = SAMPLE_RATE / PEAKS_PER_SECOND;
  const levels = Array.from({ length: Math.ceil(samples.length / size) }, (_, index) =>
    Math.hypot(...samples.subarray(index * size, (index + 1) * size)),
  );
  const loudest = Math.max(...levels);
  return {
    durationMs: Math.round((1000 * samples.length) / SAMPLE_RATE),
    peaks: levels.map((level) => Math.round((100 * level) / loudest)),
  };
}

const waveforms = Object.entries({ kummi, kavadi, nadaswaram }).map(([id, tune]) => {
  const mp3 = path.join(ROOT, 'assets', 'songs', `${id}.mp3`);
  render(tune, mp3);
  return [id, waveform(mp3)];
});
writeFileSync(
  path.join(ROOT, 'lib', 'slideshow', 'songs.generated.json'),
  `${JSON.stringify(Object.fromEntries(waveforms))}\n`,
);
