import { createInstance, type InitOptions, type TFunction } from 'i18next';
import { en } from './en';
import { fr } from './fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const LANGUAGES = ['en', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

export const translations: Record<Language, { translation: typeof en }> = {
  en: { translation: en },
  fr: { translation: fr },
};

export const translationOptions: InitOptions = {
  resources: translations,
  fallbackLng: 'en',
  initAsync: false,
  // Texts are never read as HTML, so escaping would only mangle names.
  interpolation: { escapeValue: false },
};

const texts = createInstance();
void texts.init(translationOptions);

/** For code with no screen, such as the server's advice and error messages. */
export function translatorFor(language: Language): TFunction {
  return texts.getFixedT(language);
}
