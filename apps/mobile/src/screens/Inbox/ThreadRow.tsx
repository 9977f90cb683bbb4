import type { Place, Thread } from '@dorobar/shared/api';
import {
  Avatar,
  Badge,
  CountBadge,
  Icon,
  PlaceThumbnail,
  Text,
  Touchable,
} from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { SCREEN_MARGIN } from '@dorobar/shared/theme';
import { faStore } from '@fortawesome/free-solid-svg-icons/faStore';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../navigation/types';
import type { QueuedMessage } from '../../store/queue/queuedMessages';
import { ThreadTime } from './ThreadTime';

export const THREAD_IMAGE_SIZE = 52;

interface ThreadRowProps {
  userId: string;
  place: Place;
  /** Absent for a conversation that exists only in the queue. */
  thread?: Thread;
  /** Shown in place of the thread's last message. */
  queuedMessage?: QueuedMessage;
  hasBusinessLabel?: boolean;
}

export const ThreadRow = memo(function ThreadRow(props: ThreadRowProps) {
  const { place, thread, queuedMessage, hasBusinessLabel } = props;
  const navigation = useAppNavigation();
  const { formatName } = useFormatters();
  const member = thread?.role === 'owner' ? thread.member : undefined;
  const threadId = thread?.id ?? queuedMessage?.write.threadId;
  const sentAt = queuedMessage?.createdAt ?? thread?.lastMessageAt;
  return (
    <Touchable
      testID="thread-row"
      onPress={() =>
        navigation.navigate('Conversation', threadId ? { threadId } : { placeId: place.id })
      }
      style={styles.row}
    >
      {member ? (
        <Avatar member={member} size={THREAD_IMAGE_SIZE} />
      ) : (
        <PlaceThumbnail place={place} size={THREAD_IMAGE_SIZE} />
      )}
      <View style={styles.fill}>
        <View style={styles.line}>
          <Text variant="rowTitle" numberOfLines={1} style={styles.fill}>
            {member?.displayName ?? formatName(place)}
          </Text>
          {sentAt && <ThreadTime sentAt={sentAt} />}
        </View>
        {hasBusinessLabel && (
          <View style={styles.line}>
            <Icon icon={faStore} size={11} color="accentText" />
            <Text
              variant="secondary"
              color="accentText"
              numberOfLines={1}
              isLabel
              style={styles.fill}
            >
              {formatName(place)}
            </Text>
          </View>
        )}
        <MessagePreview {...props} />
      </View>
    </Touchable>
  );
});

function MessagePreview({ userId, thread, queuedMessage }: ThreadRowProps) {
  const { t } = useTranslation('messaging');
  const unreadCount = thread ? thread.unreadForUser + thread.unreadForOwner : 0;
  const isOwn = queuedMessage !== undefined || thread?.lastMessage?.senderId === userId;
  const body = (queuedMessage?.write ?? thread?.lastMessage)?.body;
  const preview = body && isOwn ? t('inbox.ownMessage', { body }) : body;
  return (
    <View style={styles.line}>
      <Text
        variant="bodySmall"
        color={unreadCount > 0 ? 'text' : 'textMuted'}
        weight={unreadCount > 0 ? 'semibold' : 'regular'}
        numberOfLines={1}
        style={styles.fill}
      >
        {preview || t('conversation.removed')}
      </Text>
      {queuedMessage && (
        <Badge
          label={t(queuedMessage.error ? 'delivery.failed' : 'delivery.queued')}
          tone={queuedMessage.error ? 'danger' : 'neutral'}
        />
      )}
      {unreadCount > 0 && (
        <View role="img" aria-label={t('inbox.unreadCount', { unreadCount })}>
          <CountBadge count={unreadCount} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 12,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  fill: { flex: 1 },
});
