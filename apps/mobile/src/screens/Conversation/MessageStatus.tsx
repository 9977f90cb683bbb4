import { Icon, Text, type IconDefinition } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import type { ColorName } from '@dorobar/shared/theme';
import { faClock } from '@fortawesome/free-regular-svg-icons/faClock';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { selectTransferProgress } from '../../store/queue/transferSlice';
import type { MessageEntry } from './types';

/** The line under a bubble: its time, or its delivery state. */
export function MessageStatus({ rowId, createdAt, isLastSent, queuedMessage }: MessageEntry) {
  const { t } = useTranslation('messaging');
  const { formatTime, joinDetails } = useFormatters();
  const isSending = useAppSelector(state => selectTransferProgress(state, rowId) !== undefined);

  if (queuedMessage?.error) {
    return <StatusLine icon={faCircleExclamation} color="danger" label={t('delivery.failed')} />;
  }
  if (queuedMessage) {
    return (
      <StatusLine icon={faClock} label={t(isSending ? 'delivery.sending' : 'delivery.queued')} />
    );
  }
  return (
    <StatusLine
      icon={isLastSent ? faCheck : undefined}
      label={joinDetails(isLastSent && t('delivery.sent'), formatTime(createdAt))}
    />
  );
}

interface StatusLineProps {
  label: string;
  icon?: IconDefinition;
  color?: ColorName;
}

function StatusLine({ label, icon, color = 'textMuted' }: StatusLineProps) {
  return (
    <View style={styles.line}>
      {icon && <Icon icon={icon} size={11} color={color} />}
      <Text variant="caption" color={color} isLabel style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    maxWidth: '85%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 4,
  },
  label: { flexShrink: 1 },
});
