import type { Place } from '@dorobar/shared/api';
import { Button, Text } from '@dorobar/shared/components';
import { createHoursDraft, createHoursSchema } from '@dorobar/shared/hours';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import { HoursField } from '../../components/business/hours/HoursField';
import { OwnerGate } from '../../components/business/PlaceGate';
import { useInvalidSubmitHandler } from '../../components/business/useInvalidSubmitHandler';
import { useListingUpdate } from '../../components/business/useListingUpdate';
import { FormScreen } from '../../components/FormScreen';
import type { StackScreenProps } from '../../navigation/types';

export function BusinessHoursScreen({ route }: StackScreenProps<'BusinessHours'>) {
  const { t } = useTranslation('business');

  return (
    <OwnerGate placeId={route.params.placeId} title={t('hours.title')}>
      {place => <HoursForm place={place} />}
    </OwnerGate>
  );
}

function HoursForm({ place }: { place: Place }) {
  const { t } = useTranslation(['common', 'business']);
  const form = useForm({
    defaultValues: { hours: createHoursDraft(place.hours) },
    resolver: standardSchemaResolver(
      z.object({ hours: createHoursSchema(t('business:hours.errors.incomplete')) }),
    ),
  });
  const { saveChanges, saveLabel } = useListingUpdate(place, form);
  const submitForm = form.handleSubmit(saveChanges, useInvalidSubmitHandler());

  return (
    <FormScreen
      title={t('business:hours.title')}
      footer={
        <Button label={saveLabel} isBusy={form.formState.isSubmitting} onPress={submitForm} />
      }
    >
      <Text variant="bodySmall" color="textMuted">
        {t('business:hours.hint')}
      </Text>
      <FormProvider {...form}>
        <HoursField />
      </FormProvider>
    </FormScreen>
  );
}
