import { inputLimits } from '@dorobar/shared/api';
import { foldDigits } from '@dorobar/shared/format';
import { createTextSchema } from '@dorobar/shared/forms';
import type { TFunction } from 'i18next';
import { z } from 'zod/v3';

/** price is the text as typed, in the interface's currency unit. */
export interface MenuItemValues {
  name: string;
  price: string;
  description: string;
}

export interface MenuValues {
  menuItems: MenuItemValues[];
}

/** A comma or a space always groups digits. A dot or a slash does so only before three digits. */
const GROUP_SEPARATORS = /[\s,،٬]|[./٫](?=\d{3}(?!\d))/g;

/** Converts text in any digit set to rials. Returns undefined unless it is a whole number of rials within the limit. */
export function parsePrice(text: string, rialsPerUnit: number): number | undefined {
  const match = /^(\d+)(?:[./٫](\d))?$/.exec(foldDigits(text).replace(GROUP_SEPARATORS, ''));
  if (!match) {
    return undefined;
  }
  const fractionRials = (Number(match[2] ?? 0) * rialsPerUnit) / 10;
  const priceRials = Number(match[1]) * rialsPerUnit + fractionRials;
  const isValid =
    Number.isInteger(fractionRials) && priceRials <= inputLimits.MenuItemInput.price.maximum;
  return isValid ? priceRials : undefined;
}

export function createMenuSchema(rialsPerUnit: number, t: TFunction<['common', 'manage']>) {
  const limits = inputLimits.MenuItemInput;
  return z.object({
    menuItems: z.array(
      z.object({
        name: createTextSchema(limits.name, t),
        price: z
          .string()
          .transform(text => parsePrice(text, rialsPerUnit))
          .pipe(z.number({ message: t('manage:menu.invalidPrice') })),
        description: createTextSchema(limits.description, t),
      }),
    ),
  });
}
