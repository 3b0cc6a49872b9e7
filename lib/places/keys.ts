import { DOUBLED_RA, LATIN_OF_CONSONANT, LATIN_OF_VOWEL } from '../tamil/place-names-letters';

// The city list holds keys made by these rules: write it again after changing one.

const ACCENTS_AND_INVISIBLES = /[\u0300-\u036f\u00ad\u200b-\u200f\u2060\ufeff'`‘’ʻʼ]/g;
const WORD = /[a-z\u0b83-\u0bcd]+/g;
const TAMIL_SYLLABLE = /([\u0b83-\u0bb9])([\u0bbe-\u0bcd]?)/g;

/** Letters that Unicode does not split into a plain letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ħ: 'h',
  ə: 'a',
};
const SPECIAL_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

const SOUND_RULES: [RegExp, string][] = [
  // Tamil puts an "i" before a first r or l, and speech a "y" before a first e.
  [/^i(?=[rl][aeiou])|^y(?=e)/, ''],
  [/zh/g, 'l'],
  [/x/g, 'ks'],
  [/t*ch|c(?=[eiy])|[jz]/g, 's'],
  // Tamil has one letter for each of these groups.
  [/([aeiou])h(?=[aeiou])/g, '$1k'],
  [/[cgq]/g, 'k'],
  [/d/g, 't'],
  [/[bf]/g, 'p'],
  [/h/g, ''],
  [/[ao][uw](?![aeiou])/g, 'u'],
  [/w/g, 'v'],
  [/([^aeiou])e$/, '$1'],
  [/[ey]/g, 'i'],
  [/o/g, 'u'],
  [/ai+/g, 'a'],
  [/(.)\1+/g, '$1'],
  [/ntr/g, 'nr'],
  [/kavunt/g, 'kunt'],
  [/kuvil/g, 'kuil'],
  // English spellings clip these endings: Ranipettai is Ranipet.
  [/(.pit)a$|(...)u$/, '$1$2'],
];

/** Lower-case words of Latin or Tamil letters, without accents, digits or punctuation. */
export function wordsOf(text: string): string[] {
  const plain = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS_AND_INVISIBLES, '')
    .replace(SPECIAL_LETTER, (letter) => PLAIN_LETTERS[letter])
    .normalize('NFC');
  return plain.match(WORD) ?? [];
}

export function spellingOf(name: string): string {
  return wordsOf(name).join('');
}

function romanise(spelling: string): string {
  return spelling
    .replace(DOUBLED_RA.written, DOUBLED_RA.spoken)
    .replace(TAMIL_SYLLABLE, (_, letter: string, sign: string) => {
      const consonant = LATIN_OF_CONSONANT[letter];
      if (!consonant) return LATIN_OF_VOWEL[letter] ?? '';
      return consonant + (sign ? (LATIN_OF_VOWEL[sign] ?? '') : 'a');
    });
}

/** One key for a spelling in either script: Thoothukudi and Tuttukkudi are both "tutukuti". */
export function soundOf(spelling: string): string {
  return SOUND_RULES.reduce((key, [from, to]) => key.replace(from, to), romanise(spelling));
}
