import type { PlaceDetail } from '@dorobar/shared/api';
import { Button } from '@dorobar/shared/components';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DetailsFields } from '../../components/business/DetailsFields';
import {
  createDetailsSchema,
  getDetailsValues,
  getEditablePhone,
} from '../../components/business/detailsSchema';
import { OwnerGate } from '../../components/business/PlaceGate';
import { ModerationNotice } from '../../components/business/StatusNotice';
import { useListingUpdate } from '../../components/business/useListingUpdate';
import { FormScreen } from '../../components/FormScreen';
import type { StackScreenProps } from '../../navigation/types';

export function BusinessDetailsScreen({ route }: StackScreenProps<'BusinessDetails'>) {
  const { t } = useTranslation('manage');

  return (
    <OwnerGate placeId={route.params.placeId} title={t('details.title')}>
      {place => <DetailsForm place={place} />}
    </OwnerGate>
  );
}

function DetailsForm({ place }: { place: PlaceDetail }) {
  const { t } = useTranslation(['common', 'business', 'manage']);
  const form = useForm({
    defaultValues: getDetailsValues(place),
    resolver: standardSchemaResolver(createDetailsSchema(t)),
  });
  const { saveChanges, saveLabel } = useListingUpdate(place, form);

  const submitForm = form.handleSubmit(({ location, phone, ...fields }) =>
    // The field has no country code, so an unchanged number is sent as it is stored.
    saveChanges({
      ...fields,
      ...location,
      phone: phone === getEditablePhone(place) ? place.phone : phone,
    }),
  );

  return (
    <FormScreen
      title={t('manage:details.title')}
      footer={
        <Button label={saveLabel} isBusy={form.formState.isSubmitting} onPress={submitForm} />
      }
    >
      {place.status === 'rejected' && (
        <ModerationNotice message={t('business:status.rejected')} reason={place.statusReason} />
      )}
      <FormProvider {...form}>
        <DetailsFields />
      </FormProvider>
    </FormScreen>
  );
}
