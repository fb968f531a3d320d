import {useLanguagePreference} from '@/store/languagePreference';
import type {Language} from '@aotoji/books/language';
import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';
import {en} from './en';
import {ja} from './ja';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof ja};
  }
}

export function configureI18n(getDeviceLocale: () => string): void {
  function resolveLanguage(): Language {
    const {language} = useLanguagePreference.getState();
    if (language !== 'device') return language;
    return getDeviceLocale().startsWith('ja') ? 'ja' : 'en';
  }

  // Hermes lacks Intl.PluralRules, so no key may use i18next's _one and _other suffixes.
  void i18next.use(initReactI18next).init({
    lng: resolveLanguage(),
    resources: {ja: {translation: ja}, en: {translation: en}},
    initAsync: false,
    // React escapes text itself.
    interpolation: {escapeValue: false},
  });
  useLanguagePreference.subscribe(() => i18next.changeLanguage(resolveLanguage()));
}
