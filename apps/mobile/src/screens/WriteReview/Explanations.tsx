import type { Review } from '@dorobar/shared/api';
import { Button, EmptyState } from '@dorobar/shared/components';
import { faEyeSlash } from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import { faStore } from '@fortawesome/free-solid-svg-icons/faStore';
import { useTranslation } from 'react-i18next';
import { FormFallback } from '../../components/reviews/FormFallback';
import { RemovalBanner } from '../../components/reviews/RemovalBanner';
import { useToast } from '../../hooks/useToast';
import { useAppNavigation } from '../../navigation/types';
import { useServices } from '../../services';
import { useGetAppConfigQuery } from '../../store/endpoints/config';

export function OwnerExplanation({ placeId }: { placeId: string }) {
  const { t } = useTranslation('reviews');
  const navigation = useAppNavigation();
  return (
    <FormFallback>
      <EmptyState icon={faStore} title={t('form.ownerTitle')} message={t('form.ownerMessage')}>
        <Button
          label={t('form.ownerAction')}
          onPress={() => navigation.replace('BusinessReviews', { placeId })}
        />
      </EmptyState>
    </FormFallback>
  );
}

export function RemovalExplanation({ review }: { review: Review }) {
  const { t } = useTranslation('reviews');
  const { linking } = useServices();
  const { showError } = useToast();
  const rulesUrl = useGetAppConfigQuery().data?.rulesUrl;
  return (
    <FormFallback>
      <EmptyState
        icon={faEyeSlash}
        tone="danger"
        title={t('removed.title')}
        message={t('removed.message')}
      >
        <RemovalBanner review={review} />
        {rulesUrl && (
          <Button
            label={t('removed.rules')}
            variant="plain"
            onPress={() => linking.openUrl(rulesUrl).catch(showError)}
          />
        )}
      </EmptyState>
    </FormFallback>
  );
}
