import { Button, EmptyState, ErrorState } from '@dorobar/shared/components';
import { faCircleQuestion } from '@fortawesome/free-solid-svg-icons/faCircleQuestion';
import { useTranslation } from 'react-i18next';
import { DetailSkeleton } from '../DetailLayout';
import { useItemLookup, type ListQuery } from './useListSelection';

interface MissingItemProps {
  query: ListQuery<unknown>;
  onContinue: () => void;
}

/** The detail of a selected item that the loaded pages do not contain. */
export function MissingItem({ query, onContinue }: MissingItemProps) {
  const { t } = useTranslation(['console', 'common']);
  const isLoading = useItemLookup(query);
  if (query.error) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  if (isLoading) {
    return <DetailSkeleton />;
  }
  return (
    <EmptyState
      icon={faCircleQuestion}
      tone="neutral"
      title={t('list.missingTitle')}
      message={t('list.missingMessage')}
    >
      <Button variant="secondary" label={t('common:actions.continue')} onPress={onContinue} />
    </EmptyState>
  );
}
