import { Banner } from '@dorobar/shared/components';
import { useErrorMessage } from '@dorobar/shared/i18n';
import { createThemedStyles, SCREEN_MARGIN } from '@dorobar/shared/theme';
import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { faCommentSlash } from '@fortawesome/free-solid-svg-icons/faCommentSlash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUnblockButton } from '../../hooks/useBlockUser';
import type { Conversation } from './types';

interface ConversationFooterProps {
  conversation: Conversation;
  /** The composer. A notice replaces it while no message can be sent. */
  children: ReactNode;
}

export function ConversationFooter({ conversation, children }: ConversationFooterProps) {
  const { threadId, title, isBlocked, refusalError } = conversation;
  const styles = useStyles();
  const getErrorMessage = useErrorMessage();

  function renderContent() {
    if (refusalError) {
      return <Banner icon={faCommentSlash} message={getErrorMessage(refusalError)} />;
    }
    return isBlocked && threadId ? <BlockedNotice threadId={threadId} name={title} /> : children;
  }

  return <View style={styles.footer}>{renderContent()}</View>;
}

function BlockedNotice({ threadId, name }: { threadId: string; name: string }) {
  const { t } = useTranslation('messaging');
  const unblockButton = useUnblockButton({ threadId, name });
  return (
    <Banner
      icon={faBan}
      tone="neutral"
      message={t('conversation.blocked', { name })}
      action={unblockButton}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  footer: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
}));
