import { inputLimits, type CategoryId, type PlaceDetail } from '@dorobar/shared/api';
import { createTextSchema } from '@dorobar/shared/forms';
import type { Coordinates } from '@dorobar/shared/geo';
import { categoryIds } from '@dorobar/shared/theme';
import type { TFunction } from 'i18next';
import { z } from 'zod/v3';

export interface DetailsValues {
  name: string;
  nameEn: string;
  categoryId: CategoryId | null;
  location: Coordinates | null;
  address: string;
  phone: string;
}

export function createDetailsSchema(t: TFunction<['common', 'business']>) {
  const limits = inputLimits.BusinessInput;
  return z.object({
    name: createTextSchema(limits.name, t),
    nameEn: createTextSchema(limits.nameEn, t),
    categoryId: z
      .custom<CategoryId | null>()
      .pipe(z.enum(categoryIds, { message: t('business:fields.categoryRequired') })),
    location: z
      .custom<Coordinates | null>()
      .pipe(
        z.object(
          { lat: z.number(), lng: z.number() },
          { message: t('business:fields.locationRequired') },
        ),
      ),
    address: createTextSchema(limits.address, t),
    phone: createTextSchema(limits.phone, t),
  });
}

export function getDetailsValues(place: PlaceDetail): DetailsValues {
  return {
    name: place.name,
    nameEn: place.nameEn ?? '',
    categoryId: place.categoryId,
    location: { lat: place.lat, lng: place.lng },
    address: place.address,
    phone: getEditablePhone(place),
  };
}

/** The national number without spaces, whose groups a right-to-left input would reverse. */
export function getEditablePhone({ formattedPhone = '' }: PlaceDetail): string {
  return formattedPhone.replace(/\s/g, '');
}
