import { Button } from '@dorobar/shared/components';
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
    <View style={styles.actions}>
      <Button label={t('actions.discard')} variant="plain" isCompact onPress={confirmDiscard} />
      {onEdit && (
        <Button label={t('actions.edit')} variant="plain" isCompact onPress={() => onEdit(item)} />
      )}
      <Button
        label={t('actions.retry')}
        variant="secondary"
        isCompact
        onPress={() => dispatch(itemRetried(item.id))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 4 },
});
