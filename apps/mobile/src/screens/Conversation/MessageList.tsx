import { EmptyState } from '@dorobar/shared/components';
import { useTheme } from '@dorobar/shared/theme';
import { faComments } from '@fortawesome/free-solid-svg-icons/faComments';
import { useMemo, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { RetryBanner } from '../../components/RetryBanner';
import { useIsOnline } from '../../hooks/useIsOnline';
import { ConversationSkeleton } from './ConversationSkeleton';
import { MessageRow, type MessageActions } from './MessageRow';
import type { MessageEntry } from './types';
import type { Messages } from './useMessages';

/** The list follows new messages while it is within this many points of the newest one. */
const SCROLL_POSITION = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

interface MessageListProps extends MessageActions {
  ref: Ref<FlatList<MessageEntry>>;
  messages: Messages;
  /** True when the server refuses the thread, which the footer explains. */
  isRefused: boolean;
}

export function MessageList({ ref, messages, isRefused, ...actions }: MessageListProps) {
  const { entries, isLoading, hasOlderPage, fetchOlderPage, retryFetch } = messages;
  const { t } = useTranslation(['messaging', 'common']);
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const canRetry = retryFetch !== undefined && isOnline && !isRefused;
  const newestFirst = useMemo(() => [...entries].reverse(), [entries]);

  if (isLoading) {
    return <ConversationSkeleton />;
  }
  if (entries.length === 0 && !canRetry && !isRefused) {
    return (
      <ScrollView contentContainerStyle={styles.emptyContent}>
        <EmptyState
          icon={faComments}
          title={t('conversation.emptyTitle')}
          message={t('conversation.emptyMessage')}
        />
      </ScrollView>
    );
  }
  return (
    <View style={styles.container}>
      {canRetry && <RetryBanner error={t('conversation.loadFailed')} onRetry={retryFetch} />}
      {/* Inverted, so that the keyboard and older pages do not move the newest message. */}
      <FlatList
        inverted
        ref={ref}
        testID="message-list"
        tabIndex={0}
        data={newestFirst}
        keyExtractor={entry => entry.rowId}
        renderItem={({ item }) => <MessageRow {...item} {...actions} />}
        ListFooterComponent={
          hasOlderPage ? (
            <ActivityIndicator
              aria-label={t('common:loading')}
              color={colors.textMuted}
              style={styles.spinner}
            />
          ) : null
        }
        onEndReached={fetchOlderPage}
        onEndReachedThreshold={0.5}
        maintainVisibleContentPosition={SCROLL_POSITION}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // Clipping, the default on Android, disables text selection.
        removeClippedSubviews={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  emptyContent: { flexGrow: 1 },
  spinner: { padding: 12 },
});
