export const LANGUAGES = ['it', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

function isLanguage(languageCode: string | null): languageCode is Language {
  return LANGUAGES.some((language) => language === languageCode);
}

/** Returns the first supported entry of `languageCodes`, or Italian. */
export function selectLanguage(languageCodes: (string | null)[]): Language {
  return languageCodes.find(isLanguage) ?? 'it';
}
