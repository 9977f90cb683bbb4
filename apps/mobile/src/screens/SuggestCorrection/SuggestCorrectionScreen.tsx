import type { CorrectionKind, PlaceDetail } from '@dorobar/shared/api';
import { Banner, Button } from '@dorobar/shared/components';
import { FormTextField } from '@dorobar/shared/forms';
import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PhoneField, PinField } from '../../components/business/DetailsFields';
import { FormSection } from '../../components/business/FormSection';
import { HoursField } from '../../components/business/hours/HoursField';
import { PlaceGate } from '../../components/business/PlaceGate';
import { PlaceSummary } from '../../components/business/PlaceSummary';
import { FormScreen } from '../../components/FormScreen';
import type { StackScreenProps } from '../../navigation/types';
import { KindSelector } from './KindSelector';
import { useCorrectionForm } from './useCorrectionForm';

export function SuggestCorrectionScreen({ route }: StackScreenProps<'SuggestCorrection'>) {
  const { t } = useTranslation('correction');

  return (
    <PlaceGate placeId={route.params.placeId} title={t('title')} leading="close">
      {place => <CorrectionForm place={place} initialKind={route.params.kind} />}
    </PlaceGate>
  );
}

interface CorrectionFormProps {
  place: PlaceDetail;
  initialKind: CorrectionKind | undefined;
}

function CorrectionForm({ place, initialKind }: CorrectionFormProps) {
  const { t } = useTranslation(['correction', 'business']);
  const [kind, setKind] = useState(initialKind);
  const { form, submitForm } = useCorrectionForm(place, kind);

  return (
    <FormScreen
      title={t('title')}
      leading="close"
      footer={
        kind && (
          <Button label={t('submit')} isBusy={form.formState.isSubmitting} onPress={submitForm} />
        )
      }
    >
      <PlaceSummary place={place} />
      <FormSection title={t('question')} hint={t('hint')}>
        <KindSelector selectedKind={kind} onSelect={setKind} />
      </FormSection>
      <FormProvider {...form}>
        {kind === 'hours' && <HoursField />}
        {kind === 'phone' && <PhoneField />}
        {kind === 'name' && (
          <FormTextField
            control={form.control}
            name="name"
            label={t('business:fields.name')}
            autoCorrect={false}
          />
        )}
        {kind === 'location' && <PinField categoryId={place.categoryId} />}
        {kind === 'closed' && <Banner icon={faCircleInfo} message={t('closedMessage')} />}
      </FormProvider>
      {kind && (
        <FormTextField
          control={form.control}
          name="note"
          label={t('note')}
          placeholder={t('notePlaceholder')}
          multiline
          style={styles.note}
        />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  note: { minHeight: 80 },
});
