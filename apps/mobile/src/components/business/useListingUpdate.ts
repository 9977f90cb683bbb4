import type { BusinessInput, Place } from '@dorobar/shared/api';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useUpdateBusinessMutation } from '../../store/endpoints/businesses';
import { useSaveHandler } from './useSaveHandler';

/** Saves a form's part of the listing. The server resubmits a rejected business on any such save. */
export function useListingUpdate<Values extends FieldValues>(
  place: Place,
  form: Pick<UseFormReturn<Values>, 'formState' | 'getValues' | 'setError'>,
) {
  const { t } = useTranslation(['manage', 'common']);
  const [updateBusiness] = useUpdateBusinessMutation();
  const isRejected = place.status === 'rejected';
  const handleSave = useSaveHandler(form, t(isRejected ? 'resubmitted' : 'saved'));

  async function saveChanges(changes: Partial<BusinessInput>) {
    const { name, nameEn, categoryId, lat, lng, address, phone, hours } = place;
    const input = { name, nameEn, categoryId, lat, lng, address, phone, hours, ...changes };
    handleSave(await updateBusiness({ placeId: place.id, input }));
  }

  return { saveChanges, saveLabel: isRejected ? t('resubmit') : t('common:actions.save') };
}
