import type { Review } from '@dorobar/shared/api';
import { Button, EmptyState } from '@dorobar/shared/components';
import { faEyeSlash } from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import { faStore } from '@fortawesome/free-solid-svg-icons/faStore';
import { useTranslation } from 'react-i18next';
import { RemovalBanner } from '../../components/reviews/RemovalBanner';
import { StateScreen } from '../../components/StateScreen';
import { useOpenPolicyPage } from '../../hooks/useOpenPolicyPage';
import { useAppNavigation } from '../../navigation/types';

export function OwnerExplanation({ placeId }: { placeId: string }) {
  const { t } = useTranslation('reviews');
  const navigation = useAppNavigation();
  return (
    <StateScreen leading="close">
      <EmptyState icon={faStore} title={t('form.ownerTitle')} message={t('form.ownerMessage')}>
        <Button
          label={t('form.ownerAction')}
          onPress={() => navigation.replace('BusinessReviews', { placeId })}
        />
      </EmptyState>
    </StateScreen>
  );
}

export function RemovalExplanation({ review }: { review: Review }) {
  const { t } = useTranslation('reviews');
  const openPolicyPage = useOpenPolicyPage();
  return (
    <StateScreen leading="close">
      <EmptyState
        icon={faEyeSlash}
        tone="danger"
        title={t('removed.title')}
        message={t('removed.message')}
      >
        <RemovalBanner review={review} />
        <Button
          label={t('removed.rules')}
          variant="plain"
          onPress={() => openPolicyPage('rulesUrl')}
        />
      </EmptyState>
    </StateScreen>
  );
}
