// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { DEFAULT_LANGUAGE, type Language } from '@tamarindo/core';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { CATALOGUES } from './catalogues';

/** Switches every text to `language`. The first call initialises i18next, synchronously. */
export function applyLanguage(language: Language): void {
  if (!i18next.isInitialized) {
    void i18next.use(initReactI18next).init({
      lng: language,
      fallbackLng: DEFAULT_LANGUAGE,
      resources: Object.fromEntries(
        Object.entries(CATALOGUES).map(([code, translation]) => [code, { translation }]),
      ),
      initAsync: false,
      // React Native renders text, never markup.
      interpolation: { escapeValue: false },
    });
  } else if (i18next.language !== language) {
    void i18next.changeLanguage(language);
  }
}
