import type { Review } from '@dorobar/shared/api';
import { Badge, Text } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { useTranslation } from 'react-i18next';

/** The age of a stored review and its Visited badge. */
export function ReviewDetails({ review }: { review: Review }) {
  const { t } = useTranslation('reviews');
  const { formatRelativeTime } = useFormatters();
  return (
    <>
      <Text variant="caption" color="textMuted" isLabel>
        {formatRelativeTime(review.createdAt)}
      </Text>
      {review.isVisited && <Badge tone="success" icon={faCircleCheck} label={t('visited')} />}
    </>
  );
}
