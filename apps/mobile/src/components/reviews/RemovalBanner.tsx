import type { Review } from '@dorobar/shared/api';
import { Banner } from '@dorobar/shared/components';
import { faShieldHalved } from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import { useTranslation } from 'react-i18next';

/** Renders nothing unless a moderator removed the review. */
export function RemovalBanner({ review: { removalReason } }: { review: Review }) {
  const { t } = useTranslation('reviews');
  return removalReason ? (
    <Banner
      tone="danger"
      icon={faShieldHalved}
      message={t('removed.reason', { reason: removalReason })}
    />
  ) : null;
}
