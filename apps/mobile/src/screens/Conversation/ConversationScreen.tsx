import { ErrorState } from '@dorobar/shared/components';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { StackScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { selectUserId } from '../../store/slices/session';
import { MessagingSignInPrompt } from '../Inbox/MessagingSignInPrompt';
import { ConversationSkeleton } from './ConversationSkeleton';
import { ConversationView } from './ConversationView';
import { useConversation, type ConversationParams } from './useConversation';

export function ConversationScreen({ route }: StackScreenProps<'Conversation'>) {
  const userId = useAppSelector(selectUserId);
  return (
    <Screen>
      {userId ? (
        <ConversationLoader userId={userId} {...route.params} />
      ) : (
        <>
          <ScreenHeader />
          <MessagingSignInPrompt />
        </>
      )}
    </Screen>
  );
}

function ConversationLoader({ userId, ...params }: ConversationParams & { userId: string }) {
  const { conversation, error, refetch } = useConversation(userId, params);
  if (conversation) {
    return <ConversationView conversation={conversation} />;
  }
  return (
    <>
      <ScreenHeader />
      {error ? <ErrorState error={error} onRetry={refetch} /> : <ConversationSkeleton />}
    </>
  );
}
