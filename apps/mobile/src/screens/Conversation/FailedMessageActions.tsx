import { Button, Text } from '@dorobar/shared/components';
import { useErrorMessage } from '@dorobar/shared/i18n';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePrompts } from '../../components/PromptProvider';
import { useAppDispatch } from '../../store/hooks';
import type { QueuedMessage } from '../../store/queue/queuedMessages';
import { itemRetried } from '../../store/queue/queueSlice';
import { discardItem } from '../../store/queue/queueThunks';

interface FailedMessageActionsProps {
  item: QueuedMessage;
  onEdit?: (item: QueuedMessage) => void;
}

export function FailedMessageActions({ item, onEdit }: FailedMessageActionsProps) {
  const { t } = useTranslation(['common', 'messaging']);
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const { confirm } = usePrompts();

  function confirmDiscard() {
    confirm({
      title: t('messaging:discard.title'),
      message: t('messaging:discard.message'),
      confirmLabel: t('actions.discard'),
      isDestructive: true,
      onConfirm: () => dispatch(discardItem(item)),
    });
  }

  return (
    <>
      <Text role="alert" variant="caption" color="textMuted" align="end" style={styles.reason}>
        {getErrorMessage(item.error)}
      </Text>
      <View style={styles.actions}>
        <Button label={t('actions.discard')} variant="plain" isCompact onPress={confirmDiscard} />
        {onEdit && (
          <Button
            label={t('actions.edit')}
            variant="plain"
            isCompact
            onPress={() => onEdit(item)}
          />
        )}
        <Button
          label={t('actions.retry')}
          variant="secondary"
          isCompact
          onPress={() => dispatch(itemRetried(item.id))}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  reason: { maxWidth: '85%', paddingHorizontal: 4, paddingBottom: 4 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 4 },
});
