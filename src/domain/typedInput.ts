const DECIMAL_DIGITS = /^\p{Nd}+$/u;

/** Unicode stores each script's digits as consecutive code points from 0 to 9. */
function getDigitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (DECIMAL_DIGITS.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
  return offset % 10;
}

/** Parses a whole number in the digits of any script. Returns NaN for any other text. */
export function parseWholeNumber(text: string): number {
  const digits = cleanText(text);
  return DECIMAL_DIGITS.test(digits) ? Number(Array.from(digits, getDigitValue).join('')) : NaN;
}

/** Trims `text`, and removes NUL and the U+FFFC placeholder that iOS dictation can leave in a field. */
export function cleanText(text: string): string {
  return text.replaceAll('\uFFFC', '').replaceAll('\0', '').trim();
}

export function cleanOptionalText(text: string): string | null {
  return cleanText(text) || null;
}
