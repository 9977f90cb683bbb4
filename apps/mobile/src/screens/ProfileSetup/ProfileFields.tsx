import { FormTextField } from '@dorobar/shared/forms';
import { Controller, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { HomeNeighborhoodField } from './HomeNeighborhoodField';
import type { ProfileValues } from './profileSchema';

/** The fields that ProfileSetup and EditProfile share. Requires a FormProvider. */
export function ProfileFields() {
  const { t } = useTranslation('account');
  const { control } = useFormContext<ProfileValues>();
  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label={t('fields.displayName')}
        hint={t('fields.displayNameHint')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <Controller
        control={control}
        name="homeNeighborhood"
        render={({ field }) => (
          <HomeNeighborhoodField neighborhood={field.value} onChange={field.onChange} />
        )}
      />
    </>
  );
}
