import type { CategoryId } from '@dorobar/shared/api';
import { Chip } from '@dorobar/shared/components';
import { FormTextField } from '@dorobar/shared/forms';
import { categoryAppearances, categoryIds } from '@dorobar/shared/theme';
import type { ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldErrorText } from '../FieldErrorText';
import { LocationField } from '../LocationField';
import { ChipGroup } from './ChipGroup';
import type { DetailsValues } from './detailsSchema';
import { FormSection } from './FormSection';

/** The fields of DetailsValues in the enclosing FormProvider. afterPin is shown below the map. */
export function DetailsFields({ afterPin }: { afterPin?: ReactNode }) {
  const { t } = useTranslation('business');
  const { control } = useFormContext<DetailsValues>();
  const categoryId = useWatch({ control, name: 'categoryId' });

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('fields.name')}
        placeholder={t('fields.namePlaceholder')}
        autoCapitalize="words"
        autoCorrect={false}
        textContentType="organizationName"
      />
      <FormTextField
        control={control}
        name="nameEn"
        label={t('fields.nameEn')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <CategoryField />
      <PinField categoryId={categoryId ?? undefined} />
      {afterPin}
      <FormTextField
        control={control}
        name="address"
        label={t('fields.address')}
        placeholder={t('fields.addressPlaceholder')}
        autoComplete="street-address"
      />
      <PhoneField />
    </>
  );
}

/** Edits the `location` value of the enclosing FormProvider. */
export function PinField({ categoryId }: { categoryId: CategoryId | undefined }) {
  const { field, fieldState } = useController<DetailsValues, 'location'>({ name: 'location' });
  return (
    <LocationField
      value={field.value ?? undefined}
      onChange={field.onChange}
      categoryId={categoryId}
      error={fieldState.error?.message}
    />
  );
}

/** Edits the `phone` value of the enclosing FormProvider. */
export function PhoneField() {
  const { t } = useTranslation('business');
  const { control } = useFormContext<Pick<DetailsValues, 'phone'>>();
  return (
    <FormTextField
      control={control}
      name="phone"
      label={t('fields.phone')}
      hint={t('fields.phoneHint')}
      keyboardType="phone-pad"
      autoComplete="tel"
    />
  );
}

function CategoryField() {
  const { t } = useTranslation(['business', 'common']);
  const { field, fieldState } = useController<DetailsValues, 'categoryId'>({ name: 'categoryId' });

  return (
    <FormSection title={t('fields.category')}>
      <ChipGroup label={t('fields.category')}>
        {categoryIds.map(id => (
          <Chip
            key={id}
            label={t(`common:categories.${id}`)}
            icon={categoryAppearances[id].icon}
            iconTint={categoryAppearances[id].color}
            isSelected={id === field.value}
            onPress={() => field.onChange(id)}
          />
        ))}
      </ChipGroup>
      <FieldErrorText message={fieldState.error?.message} />
    </FormSection>
  );
}
