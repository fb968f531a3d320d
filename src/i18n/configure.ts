import type {Services} from '@/services/types';
import {useLanguagePreference} from '@/store/languagePreference';
import type {Language} from '@aotoji/books/language';
import i18next, {type PostProcessorModule} from 'i18next';
import {initReactI18next} from 'react-i18next';
import {en} from './en';
import {ja} from './ja';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof ja};
  }
}

/** Without the word joiner a line may break after the sign, and a loss then reads as a gain. */
const MINUS_SIGN_JOINER: PostProcessorModule = {
  type: 'postProcessor',
  name: 'minusSignJoiner',
  process: text => text.replace(/−¥/g, '−\u2060¥'),
};

export function configureI18n({
  getDeviceLocale,
  watchDeviceLocale,
}: Pick<Services, 'getDeviceLocale' | 'watchDeviceLocale'>): void {
  function resolveLanguage(): Language {
    const {language} = useLanguagePreference.getState();
    if (language !== 'device') return language;
    return getDeviceLocale().startsWith('ja') ? 'ja' : 'en';
  }

  function updateLanguage(): void {
    const language = resolveLanguage();
    if (language !== i18next.language) void i18next.changeLanguage(language);
  }

  // Hermes lacks Intl.PluralRules, so no key may use i18next's _one and _other suffixes.
  void i18next
    .use(initReactI18next)
    .use(MINUS_SIGN_JOINER)
    .init({
      lng: resolveLanguage(),
      resources: {ja: {translation: ja}, en: {translation: en}},
      initAsync: false,
      postProcess: MINUS_SIGN_JOINER.name,
      // React escapes text itself.
      interpolation: {escapeValue: false},
    });
  useLanguagePreference.subscribe(updateLanguage);
  watchDeviceLocale(updateLanguage);
}
