import { Button, EmptyState } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { faBinoculars } from '@fortawesome/free-solid-svg-icons/faBinoculars';
import { useTranslation } from 'react-i18next';
import { hasFilters, type SearchCriteria } from '../../store/endpoints/search';

export interface NoResultsActions {
  onWidenSearch: () => void;
  onChangeArea: () => void;
  onClearFilters: () => void;
}

interface NoResultsProps extends NoResultsActions {
  criteria: SearchCriteria;
  radiusMeters: number;
}

export function NoResults({
  criteria,
  radiusMeters,
  onWidenSearch,
  onChangeArea,
  onClearFilters,
}: NoResultsProps) {
  const { t } = useTranslation('explore');
  const { formatDistance } = useFormatters();
  const isWidened = criteria.radius !== undefined;
  return (
    <EmptyState
      icon={faBinoculars}
      title={t('empty.title', { distance: formatDistance(radiusMeters) })}
      message={t(isWidened ? 'empty.widestMessage' : 'empty.message')}
    >
      {isWidened ? (
        <Button label={t('empty.changeArea')} onPress={onChangeArea} />
      ) : (
        <Button label={t('empty.widen')} onPress={onWidenSearch} />
      )}
      {hasFilters(criteria) && (
        <Button label={t('empty.clearFilters')} variant="plain" onPress={onClearFilters} />
      )}
    </EmptyState>
  );
}
