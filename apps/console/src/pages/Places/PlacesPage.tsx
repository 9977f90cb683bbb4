import type { ModerationPlace, PlaceStatus } from '@dorobar/shared/api';
import { PlaceStatusBadge } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { useTranslation } from 'react-i18next';
import { PlaceListRow } from '../../components/place/PlaceListRow';
import { PlaceLoader } from '../../components/place/PlaceOverview';
import { ListFilters, useListFilters } from '../../components/splitView/ListFilters';
import { SplitView } from '../../components/splitView/SplitView';
import { api } from '../../store/api';
import { EditablePlace } from './EditablePlace';

const STATUSES: PlaceStatus[] = ['approved', 'pending', 'rejected', 'hidden'];

export function PlacesPage() {
  const { t } = useTranslation(['console', 'common']);
  const { formatName } = useFormatters();
  const query = api.useSearchModerationPlacesInfiniteQuery(useListFilters(STATUSES));
  const statusOptions = STATUSES.map(value => ({
    value,
    label: t(`common:placeStatuses.${value}`),
  }));
  return (
    <SplitView<ModerationPlace>
      section="places"
      query={query}
      getId={place => place.id}
      filters={
        <ListFilters
          section="places"
          placeholder={t('place.search')}
          statusOptions={statusOptions}
        />
      }
      renderRow={place => (
        <PlaceListRow
          place={place}
          subtitle={formatName(place.neighborhood)}
          trailing={place.status !== 'approved' && <PlaceStatusBadge status={place.status} />}
        />
      )}
      renderDetailById={id => (
        <PlaceLoader placeId={id}>{detail => <EditablePlace detail={detail} />}</PlaceLoader>
      )}
    />
  );
}
