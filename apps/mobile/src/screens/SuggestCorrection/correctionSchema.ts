import { inputLimits, type CorrectionKind } from '@dorobar/shared/api';
import { createTextSchema } from '@dorobar/shared/forms';
import type { Coordinates } from '@dorobar/shared/geo';
import { createHoursSchema, toOpeningHours, type DayDraft } from '@dorobar/shared/hours';
import type { TFunction } from 'i18next';
import { z } from 'zod/v3';

export interface CorrectionValues {
  hours: DayDraft[];
  phone: string;
  name: string;
  location: Coordinates;
  note: string;
}

/** Validates and outputs only the value of kind, which must differ from currentValues. */
export function createCorrectionSchema(
  kind: CorrectionKind | undefined,
  currentValues: CorrectionValues,
  t: TFunction<['common', 'business', 'correction']>,
) {
  const limits = inputLimits.CorrectionInput;
  const unchangedMessage = t('correction:unchanged');
  const currentHours = JSON.stringify(currentValues.hours.flatMap(toOpeningHours));
  const note = createTextSchema(limits.note, t);

  const correctionSchema = z.discriminatedUnion('kind', [
    z.object({
      kind: z.literal('hours'),
      hours: createHoursSchema(t('business:hours.errors.incomplete'))
        .refine(hours => hours.length > 0, t('correction:hoursRequired'))
        .refine(hours => JSON.stringify(hours) !== currentHours, unchangedMessage),
      note,
    }),
    z.object({
      kind: z.literal('phone'),
      phone: createTextSchema(limits.phone, t).refine(
        phone => phone !== currentValues.phone,
        unchangedMessage,
      ),
      note,
    }),
    z.object({
      kind: z.literal('name'),
      name: createTextSchema(limits.name, t).refine(
        name => name !== currentValues.name,
        unchangedMessage,
      ),
      note,
    }),
    z.object({
      kind: z.literal('location'),
      location: z
        .object({ lat: z.number(), lng: z.number() })
        .refine(
          ({ lat, lng }) =>
            lat !== currentValues.location.lat || lng !== currentValues.location.lng,
          unchangedMessage,
        ),
      note,
    }),
    z.object({ kind: z.literal('closed'), note }),
  ]);

  return z
    .custom<CorrectionValues>()
    .transform(values => ({ ...values, kind }))
    .pipe(correctionSchema)
    .transform(input =>
      input.kind === 'location' ? { kind: input.kind, note: input.note, ...input.location } : input,
    );
}
