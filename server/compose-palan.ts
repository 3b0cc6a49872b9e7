import { dayNumberOf } from '../lib/almanac/civil-date';
import type { PalanFeed } from '../lib/palan/feed-schema';
import {
  asReassurance,
  BRIGHT_DAY_ADVICE,
  QUIET_DAY_ADVICE,
  SUPPORT_SENTENCES,
  UNAIDED_SENTENCES,
} from '../lib/tamil/palan-sentences';
import { MOON_SENTENCES } from '../lib/tamil/palan-sentences-moon';
import { ALL_RASIS } from '../lib/tamil/rasis';
import { readTransits, transitsOn, type TransitReading } from './transits';

function inTurn<Choice>(choices: Choice[], turn: number): Choice {
  // Turns are negative before 1970.
  return choices[((turn % choices.length) + choices.length) % choices.length];
}

function supportSentence({ supporters }: TransitReading, turn: number): string {
  if (supporters.length === 0) return inTurn(UNAIDED_SENTENCES, turn);
  // The wording moves on once per round, so each graha gets through all of its own.
  const round = Math.floor(turn / supporters.length);
  return inTurn(SUPPORT_SENTENCES[inTurn(supporters, turn)], round);
}

function composeText(reading: TransitReading, turn: number): string {
  const { tone, moonHouse } = reading;
  const support = supportSentence(reading, turn);
  return [
    inTurn(MOON_SENTENCES[tone][moonHouse], turn),
    tone === 'care' || tone === 'chandrashtamam' ? asReassurance(support) : support,
    inTurn(tone === 'good' ? BRIGHT_DAY_ADVICE : QUIET_DAY_ADVICE, turn),
  ].join(' ');
}

/** The same date always gives the same text. */
export function composePalan(date: string): PalanFeed {
  const transits = transitsOn(date);
  const day = dayNumberOf(date);
  const items = ALL_RASIS.map((rasi) => ({
    rasi,
    textTa: composeText(readTransits(transits, rasi), day + rasi),
  }));
  return { date, items };
}
