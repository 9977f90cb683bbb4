import type { i18n } from 'i18next';
import { createContext, useContext, type ReactNode } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import type { Language } from '../api';

// Every Text reads the language, and a context costs less than one i18next subscription each.
const LanguageContext = createContext<Language>('en');

export function LanguageProvider({ i18n, children }: { i18n: i18n; children: ReactNode }) {
  const language = useTranslation('common', { i18n }).i18n.language as Language;
  return (
    <I18nextProvider i18n={i18n}>
      <LanguageContext value={language}>{children}</LanguageContext>
    </I18nextProvider>
  );
}

export function useLanguage(): Language {
  return useContext(LanguageContext);
}

export function useIsRightToLeft(): boolean {
  return useLanguage() === 'fa';
}
