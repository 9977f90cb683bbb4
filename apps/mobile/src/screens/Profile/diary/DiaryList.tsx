import { flattenPages } from '@dorobar/shared/api';
import { EmptyState, SkeletonRows } from '@dorobar/shared/components';
import { faBookOpen } from '@fortawesome/free-solid-svg-icons/faBookOpen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExploreButton } from '../../../components/ExploreButton';
import { PagedList } from '../../../components/PagedList';
import { api } from '../../../store/api';
import { useListDiaryInfiniteQuery } from '../../../store/endpoints/diary';
import { useAppDispatch } from '../../../store/hooks';
import { DIARY_THUMBNAIL_SIZE, DiaryRow } from './DiaryRow';

export function DiaryList({ header }: { header: ReactElement }) {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const query = useListDiaryInfiniteQuery();
  const entries = flattenPages(query.currentData);
  return (
    <PagedList
      query={query}
      keyExtractor={entry => entry.id}
      renderItem={({ item, index }) => (
        <DiaryRow entry={item} isFirstOfDay={entries[index - 1]?.visitedOn !== item.visitedOn} />
      )}
      onRefresh={() => dispatch(api.util.invalidateTags(['Account']))}
      ListHeaderComponent={header}
      skeleton={<SkeletonRows rowCount={4} imageSize={DIARY_THUMBNAIL_SIZE} />}
      emptyState={
        <EmptyState
          icon={faBookOpen}
          title={t('diary.emptyTitle')}
          message={t('diary.emptyMessage')}
        >
          <ExploreButton />
        </EmptyState>
      }
    />
  );
}
