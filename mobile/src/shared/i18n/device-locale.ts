import { DEFAULT_LANGUAGE, findLanguage, type Language } from '@tamarindo/core';
import { getCalendars, getLocales } from 'expo-localization';

/** Returns the first of the phone's preferred languages that the app has. */
export function getDeviceLanguage(): Language {
  return (
    getLocales()
      .map((locale) => findLanguage(locale.languageTag))
      .find(Boolean) ?? DEFAULT_LANGUAGE
  );
}

export function getDeviceRegion(): string | undefined {
  return getLocales()[0].regionCode ?? undefined;
}

export function getDeviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}
