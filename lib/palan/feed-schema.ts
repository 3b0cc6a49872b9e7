import * as v from 'valibot';

/** One day's palan, with its twelve items in rasi order. */
export type PalanFeed = { date: string; items: { rasi: number; textTa: string }[] };

const RASI_COUNT = 12;
const MAX_TEXT_LENGTH = 1000;
const MIN_TAMIL_SHARE = 0.8;

const TAMIL_LETTER = /[\u0B85-\u0BB9]/;
const TAMIL_LETTERS_AND_SIGNS = /[\u0B82-\u0BD7]/g;
// Spaces, digits and punctuation belong to no language.
const NEUTRAL_CHARACTERS = /[\s!-@[-`{-~\u200B-\u2027]/g;
// Control codes and the replacement character are what a wrong decoding leaves behind.
const DECODING_DAMAGE = /[\0-\b\x0E-\x1F\x7F-\x9F\uFFFD]/;

function isTamilText(text: string): boolean {
  if (!TAMIL_LETTER.test(text) || DECODING_DAMAGE.test(text)) return false;
  const letters = text.replace(NEUTRAL_CHARACTERS, '');
  const foreign = letters.replace(TAMIL_LETTERS_AND_SIGNS, '');
  return 1 - foreign.length / letters.length >= MIN_TAMIL_SHARE;
}

const itemSchema = v.object({
  rasi: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(RASI_COUNT)),
  textTa: v.pipe(v.string(), v.trim(), v.maxLength(MAX_TEXT_LENGTH), v.check(isTamilText)),
});

export const palanFeedSchema: v.GenericSchema<PalanFeed> = v.object({
  date: v.pipe(v.string(), v.isoDate()),
  items: v.pipe(
    v.array(itemSchema),
    v.length(RASI_COUNT),
    v.check((items) => new Set(items.map(({ rasi }) => rasi)).size === RASI_COUNT),
    v.sortItems((a, b) => a.rasi - b.rasi),
  ),
});

/** The feed for `date`, or null if the payload is anything else. */
export function parsePalanFeed(payload: unknown, date: string): PalanFeed | null {
  const result = v.safeParse(palanFeedSchema, payload, { abortEarly: true });
  return result.success && result.output.date === date ? result.output : null;
}
