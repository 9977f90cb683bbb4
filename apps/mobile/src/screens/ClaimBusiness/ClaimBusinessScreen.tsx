import type { PlaceDetail } from '@dorobar/shared/api';
import { Button, EmptyState } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PlaceGate } from '../../components/business/PlaceGate';
import { StateScreen } from '../../components/StateScreen';
import { useAppNavigation, type StackScreenProps } from '../../navigation/types';
import { ClaimForm } from './ClaimForm';

export function ClaimBusinessScreen({ route }: StackScreenProps<'ClaimBusiness'>) {
  const { t } = useTranslation('business');
  const [isSubmitted, setIsSubmitted] = useState(false);

  return (
    <PlaceGate placeId={route.params.placeId} title={t('claim.title')} leading="close">
      {place =>
        place.ownerId || place.viewer?.hasPendingClaim || isSubmitted ? (
          <StateScreen title={t('claim.title')} leading="close">
            <OwnershipState place={place} />
          </StateScreen>
        ) : (
          <ClaimForm place={place} onSubmitted={() => setIsSubmitted(true)} />
        )
      }
    </PlaceGate>
  );
}

/** The state of a place that has an owner, or else the member's pending claim. */
function OwnershipState({ place }: { place: PlaceDetail }) {
  const { t } = useTranslation(['business', 'common']);
  const { formatName } = useFormatters();
  const navigation = useAppNavigation();

  if (place.viewer?.isOwner) {
    return (
      <EmptyState icon={faCircleCheck} tone="success" title={t('claim.yoursTitle')}>
        <Button
          label={t('manageBusiness')}
          onPress={() => navigation.replace('ManageBusiness', { placeId: place.id })}
        />
      </EmptyState>
    );
  }
  if (place.ownerId) {
    return (
      <EmptyState
        icon={faLock}
        tone="neutral"
        title={t('claim.ownedTitle')}
        message={t('claim.ownedMessage')}
      >
        <Button label={t('common:actions.back')} onPress={navigation.goBack} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={faCircleCheck}
      tone="success"
      title={t('claim.pendingTitle')}
      message={t('claim.pendingMessage', { name: formatName(place) })}
    >
      <Button
        label={t('claim.viewClaims')}
        onPress={() =>
          navigation.popTo('Tabs', { screen: 'Profile', params: { section: 'businesses' } })
        }
      />
    </EmptyState>
  );
}
