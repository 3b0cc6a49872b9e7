/** Tamil letters in plain Latin. Vowel length is dropped, as English spellings of towns drop it. */
export const LATIN_OF_CONSONANT = tableOf(
  'க k, ங n, ச s, ஜ j, ஞ n, ட t, ண n, த t, ந n, ன n, ப p, ம m, ய y, ர r, ற r, ல l, ள l, ழ l, வ v, ஶ s, ஷ s, ஸ s, ஹ h',
);
export const LATIN_OF_VOWEL = tableOf(
  'அ a, ஆ a, இ i, ஈ i, உ u, ஊ u, எ e, ஏ e, ஐ ai, ஒ o, ஓ o, ஔ au, ா a, ி i, ீ i, ு u, ூ u, ெ e, ே e, ை ai, ொ o, ோ o, ௌ au',
);

/** Doubled ற sounds "tr". */
export const DOUBLED_RA = { written: /ற்ற/g, spoken: 'ட்ர' };

/** Words that people add after a district's or a state's name. */
export const DIVISION_WORDS = ['மாவட்டம்', 'மாநிலம்', 'மாகாணம்'];

function tableOf(pairs: string): Record<string, string | undefined> {
  return Object.fromEntries(pairs.split(', ').map((pair) => pair.split(' ')));
}
