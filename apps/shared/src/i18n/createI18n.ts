import { createInstance, type i18n, type Resource } from 'i18next';
import type { Language } from '../api';
import { isolateText, localizeDigits } from '../format/text';

/**
 * Creates an i18next instance. Interpolated integers get the language's digits, and
 * interpolated text of the other direction is isolated so that it cannot reorder the sentence.
 */
export function createI18n(resources: Resource, language: Language): i18n {
  const instance = createInstance();
  function formatValue(value: string) {
    const currentLanguage = instance.language as Language;
    return /^\d+$/.test(value)
      ? localizeDigits(value, currentLanguage)
      : isolateText(value, currentLanguage);
  }
  void instance.init({
    resources,
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: true, escape: formatValue },
  });
  return instance;
}
