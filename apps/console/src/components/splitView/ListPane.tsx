import { Button, EmptyState, ErrorState, SkeletonRows, Text } from '@dorobar/shared/components';
import { createThemedStyles, SCREEN_MARGIN } from '@dorobar/shared/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Link } from 'react-router';
import { sections, type SectionName } from '../../sections';
import { ErrorBanner } from '../ErrorBanner';
import { scrollIntoView } from '../scrollIntoView';
import type { ListQuery, ListSelection } from './useListSelection';

export const ROW_IMAGE_SIZE = 44;

interface ListPaneProps<Item> {
  section: SectionName;
  query: ListQuery<Item>;
  selection: ListSelection<Item>;
  filters?: ReactNode;
  renderRow: (item: Item) => ReactNode;
  onOpenRow: () => void;
}

export function ListPane<Item>(props: ListPaneProps<Item>) {
  const { section, query, filters } = props;
  const styles = useStyles();
  const { t } = useTranslation('console');
  return (
    <>
      <View style={styles.header}>
        <Text role="heading" variant="section">
          {t(`sections.${section}.listTitle`)}
        </Text>
        {filters}
        {query.currentData && <ErrorBanner error={query.error} onRetry={query.refetch} />}
      </View>
      <ScrollView contentContainerStyle={styles.content}>
        <ListContent {...props} />
      </ScrollView>
    </>
  );
}

function ListContent<Item>({
  section,
  query,
  selection,
  renderRow,
  onOpenRow,
}: ListPaneProps<Item>) {
  const styles = useStyles();
  const { t } = useTranslation(['console', 'common']);
  const { items, selectedIndex, getId, getPath } = selection;
  if (!query.currentData) {
    return query.error ? (
      <ErrorState error={query.error} onRetry={query.refetch} />
    ) : (
      <SkeletonRows imageSize={ROW_IMAGE_SIZE} />
    );
  }
  if (items.length === 0) {
    return (
      <EmptyState
        icon={sections[section].icon}
        title={t(`sections.${section}.emptyTitle`)}
        message={t(`sections.${section}.emptyMessage`)}
      />
    );
  }
  // The list is one tab stop; arrow keys move within it.
  const tabStopIndex = Math.max(selectedIndex, 0);
  return (
    <>
      <View role="list">
        {items.map((item, index) => (
          <View key={getId(item)} role="listitem" style={styles.row}>
            <Link
              ref={index === selectedIndex ? scrollIntoView : null}
              to={getPath(item)}
              aria-current={index === selectedIndex || undefined}
              tabIndex={index === tabStopIndex ? 0 : -1}
              onClick={onOpenRow}
              className="row-link"
            >
              {renderRow(item)}
            </Link>
          </View>
        ))}
      </View>
      {query.hasNextPage && (
        <Button
          variant="secondary"
          isCompact
          label={t('common:actions.showMore')}
          isBusy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
          style={styles.moreButton}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: { gap: 8, padding: SCREEN_MARGIN, paddingBottom: 10 },
  content: { flexGrow: 1 },
  row: { borderBottomWidth: 1, borderColor: colors.hairline },
  moreButton: { margin: SCREEN_MARGIN },
}));
