import { inputLimits, type PlaceDetail } from '@dorobar/shared/api';
import { Banner, Button, Icon, Text } from '@dorobar/shared/components';
import { createTextSchema, FormTextField } from '@dorobar/shared/forms';
import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { faComment } from '@fortawesome/free-solid-svg-icons/faComment';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faQrcode } from '@fortawesome/free-solid-svg-icons/faQrcode';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { v4 as generateUuid } from 'uuid';
import { z } from 'zod/v3';
import { FormSection } from '../../components/business/FormSection';
import { deriveIdempotencyKey } from '../../components/business/idempotencyKey';
import { PlaceSummary } from '../../components/business/PlaceSummary';
import { FormScreen } from '../../components/FormScreen';
import { useSubmitErrorHandler } from '../../hooks/useSubmitErrorHandler';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { useCreateClaimMutation } from '../../store/endpoints/claims';

const benefits = [
  { key: 'details', icon: faPen },
  { key: 'replies', icon: faComment },
  { key: 'page', icon: faQrcode },
] as const;

interface ClaimFormProps {
  place: PlaceDetail;
  onSubmitted: () => void;
}

export function ClaimForm({ place, onSubmitted }: ClaimFormProps) {
  const { t } = useTranslation('business');
  const { form, submitForm } = useClaimForm(place.id, onSubmitted);

  return (
    <FormScreen
      title={t('claim.title')}
      leading="close"
      footer={
        <Button
          label={t('claim.submit')}
          isBusy={form.formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <PlaceSummary place={place} />
      <FormSection title={t('claim.benefitsTitle')}>
        {benefits.map(({ key, icon }) => (
          <View key={key} style={styles.benefit}>
            <Icon icon={icon} color="accent" />
            <Text isLabel style={styles.benefitText}>
              {t(`claim.benefits.${key}`)}
            </Text>
          </View>
        ))}
      </FormSection>
      <FormTextField
        control={form.control}
        name="note"
        label={t('claim.note')}
        placeholder={t('claim.notePlaceholder')}
        hint={t('claim.noteHint')}
        multiline
      />
      {place.viewer?.reviewId && <Banner icon={faCircleInfo} message={t('claim.reviewWarning')} />}
    </FormScreen>
  );
}

function useClaimForm(placeId: string, onSubmitted: () => void) {
  const { t } = useTranslation();
  const [formId] = useState(() => generateUuid());
  const [createClaim] = useCreateClaimMutation();
  const form = useForm({
    defaultValues: { note: '' },
    resolver: standardSchemaResolver(
      z.object({ note: createTextSchema(inputLimits.ClaimInput.note, t) }),
    ),
  });
  const handleSubmitError = useSubmitErrorHandler(form);
  useUnsavedChangesGuard(form.formState.isDirty);

  const submitForm = form.handleSubmit(input =>
    createClaim({ placeId, input, idempotencyKey: deriveIdempotencyKey(formId, input) })
      .unwrap()
      .then(onSubmitted, handleSubmitError),
  );

  return { form, submitForm };
}

const styles = StyleSheet.create({
  benefit: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 2 },
  benefitText: { flex: 1 },
});
