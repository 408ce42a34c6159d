import {I18n} from 'i18n-js';
import {en} from './en';
import {ko} from './ko';
import type {Language} from './languages';
import {vi} from './vi';

/** A `{one, other}` pair is one key; the `count` parameter selects its form. */
type KeyPath<Node> = {
  [Key in keyof Node & string]: Node[Key] extends
    string | {one: string; other: string}
    ? Key
    : `${Key}.${KeyPath<Node[Key]>}`;
}[keyof Node & string];

export type TranslationKey = KeyPath<typeof en>;

/** `parameters` fill the `%{name}` placeholders of the text. */
export type Translate = (
  key: TranslationKey,
  parameters?: Record<string, string | number>,
) => string;

const i18n = new I18n({en, ko, vi});

export function createTranslator(language: Language): Translate {
  return (key, parameters) => i18n.t(key, {locale: language, ...parameters});
}
