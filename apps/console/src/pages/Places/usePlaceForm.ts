import { inputLimits, type PlaceDetail } from '@dorobar/shared/api';
import { foldDigits } from '@dorobar/shared/format';
import { createTextSchema, setServerFieldErrors } from '@dorobar/shared/forms';
import { createHoursDraft, createHoursSchema } from '@dorobar/shared/hours';
import { categoryIds } from '@dorobar/shared/theme';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { TFunction } from 'i18next';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { z } from 'zod/v3';
import { api } from '../../store/api';
import { toastShown } from '../../store/toast';

type Translate = TFunction<['common', 'console']>;

const limits = inputLimits.BusinessInput;

function createCoordinateSchema(
  { minimum, maximum }: { minimum: number; maximum: number },
  t: Translate,
) {
  const message = t('console:placeForm.invalidCoordinate', { limit: maximum });
  return z
    .string()
    .trim()
    .min(1, message)
    .transform(text => Number(foldDigits(text).replace('٫', '.')))
    .pipe(z.number({ message }).min(minimum, message).max(maximum, message));
}

function createPlaceSchema(t: Translate) {
  return z.object({
    name: createTextSchema(limits.name, t),
    nameEn: createTextSchema(limits.nameEn, t),
    categoryId: z.enum(categoryIds),
    address: createTextSchema(limits.address, t),
    phone: createTextSchema(limits.phone, t),
    lat: createCoordinateSchema(limits.lat, t),
    lng: createCoordinateSchema(limits.lng, t),
    hours: createHoursSchema(t('console:hours.incomplete')),
  });
}

export function usePlaceForm(place: PlaceDetail, onSaved: () => void) {
  const { t } = useTranslation(['common', 'console']);
  const dispatch = useDispatch();
  const [editPlace, { error: saveError }] = api.useEditPlaceMutation();
  const form = useForm({
    resolver: standardSchemaResolver(createPlaceSchema(t)),
    defaultValues: {
      name: place.name,
      nameEn: place.nameEn ?? '',
      categoryId: place.categoryId,
      address: place.address,
      phone: place.phone ?? '',
      lat: String(place.lat),
      lng: String(place.lng),
      hours: createHoursDraft(place.hours),
    },
  });

  const savePlace = form.handleSubmit(async input => {
    const { error } = await editPlace({ id: place.id, input });
    if (error) {
      setServerFieldErrors(form, error);
    } else {
      dispatch(toastShown({ tone: 'success', message: t('console:placeForm.saved') }));
      onSaved();
    }
  });

  return { control: form.control, formState: form.formState, savePlace, saveError };
}
