import { getLocales, useLocales, type Locale } from 'expo-localization';
import { useEffect } from 'react';

import { i18n } from '../i18n';
import { usePreferencesStore, type Preferences } from '../store/preferences';
import { queryClient } from '../store/queryCache';
import { selectLanguage, type Language } from '../utils/language';

function resolveLanguage(preference: Preferences['language'], systemLocales: Locale[]): Language {
  return selectLanguage([preference, ...systemLocales.map((locale) => locale.languageCode)]);
}

export async function applyStoredLanguage(): Promise<void> {
  await i18n.changeLanguage(resolveLanguage(usePreferencesStore.getState().language, getLocales()));
}

/** Follows later changes of the language preference and of the system language. */
export function useLanguageSync(): void {
  const preference = usePreferencesStore((state) => state.language);
  const language = resolveLanguage(preference, useLocales());

  useEffect(() => {
    if (language !== i18n.language) {
      // Catalogue text comes from the server in the request's language.
      void i18n.changeLanguage(language).then(() => queryClient.invalidateQueries());
    }
  }, [language]);
}
