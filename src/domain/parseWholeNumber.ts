const FULL_WIDTH_DIGIT_OFFSET = '０'.charCodeAt(0) - '0'.charCodeAt(0);

/** A typed whole number, with surrounding spaces and full-width digits allowed; otherwise null. */
export function parseWholeNumber(text: string): number | null {
  const digits = text
    .trim()
    .replace(/[０-９]/g, digit =>
      String.fromCharCode(digit.charCodeAt(0) - FULL_WIDTH_DIGIT_OFFSET),
    );
  return /^\d+$/.test(digits) ? Number(digits) : null;
}
