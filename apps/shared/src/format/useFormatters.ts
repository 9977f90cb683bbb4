import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Language } from '../api';
import { useLanguage } from '../i18n/useLanguage';
import { createDateFormatters } from './dates';
import { createHoursFormatters } from './hours';
import { createNumberFormatters } from './numbers';
import { isolateLeftToRight, isolateText, localizeDigits } from './text';

type OptionalText = string | undefined | false;

export function createFormatters(language: Language, t: TFunction) {
  function joinParts(parts: OptionalText[], separator: string) {
    return parts.flatMap(part => (part ? [isolateText(part, language)] : [])).join(separator);
  }

  return {
    ...createNumberFormatters(language, t),
    ...createDateFormatters(language, t),
    ...createHoursFormatters(language, t),
    /** The name of a place, neighborhood or stop. English prefers nameEn. */
    formatName: ({ name, nameEn }: { name: string; nameEn?: string }) =>
      language === 'en' && nameEn ? nameEn : name,
    formatDigits: (text: string) => localizeDigits(text, language),
    formatPhone: (phone: string) => isolateLeftToRight(localizeDigits(phone, language), language),
    /** "Cafe · 320 m". Empty parts are left out. */
    joinDetails: (...parts: OptionalText[]) => joinParts(parts, t('separator')),
    /** "Yousef Abad, Tehran". Empty parts are left out. */
    joinList: (...parts: OptionalText[]) => joinParts(parts, t('listSeparator')),
  };
}

export type Formatters = ReturnType<typeof createFormatters>;

export function useFormatters(): Formatters {
  const { t } = useTranslation();
  const language = useLanguage();
  return useMemo(() => createFormatters(language, t), [language, t]);
}
