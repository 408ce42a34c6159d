export const MAX_NAME_LENGTH = 60;

/** Undefined for a blank name. NFC gives decomposed Korean and Vietnamese text the length of its composed form. */
export function normalizeName(name = ''): string | undefined {
  return name.normalize().trim().replace(/\s+/g, ' ') || undefined;
}

export function isNameTooLong(name: string): boolean {
  return Array.from(normalizeName(name) ?? '').length > MAX_NAME_LENGTH;
}
