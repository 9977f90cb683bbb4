import type { Place } from '@dorobar/shared/api';
import { Banner, Button } from '@dorobar/shared/components';
import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { faStore } from '@fortawesome/free-solid-svg-icons/faStore';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DetailsFields } from '../../components/business/DetailsFields';
import { FormSection } from '../../components/business/FormSection';
import { HoursField } from '../../components/business/hours/HoursField';
import { FormScreen } from '../../components/FormScreen';
import { usePrompts } from '../../components/PromptProvider';
import { CoverPhotoField } from './CoverPhotoField';
import { SimilarPlacesCard, SimilarPlacesSheet } from './SimilarPlaces';
import { useRegistration } from './useRegistration';

interface RegistrationFormProps {
  userId: string;
  onRegistered: (place: Place) => void;
}

export function RegistrationForm({ userId, onRegistered }: RegistrationFormProps) {
  const { t } = useTranslation('business');
  const { confirm } = usePrompts();
  const { form, offeredPlaces, ...registration } = useRegistration(userId, onRegistered);

  function confirmDiscard() {
    confirm({
      title: t('register.discardTitle'),
      message: t('register.discardMessage'),
      confirmLabel: t('register.discard'),
      isDestructive: true,
      onConfirm: registration.discardDraft,
    });
  }

  return (
    <FormScreen
      title={t('register.title')}
      leading="close"
      footer={
        <Button
          label={t('register.submit')}
          isBusy={form.formState.isSubmitting}
          onPress={registration.submitForm}
        />
      }
    >
      {registration.isRestored ? (
        <Banner
          icon={faClockRotateLeft}
          tone="accent"
          message={t('register.restored')}
          action={{ label: t('register.startOver'), onPress: confirmDiscard }}
        />
      ) : (
        <Banner icon={faStore} tone="accent" message={t('register.intro')} />
      )}
      <FormProvider {...form}>
        <DetailsFields
          afterPin={
            <SimilarPlacesCard
              dismissedIds={registration.dismissedIds}
              onDismiss={registration.dismissPlaces}
            />
          }
        />
        <CoverPhotoField />
        <FormSection title={t('hours.title')} hint={t('register.hoursHint')}>
          <HoursField />
        </FormSection>
      </FormProvider>
      {offeredPlaces.length > 0 && (
        <SimilarPlacesSheet
          places={offeredPlaces}
          onContinue={() => {
            registration.dismissPlaces(offeredPlaces);
            void registration.submitWithoutCheck();
          }}
          onDismiss={registration.closeOffer}
        />
      )}
    </FormScreen>
  );
}
