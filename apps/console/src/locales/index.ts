import type { Language } from '@dorobar/shared/api';
import { commonEn, commonFa, createI18n } from '@dorobar/shared/i18n';
import { en } from './en';
import { fa } from './fa';

const LANGUAGE_STORAGE_KEY = 'console:language';

export const resources = {
  en: { common: commonEn, console: en },
  fa: { common: commonFa, console: fa },
};

/** The stored choice, or else the browser's first supported language. */
function getInitialLanguage(): Language {
  const candidates = [
    localStorage.getItem(LANGUAGE_STORAGE_KEY),
    ...navigator.languages.map(tag => tag.split('-')[0]),
  ];
  return candidates.find(candidate => candidate === 'en' || candidate === 'fa') ?? 'en';
}

export const i18n = createI18n(resources, getInitialLanguage());

export function setLanguage(language: Language) {
  localStorage.setItem(LANGUAGE_STORAGE_KEY, language);
  void i18n.changeLanguage(language);
}
