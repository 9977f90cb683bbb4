import type { TFunction } from 'i18next';
import type { Language } from '../api';
import { localizeDigits } from './text';

/** English shows prices in rials, and Persian in tomans. */
export const RIALS_PER_UNIT: Record<Language, number> = { en: 1, fa: 10 };

const decimalFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 1 });

export function createNumberFormatters(language: Language, t: TFunction) {
  function localizeDecimal(text: string) {
    return language === 'fa'
      ? localizeDigits(text, language).replace(/,/g, '٬').replace('.', '٫')
      : text;
  }

  /** Formats with thousands separators and at most one decimal. */
  function formatNumber(value: number) {
    return localizeDecimal(decimalFormat.format(value));
  }

  function formatRating(rating: number) {
    return localizeDecimal(rating.toFixed(1));
  }

  function formatDistance(distanceMeters: number) {
    const roundedMeters = Math.max(10, Math.round(distanceMeters / 10) * 10);
    return roundedMeters < 1000
      ? t('units.meters', { value: formatNumber(roundedMeters) })
      : t('units.kilometers', { value: formatNumber(distanceMeters / 1000) });
  }

  function formatPrice(priceRials: number) {
    return {
      amount: formatNumber(priceRials / RIALS_PER_UNIT[language]),
      unit: t('units.currency'),
    };
  }

  return { formatNumber, formatRating, formatDistance, formatPrice };
}
