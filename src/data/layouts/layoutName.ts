export const MAX_NAME_LENGTH = 60;

/** Undefined for a blank name. Composition makes decomposed Korean and Vietnamese count as typed. */
export function normalizeName(name = ''): string | undefined {
  return name.normalize().trim().replace(/\s+/g, ' ') || undefined;
}

export function isNameTooLong(name: string): boolean {
  return Array.from(normalizeName(name) ?? '').length > MAX_NAME_LENGTH;
}
