import {createContext, useContext, useMemo} from 'react';
import type {Language} from './languages';
import {createTranslator, type Translate} from './translator';

export const LanguageContext = createContext<Language>('en');

export function useLanguage(): Language {
  return useContext(LanguageContext);
}

export function useTranslation(): Translate {
  const language = useLanguage();
  return useMemo(() => createTranslator(language), [language]);
}
