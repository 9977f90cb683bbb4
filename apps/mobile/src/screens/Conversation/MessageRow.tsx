import { IconButton, Text } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { SCREEN_MARGIN } from '@dorobar/shared/theme';
import { faFlag } from '@fortawesome/free-solid-svg-icons/faFlag';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import type { QueuedMessage } from '../../store/queue/queuedMessages';
import { FailedMessageActions } from './FailedMessageActions';
import { MessageBubble } from './MessageBubble';
import { getReportableId } from './messageEntries';
import { MessageStatus } from './MessageStatus';
import type { MessageEntry } from './types';

export interface MessageActions {
  /** Moves a failed message to the composer. Absent while there is no composer. */
  onEdit?: (item: QueuedMessage) => void;
  /** Set while the user selects a message to report. */
  onReport?: (messageId: string) => void;
}

export const MessageRow = memo(function MessageRow({
  onEdit,
  onReport,
  ...entry
}: MessageEntry & MessageActions) {
  const { t } = useTranslation('messaging');
  const reportableId = getReportableId(entry);
  return (
    <View testID="message-row" style={[styles.row, entry.isOwn && styles.ownRow]}>
      {entry.isFirstOfDay && <DaySeparator date={entry.createdAt} />}
      <View style={styles.line}>
        <MessageBubble {...entry} />
        {onReport && reportableId && (
          <IconButton
            icon={faFlag}
            label={t('report.select')}
            variant="surface"
            color="danger"
            onPress={() => onReport(reportableId)}
          />
        )}
      </View>
      <MessageStatus {...entry} />
      {entry.queuedMessage?.error && (
        <FailedMessageActions item={entry.queuedMessage} onEdit={onEdit} />
      )}
    </View>
  );
});

function DaySeparator({ date }: { date: string }) {
  const { formatDay } = useFormatters();
  useNow(); // "Today" becomes "Yesterday" at midnight.
  return (
    <Text role="heading" variant="caption" color="textMuted" align="center" style={styles.day}>
      {formatDay(date)}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', gap: 2, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
  ownRow: { alignItems: 'flex-end' },
  line: { maxWidth: '85%', flexDirection: 'row', alignItems: 'center', gap: 4 },
  day: { alignSelf: 'stretch', paddingVertical: 8 },
});
