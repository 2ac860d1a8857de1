import '@formatjs/intl-pluralrules/polyfill.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/fr.js';
import { explainProblemsWith } from '@farm/domain/input/problems';
import { LANGUAGES, translationOptions, type Language } from '@farm/domain/texts/translations';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { announceLanguage } from './announceLanguage';

function deviceLanguage(): Language {
  const wanted = getLocales().map((locale) => LANGUAGES.find((language) => language === locale.languageCode));
  return wanted.find(Boolean) ?? 'en';
}

export const i18n = createInstance();
i18n.on('languageChanged', announceLanguage);
void i18n.use(initReactI18next).init({ ...translationOptions, lng: deviceLanguage() });
explainProblemsWith(i18n.t);

export function currentLanguage(): Language {
  return i18n.language as Language;
}
