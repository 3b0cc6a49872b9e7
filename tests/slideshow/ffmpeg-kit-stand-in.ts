// The calls of ffmpeg-kit that the app makes, on the system's FFmpeg. A phone's hardware encoder
// is the one thing replaced: libx264 takes its place.
import { spawn, type ChildProcess } from 'node:child_process';

import { probe } from './media';

export const kit = {
  commands: [] as string[][],
  /** Lets a test spoil the video command. */
  alter: (args: string[]) => args,
  /** What the log of a spoiled command begins with. */
  failure: '',
  running: new Map<number, ChildProcess>(),
};

function withSoftwareEncoder(args: string[]) {
  if (!args.includes('-c:v')) return args;
  const [from, to] = [args.indexOf('-c:v'), args.indexOf('-color_range')];
  return kit.alter([
    ...args.slice(0, from),
    ...'-c:v libx264 -preset ultrafast'.split(' '),
    ...args.slice(to),
  ]);
}

export const FFmpegKit = {
  async executeWithArgumentsAsync(args: string[], onComplete: any, _onLog: any, onStatistics: any) {
    const id = kit.commands.push(args);
    const child = spawn('ffmpeg', ['-stats_period', '0.1', ...withSoftwareEncoder(args)]);
    kit.running.set(id, child);
    let log = kit.failure;
    const session = {
      getSessionId: () => id,
      getReturnCode: async () => child.exitCode,
      getOutput: async () => log,
    };
    child.stderr.on('data', (chunk) => {
      log += chunk;
      const frame = /frame= *(\d+)/.exec(chunk);
      if (frame) onStatistics({ getVideoFrameNumber: () => Number(frame[1]) });
    });
    child.on('close', () => kit.running.delete(id) && onComplete(session));
    return session;
  },
  cancel: async (id: number) => void kit.running.get(id)?.kill('SIGINT'),
};

/** As when the system ends the app: nothing hears of the command again. */
export function abandonCommands() {
  kit.running.forEach((child) => child.kill('SIGKILL'));
  kit.running.clear();
}

export const ReturnCode = { isSuccess: (code: number | null) => code === 0 };

export const FFprobeKit = {
  async getMediaInformation(file: string) {
    try {
      const streams = probe(file).streams.map((stream: any) => ({
        getType: () => stream.codec_type,
        getAllProperties: () => stream,
      }));
      return { getMediaInformation: () => ({ getStreams: () => streams }) };
    } catch {
      return { getMediaInformation: () => undefined };
    }
  },
};
