import { RIALS_PER_UNIT, useFormatters } from '@dorobar/shared/format';
import { useLanguage } from '@dorobar/shared/i18n';
import { parsePrice } from './menuSchema';

/** Returns how typed text is read, with its unit, or undefined when it is not a valid price. */
export function useTypedPrice(text: string): string | undefined {
  const { formatPrice } = useFormatters();
  const priceRials = parsePrice(text, RIALS_PER_UNIT[useLanguage()]);
  if (priceRials === undefined) {
    return undefined;
  }
  const { amount, unit } = formatPrice(priceRials);
  return `${amount} ${unit}`;
}
