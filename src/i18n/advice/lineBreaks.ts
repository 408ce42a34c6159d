const WORD_JOINER = '\u2060';

/** Forbids a line break inside a Korean word, its number included, as CSS `word-break: keep-all` does. */
export function joinKoreanWords(text: string): string {
  return text.replace(/[\d가-힣](?=[가-힣])/g, `$&${WORD_JOINER}`);
}

/** Keeps each `·` at the end of a line, never at the start. */
export function attachSeparators(text: string): string {
  return text.replace(/ · /g, '\u00a0· ');
}
