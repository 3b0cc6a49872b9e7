const TAMIL_DIGITS = /[\u0BE6-\u0BEF]/g;
const TAMIL_ZERO = 0x0be6;

/** A whole number in Western or Tamil digits, whatever the spacing; null for anything else. */
export function parseTypedNumber(text: string): number | null {
  const digits = text
    .replace(/[\s\u200B-\u200F]/g, '')
    .replace(TAMIL_DIGITS, (digit) => String(digit.charCodeAt(0) - TAMIL_ZERO));
  return /^\d{1,9}$/.test(digits) ? Number(digits) : null;
}
