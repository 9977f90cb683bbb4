import { useCallback, useMemo, useRef } from 'react';
import { StyleSheet, View, type FlatList, type TextInput } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useAppDispatch } from '../../store/hooks';
import type { QueuedMessage } from '../../store/queue/queuedMessages';
import { discardItem, enqueueWrite } from '../../store/queue/queueThunks';
import { messageDraftAppended } from '../../store/slices/messageDrafts';
import { Composer } from './Composer';
import { ConversationFooter } from './ConversationFooter';
import { ConversationHeader } from './ConversationHeader';
import { MessageList } from './MessageList';
import type { Conversation, MessageEntry } from './types';
import { useMessageReport } from './useMessageReport';
import { useMessages } from './useMessages';
import { useReadTracking } from './useReadTracking';

export function ConversationView({ conversation }: { conversation: Conversation }) {
  const { userId, threadId, place, role } = conversation;
  const dispatch = useAppDispatch();
  const bottomInset = useBottomInset();
  const inputRef = useRef<TextInput>(null);
  const listRef = useRef<FlatList<MessageEntry>>(null);
  const messages = useMessages(conversation);
  const report = useMessageReport(messages.entries);
  useReadTracking(threadId, messages);

  const conversationId = role === 'owner' && threadId ? threadId : place.id;
  const draftKey = useMemo(() => ({ userId, conversationId }), [conversationId, userId]);

  function sendMessage(body: string) {
    dispatch(enqueueWrite({ kind: 'message', place, threadId, body }));
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  const editMessage = useCallback(
    (item: QueuedMessage) => {
      dispatch(messageDraftAppended({ ...draftKey, text: item.write.body }));
      dispatch(discardItem(item));
      inputRef.current?.focus();
    },
    [dispatch, draftKey],
  );
  const canSend = !conversation.isBlocked && !conversation.refusalError;

  return (
    // The keyboard covers the bottom inset, so the offset leaves that padding out.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.container}
    >
      <View style={[styles.container, { paddingBottom: bottomInset }]}>
        <ConversationHeader conversation={conversation} report={report} />
        <MessageList
          ref={listRef}
          messages={messages}
          isRefused={conversation.refusalError !== undefined}
          onEdit={canSend ? editMessage : undefined}
          onReport={report.isSelecting ? report.reportMessage : undefined}
        />
        <ConversationFooter conversation={conversation}>
          <Composer ref={inputRef} draftKey={draftKey} onSend={sendMessage} />
        </ConversationFooter>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
