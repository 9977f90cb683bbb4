import type { TFunction } from 'i18next';
import { z } from 'zod/v3';
import { countCharacters } from '../format';

interface TextLimits {
  minLength?: number;
  maxLength: number;
}

/** Builds the rule of a text field from its entry in inputLimits. t uses the common namespace. */
export function createTextSchema({ minLength = 0, maxLength }: TextLimits, t: TFunction) {
  const tooShortMessage =
    minLength === 1 ? t('validation.required') : t('validation.minLength', { limit: minLength });
  return z
    .string()
    .trim()
    .refine(text => countCharacters(text) >= minLength, tooShortMessage)
    .refine(
      text => countCharacters(text) <= maxLength,
      t('validation.maxLength', { limit: maxLength }),
    );
}
