import {format} from 'date-fns/format';
import {enUS} from 'date-fns/locale/en-US';
import {ko} from 'date-fns/locale/ko';
import {vi} from 'date-fns/locale/vi';
import type {Language} from './languages';

const DATE_LOCALES = {en: enUS, ko, vi};

/** date-fns has no localized pattern for a date without its year. */
const MONTH_DAY_PATTERNS = {en: 'MMM d', ko: 'MMM do', vi: 'd/M'};

function formatLocalized(
  time: Date | string,
  pattern: string,
  language: Language,
): string {
  return format(time, pattern, {locale: DATE_LOCALES[language]});
}

export function formatDateTime(
  time: Date | string,
  language: Language,
): string {
  return formatLocalized(time, 'PPp', language);
}

export function formatTime(time: Date, language: Language): string {
  return formatLocalized(time, 'p', language);
}

export function formatMonthDay(time: Date, language: Language): string {
  return formatLocalized(time, MONTH_DAY_PATTERNS[language], language);
}
