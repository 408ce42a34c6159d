export const LANGUAGES = ['en', 'ko', 'vi'] as const;
export type Language = (typeof LANGUAGES)[number];

/** The first supported language among BCP 47 `languageTags`, or English. */
export function resolveLanguage(languageTags: readonly string[]): Language {
  const supportedLanguages = languageTags.map(tag =>
    LANGUAGES.find(language => language === tag.split('-')[0].toLowerCase()),
  );
  return supportedLanguages.find(Boolean) ?? 'en';
}
