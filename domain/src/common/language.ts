export const LANGUAGES = ['en', 'da'] as const;

export type Language = (typeof LANGUAGES)[number];

export type Localized<Value> = Record<Language, Value>;

export function isLanguage(languageCode: string | null | undefined): languageCode is Language {
  return LANGUAGES.some((language) => language === languageCode);
}
