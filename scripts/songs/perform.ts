import { writeMidi, type MidiEvent } from 'midi-file';

import { pitchOf, readBars, type Mark, type Section, type Tune } from './notation';

const CHANNELS = { lead: 0, drone: 1, drums: 9 };
const CONTROLLERS = { dataEntry: 6, volume: 7, reverb: 91, parameterLow: 100, parameterHigh: 101 };
const REED_ORGAN = 20;
const BEND_RANGE = 12;
const BEND_STEP_MS = 8;
// At MIDI's default tempo this makes a tick one millisecond.
const TICKS_PER_BEAT = 500;

// General MIDI percussion: bass tom, low, open and muted conga, timbale, rim, clap, bells, talam.
const STROKES: Record<string, number> = {
  b: 43,
  d: 64,
  n: 63,
  k: 62,
  t: 65,
  r: 37,
  c: 39,
  j: 83,
  i: 81,
};

// Until the track is sorted, an event's deltaTime holds its time from the start.
function note(
  channel: number,
  noteNumber: number,
  velocity: number,
  span: Omit<Mark, 'text'>,
): MidiEvent[] {
  const key = { channel, noteNumber, velocity: Math.round(velocity) };
  return [
    { ...key, type: 'noteOn', deltaTime: span.startMs },
    { ...key, type: 'noteOff', deltaTime: span.startMs + span.lengthMs - 4 },
  ];
}

function ease(progress: number): number {
  return (1 - Math.cos(Math.PI * Math.min(progress, 1))) / 2;
}

/** Semitones away from the written note, `ms` into it. */
function gamaka(mark: Mark, ms: number, toPrevious: number, toNext: number): number {
  if (mark.text.startsWith('/'))
    return toPrevious * (1 - ease(ms / Math.min(130, mark.lengthMs / 2)));
  if (mark.text.startsWith('^')) return toNext * (1 - ease(Math.max(0, ms - 45) / 30));
  if (!mark.text.startsWith('~')) return 0;
  const sways = Math.max(1, Math.round(mark.lengthMs / 260));
  return Math.min(toNext, 1.5) * Math.sin((Math.PI * sways * ms) / mark.lengthMs) ** 4;
}

function melody(tune: Tune, section: Section, bars: string[]): MidiEvent[] {
  const steps = [...Object.values(tune.raga), 12];
  const channel = CHANNELS.lead;
  return readBars(bars, tune.pulsesPerBar, section.pulseMs).flatMap((mark, index, marks) => {
    const pitch = pitchOf(mark.text, tune);
    const step = (pitch - tune.sa + 12) % 12;
    const toNext = steps[steps.indexOf(step) + 1] - step;
    const toPrevious = pitchOf((marks[index - 1] ?? mark).text, tune) - pitch;
    const bends: MidiEvent[] = [];
    for (let ms = 0; ms < mark.lengthMs - BEND_STEP_MS; ms += BEND_STEP_MS) {
      const value = Math.round((8192 * gamaka(mark, ms, toPrevious, toNext)) / BEND_RANGE);
      bends.push({ type: 'pitchBend', channel, value, deltaTime: mark.startMs + ms });
    }
    const opensBar = Math.round(mark.startMs) % (tune.pulsesPerBar * section.pulseMs) === 0;
    return [...bends, ...note(channel, pitch, (opensBar ? 116 : 106) * section.level, mark)];
  });
}

function percussion(tune: Tune, section: Section, barCount: number): MidiEvent[] {
  return section.drums.flatMap((pattern, player) => {
    const bars = Array<string>(barCount).fill(pattern);
    if (player === 0 && section.fill) bars[barCount - 1] = section.fill;
    return readBars(bars, tune.pulsesPerBar, section.pulseMs).flatMap((mark) => {
      const letter = mark.text.toLowerCase();
      if (!(letter in STROKES)) throw new Error(`"${mark.text}" is not a drum stroke.`);
      const velocity = (letter === mark.text ? 82 : 112) * section.level;
      return note(CHANNELS.drums, STROKES[letter], velocity, mark);
    });
  });
}

function setUp(channel: number, programNumber: number, volume: number): MidiEvent[] {
  const settings = [
    [CONTROLLERS.volume, volume],
    [CONTROLLERS.reverb, 50],
    [CONTROLLERS.parameterHigh, 0],
    [CONTROLLERS.parameterLow, 0],
    [CONTROLLERS.dataEntry, BEND_RANGE],
  ];
  return [
    { type: 'programChange', channel, programNumber, deltaTime: 0 },
    ...settings.map(([controllerType, value]): MidiEvent => ({
      type: 'controller',
      channel,
      controllerType,
      value,
      deltaTime: 0,
    })),
  ];
}

export function perform(tune: Tune): { midi: Buffer; lengthMs: number } {
  const events = [
    ...setUp(CHANNELS.lead, tune.program, tune.volumes.lead),
    ...setUp(CHANNELS.drone, REED_ORGAN, tune.volumes.drone),
    ...setUp(CHANNELS.drums, 0, tune.volumes.drums),
  ];
  let lengthMs = 0;
  for (const section of tune.sections) {
    const bars = section.lines.flatMap((line) => line.split('|'));
    for (const event of [
      ...melody(tune, section, bars),
      ...percussion(tune, section, bars.length),
    ]) {
      events.push({ ...event, deltaTime: Math.round(lengthMs + event.deltaTime) });
    }
    lengthMs += bars.length * tune.pulsesPerBar * section.pulseMs;
  }
  const droneSa = 48 + (tune.sa % 12);
  for (const pitch of [droneSa, droneSa + 7, droneSa + 12]) {
    events.push(...note(CHANNELS.drone, pitch, 80, { startMs: 0, lengthMs }));
  }
  const track = events
    .sort((a, b) => a.deltaTime - b.deltaTime)
    .map((event, index) => ({
      ...event,
      deltaTime: event.deltaTime - (events[index - 1]?.deltaTime ?? 0),
    }));
  const bytes = writeMidi({
    header: { format: 0, numTracks: 1, ticksPerBeat: TICKS_PER_BEAT },
    tracks: [[...track, { type: 'endOfTrack', deltaTime: 0 }]],
  });
  return { midi: Buffer.from(bytes), lengthMs };
}
