import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { STRINGS } from '@/constants/strings';
import { type Language, LANGUAGES } from '@/domain/documents/people';

import type { Storage } from './storage';

const CHOSEN_LANGUAGE = 'language';

function phoneLanguage(): Language {
  return getLocales()[0]?.languageCode === 'tr' ? 'tr' : 'en';
}

const i18n = createInstance();
void i18n.use(initReactI18next).init({
  lng: phoneLanguage(),
  resources: { en: { translation: STRINGS.en }, tr: { translation: STRINGS.tr } },
  interpolation: { escapeValue: false },
  initAsync: false,
});

export async function restoreLanguage(phoneStorage: Storage): Promise<void> {
  const chosen = LANGUAGES.find((language) => language === phoneStorage.read(CHOSEN_LANGUAGE));
  await i18n.changeLanguage(chosen ?? phoneLanguage());
}

export async function chooseLanguage(phoneStorage: Storage, language: Language): Promise<void> {
  await i18n.changeLanguage(language);
  await phoneStorage.write(CHOSEN_LANGUAGE, language);
}
