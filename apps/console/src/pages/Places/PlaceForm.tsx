import type { PlaceDetail } from '@dorobar/shared/api';
import { Button } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { FormTextField } from '@dorobar/shared/forms';
import { categoryIds } from '@dorobar/shared/theme';
import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Columns } from '../../components/Columns';
import { RepeatClickGuard } from '../../components/decisions/RepeatClickGuard';
import { DetailLayout } from '../../components/DetailLayout';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Select } from '../../components/Select';
import { HoursEditor } from './HoursEditor';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';
import { usePlaceForm } from './usePlaceForm';

const MIN_FIELD_WIDTH = 220;

export function PlaceForm({ place, onClose }: { place: PlaceDetail; onClose: () => void }) {
  const { t } = useTranslation(['console', 'common']);
  const { formatName } = useFormatters();
  const { control, formState, savePlace, saveError } = usePlaceForm(place, onClose);
  const { isDirty, isSubmitting } = formState;
  const [isClosing, setIsClosing] = useState(false);
  const categoryOptions = categoryIds.map(value => ({
    value,
    label: t(`common:categories.${value}`),
  }));

  const footer = (
    <>
      <ErrorBanner error={saveError} />
      <RepeatClickGuard>
        <Columns>
          <Button
            variant="secondary"
            label={t('common:actions.cancel')}
            onPress={isDirty ? () => setIsClosing(true) : onClose}
          />
          <Button
            label={t('common:actions.save')}
            isBusy={isSubmitting}
            onPress={isDirty ? savePlace : onClose}
          />
        </Columns>
      </RepeatClickGuard>
    </>
  );

  return (
    <DetailLayout title={t('placeForm.title')} subtitle={formatName(place)} footer={footer}>
      <Columns minColumnWidth={MIN_FIELD_WIDTH}>
        <FormTextField control={control} name="name" label={t('placeForm.name')} autoFocus />
        <FormTextField control={control} name="nameEn" label={t('placeForm.nameEn')} />
      </Columns>
      <Columns minColumnWidth={MIN_FIELD_WIDTH}>
        <Controller
          control={control}
          name="categoryId"
          render={({ field }) => (
            <Select
              label={t('placeForm.category')}
              options={categoryOptions}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <FormTextField
          control={control}
          name="phone"
          label={t('placeForm.phone')}
          inputMode="tel"
        />
      </Columns>
      <FormTextField control={control} name="address" label={t('placeForm.address')} />
      <Columns>
        <FormTextField control={control} name="lat" label={t('placeForm.latitude')} />
        <FormTextField control={control} name="lng" label={t('placeForm.longitude')} />
      </Columns>
      <Controller
        control={control}
        name="hours"
        render={({ field, fieldState }) => (
          <HoursEditor
            days={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      {isDirty && (
        <UnsavedChangesGuard
          isClosing={isClosing}
          onDiscard={onClose}
          onKeepEditing={() => setIsClosing(false)}
        />
      )}
    </DetailLayout>
  );
}
