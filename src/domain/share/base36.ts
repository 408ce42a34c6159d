const RADIX = 36;

/** The largest prime below 2^31: it detects every change within five adjacent characters. */
const CHECKSUM_MODULUS = 2_147_483_647;
const CHECKSUM_DIGIT_COUNT = 6;

export function encodeInteger(value: number, width: number): string {
  return value.toString(RADIX).padStart(width, '0');
}

export function decodeInteger(digits: string): number {
  return parseInt(digits, RADIX);
}

/** Reads consecutive integers of `width` digits each. */
export function decodeIntegers(digits: string, width: number): number[] {
  return Array.from({length: digits.length / width}, (_, index) =>
    decodeInteger(digits.slice(index * width, (index + 1) * width)),
  );
}

/** Appends the digits that make the whole text, read as one number, congruent to 1. */
export function appendChecksum(payload: string): string {
  const remainder = [...payload, ...'0'.repeat(CHECKSUM_DIGIT_COUNT)].reduce(
    (sum, digit) => (sum * RADIX + decodeInteger(digit)) % CHECKSUM_MODULUS,
    0,
  );
  const checksum = (CHECKSUM_MODULUS + 1 - remainder) % CHECKSUM_MODULUS;
  return payload + encodeInteger(checksum, CHECKSUM_DIGIT_COUNT);
}

/** The text before the checksum, or null when the checksum does not match. */
export function removeChecksum(text: string): string | null {
  const payload = text.slice(0, -CHECKSUM_DIGIT_COUNT);
  return /^[0-9a-z]+$/.test(payload) && appendChecksum(payload) === text
    ? payload
    : null;
}
