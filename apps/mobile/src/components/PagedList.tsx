import { flattenPages, type Page } from '@dorobar/shared/api';
import { Button, Divider, ErrorState, SkeletonRows, Text } from '@dorobar/shared/components';
import { useErrorMessage } from '@dorobar/shared/i18n';
import { useTheme } from '@dorobar/shared/theme';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard, StyleSheet, View } from 'react-native';
import { useBottomInset } from '../hooks/useBottomInset';
import { useToast } from '../hooks/useToast';

/** The part of an RTK Query infinite query hook's result that a list needs. */
export interface PagedQuery<Item> {
  /** The latest loaded pages, which can belong to an earlier argument. */
  data?: { pages: Page<Item>[] };
  currentData?: { pages: Page<Item>[] };
  error?: unknown;
  isFetching: boolean;
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
  refetch: () => Promise<{ error?: unknown }>;
}

interface PagedListProps<Item> extends Omit<FlashListProps<Item>, 'data'> {
  query: PagedQuery<Item>;
  emptyState: ReactElement;
  skeleton?: ReactElement;
  ErrorComponent?: typeof ErrorState;
  /** Keeps the rows of the previous argument while new ones load, as search does. */
  keepsPreviousItems?: boolean;
  /** Called on pull to refresh, in addition to refetching query. */
  onRefresh?: () => void;
  ref?: Ref<FlashListRef<Item>>;
}

/** A list with paging, pull to refresh, and its loading, empty and error states. */
export function PagedList<Item>({
  query,
  emptyState,
  skeleton = <SkeletonRows />,
  ErrorComponent = ErrorState,
  keepsPreviousItems,
  contentContainerStyle,
  onRefresh,
  ...listProps
}: PagedListProps<Item>) {
  const bottomInset = useBottomInset();
  const { showError } = useToast();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const hasFailed = query.error !== undefined && !query.isFetching;
  const data = keepsPreviousItems && !hasFailed ? query.data : query.currentData;
  const items = useMemo(() => flattenPages(data), [data]);

  async function refreshItems() {
    setIsRefreshing(true);
    onRefresh?.();
    const { error } = await query.refetch();
    setIsRefreshing(false);
    if (error && items.length > 0) {
      showError(error);
    }
  }

  function fetchNextPage() {
    if (query.hasNextPage && !query.isFetching && !hasFailed) {
      query.fetchNextPage();
    }
  }

  function renderPlaceholder() {
    if (hasFailed) {
      return <ErrorComponent error={query.error} onRetry={query.refetch} />;
    }
    return query.currentData ? emptyState : skeleton;
  }

  return (
    <FlashList
      data={items}
      ItemSeparatorComponent={Divider}
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={
        items.length > 0 ? <PagingFooter query={query} hasFailed={hasFailed} /> : null
      }
      onEndReached={fetchNextPage}
      onEndReachedThreshold={1}
      onRefresh={refreshItems}
      refreshing={isRefreshing}
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      // New rows at the top, such as the results of a new query, must be visible.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={StyleSheet.flatten([
        styles.content,
        { paddingBottom: bottomInset + 8 },
        contentContainerStyle,
      ])}
      {...listProps}
    />
  );
}

function PagingFooter({ query, hasFailed }: { query: PagedQuery<unknown>; hasFailed: boolean }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const getErrorMessage = useErrorMessage();
  if (hasFailed) {
    return (
      <View style={styles.footer}>
        <Text variant="secondary" color="textMuted" align="center">
          {getErrorMessage(query.error)}
        </Text>
        <Button
          label={t('actions.retry')}
          variant="plain"
          isCompact
          onPress={query.hasNextPage ? query.fetchNextPage : query.refetch}
        />
      </View>
    );
  }
  return (
    query.hasNextPage && (
      <ActivityIndicator aria-label={t('loading')} color={colors.textMuted} style={styles.footer} />
    )
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  footer: { padding: 16 },
});
