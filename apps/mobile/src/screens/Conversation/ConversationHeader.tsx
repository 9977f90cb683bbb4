import { Banner, IconButton } from '@dorobar/shared/components';
import { SCREEN_MARGIN } from '@dorobar/shared/theme';
import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import { faFlag } from '@fortawesome/free-solid-svg-icons/faFlag';
import { faStore } from '@fortawesome/free-solid-svg-icons/faStore';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OfflineBanner } from '../../components/OfflineBanner';
import { usePrompts, type PromptAction } from '../../components/PromptProvider';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useBlockUser } from '../../hooks/useBlockUser';
import { useOpenPlace } from '../../hooks/useOpenPlace';
import { PlaceCard } from './PlaceCard';
import type { Conversation } from './types';
import type { MessageReport } from './useMessageReport';

interface ConversationHeaderProps {
  conversation: Conversation;
  report: MessageReport;
}

export function ConversationHeader({ conversation, report }: ConversationHeaderProps) {
  const { title: name, place, threadId, isBlocked } = conversation;
  const { t } = useTranslation(['messaging', 'common']);
  const { showActions } = usePrompts();
  const blockUser = useBlockUser();
  const openPlace = useOpenPlace();

  function showMenu() {
    const actions: PromptAction[] = [
      { label: t('conversation.viewPlace'), icon: faStore, onPress: () => openPlace(place) },
    ];
    if (report.isAvailable) {
      actions.push({
        label: t('report.action'),
        icon: faFlag,
        onPress: () => report.setIsSelecting(true),
      });
    }
    if (threadId && !isBlocked) {
      actions.push({
        label: t('block.action', { name }),
        icon: faBan,
        isDestructive: true,
        onPress: () => blockUser({ threadId, name }),
      });
    }
    showActions({ actions });
  }

  return (
    <>
      <ScreenHeader
        title={name}
        trailing={
          <IconButton icon={faEllipsis} label={t('common:actions.more')} onPress={showMenu} />
        }
      />
      <OfflineBanner kind="queued" />
      <View style={styles.card}>
        {report.isSelecting ? (
          <Banner
            icon={faFlag}
            tone="accent"
            message={t('report.instruction')}
            action={{
              label: t('common:actions.cancel'),
              onPress: () => report.setIsSelecting(false),
            }}
          />
        ) : (
          <PlaceCard place={place} onPress={openPlace} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 8, paddingBottom: 4 },
});
