import type { CorrectionInput, CorrectionKind, PlaceDetail } from '@dorobar/shared/api';
import { useFormatters } from '@dorobar/shared/format';
import { createHoursDraft } from '@dorobar/shared/hours';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';
import { getEditablePhone } from '../../components/business/detailsSchema';
import { deriveIdempotencyKey } from '../../components/business/idempotencyKey';
import { useInvalidSubmitHandler } from '../../components/business/useInvalidSubmitHandler';
import { useSaveHandler } from '../../components/business/useSaveHandler';
import { useCreateCorrectionMutation } from '../../store/endpoints/corrections';
import { createCorrectionSchema, type CorrectionValues } from './correctionSchema';

/** Returns the correction form, prefilled with what the member sees on the place's page. */
export function useCorrectionForm(place: PlaceDetail, kind: CorrectionKind | undefined) {
  const { t } = useTranslation(['common', 'business', 'correction']);
  const { formatName } = useFormatters();
  const [formId] = useState(() => generateUuid());
  const [createCorrection] = useCreateCorrectionMutation();
  const currentValues: CorrectionValues = {
    hours: createHoursDraft(place.hours),
    phone: getEditablePhone(place),
    name: formatName(place),
    location: { lat: place.lat, lng: place.lng },
    note: '',
  };
  const form = useForm<CorrectionValues, unknown, CorrectionInput>({
    defaultValues: currentValues,
    resolver: standardSchemaResolver(createCorrectionSchema(kind, currentValues, t)),
  });
  const handleSave = useSaveHandler(form, t('correction:sent'));

  async function sendCorrection(input: CorrectionInput) {
    const idempotencyKey = deriveIdempotencyKey(formId, input);
    handleSave(await createCorrection({ placeId: place.id, input, idempotencyKey }));
  }

  return { form, submitForm: form.handleSubmit(sendCorrection, useInvalidSubmitHandler()) };
}
