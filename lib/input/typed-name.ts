// Joiners stay: they shape Tamil and emoji.
const INVISIBLES = /[\0-\b\x0E-\x1F\x7F\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g;
const ONLY_JOINERS = /^[\u200C\u200D ]*$/;

/** One spelling for a name however it was typed or pasted. Empty if nothing would show. */
export function cleanName(typed: string): string {
  const name = typed.replace(INVISIBLES, '').replace(/\s+/g, ' ').trim().normalize('NFC');
  return ONLY_JOINERS.test(name) ? '' : name;
}
