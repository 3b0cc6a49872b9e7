// Bars are split by | and pulses by spaces; marks written together share one pulse evenly.
// In both melody and drums a comma holds the mark before it and a dash rests.
// Swaras: S' is an octave up, S. an octave down, /S slides in, ^S has a grace note, ~S sways.

export interface Section {
  name: string;
  pulseMs: number;
  /** 1 is full strength. */
  level: number;
  /** One bar for each player, repeated. A capital letter is an accented stroke. */
  drums: string[];
  /** Replaces the first player's last bar. */
  fill?: string;
  lines: string[];
}

export interface Tune {
  /** Semitones above Sa. */
  raga: Record<string, number>;
  /** The MIDI note of Sa. */
  sa: number;
  /** The lead's General MIDI program, counted from 0. */
  program: number;
  /** MIDI channel volumes, which even out the soundfont's instruments. */
  volumes: { lead: number; drone: number; drums: number };
  pulsesPerBar: number;
  sections: Section[];
}

export interface Mark {
  text: string;
  startMs: number;
  lengthMs: number;
}

const MARK = /[/^~]?[^/^~]['.]?/g;

export function readBars(bars: string[], pulsesPerBar: number, pulseMs: number): Mark[] {
  const marks: Mark[] = [];
  const pulses = bars.flatMap((bar) => {
    const written = bar.trim().split(/\s+/);
    if (written.length !== pulsesPerBar) throw new Error(`"${bar}" is not ${pulsesPerBar} pulses.`);
    return written;
  });
  pulses.forEach((pulse, index) => {
    pulse.match(MARK)?.forEach((text, part, parts) => {
      const lengthMs = pulseMs / parts.length;
      if (text === ',') marks[marks.length - 1].lengthMs += lengthMs;
      else marks.push({ text, startMs: index * pulseMs + part * lengthMs, lengthMs });
    });
  });
  return marks.filter((mark) => mark.text !== '-');
}

export function pitchOf(swara: string, tune: Tune): number {
  const step = tune.raga[swara.replace(/[/^~'.]/g, '')];
  if (step === undefined) throw new Error(`"${swara}" is not in the raga.`);
  return tune.sa + step + (swara.endsWith("'") ? 12 : 0) - (swara.endsWith('.') ? 12 : 0);
}
