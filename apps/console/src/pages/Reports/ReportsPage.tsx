import type { ReportGroup } from '@dorobar/shared/api';
import { useFormatters } from '@dorobar/shared/format';
import { useTranslation } from 'react-i18next';
import { PlaceListRow } from '../../components/place/PlaceListRow';
import { SplitView } from '../../components/splitView/SplitView';
import { api, liveQueryOptions } from '../../store/api';
import { ReportDetail } from './ReportDetail';

export function ReportsPage() {
  const { t } = useTranslation('console');
  const { joinDetails } = useFormatters();
  const query = api.useListReportsInfiniteQuery(undefined, liveQueryOptions);
  return (
    <SplitView<ReportGroup>
      section="reports"
      query={query}
      // A review and its reply have the same targetId.
      getId={group => `${group.targetType}-${group.targetId}`}
      renderRow={({ place, targetType, author, reportCount }) => (
        <PlaceListRow
          place={place}
          subtitle={joinDetails(
            t(`reports.titles.${targetType}`, { name: author.displayName }),
            t('reports.count', { count: reportCount }),
          )}
        />
      )}
      renderDetail={(group, removeItem) => <ReportDetail group={group} onDecided={removeItem} />}
    />
  );
}
