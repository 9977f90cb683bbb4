import type { Message } from '@dorobar/shared/api';
import { compareAsc } from 'date-fns/compareAsc';
import { isSameDay } from 'date-fns/isSameDay';
import type { QueuedMessage } from '../../store/queue/queuedMessages';
import { isFetched } from '../../store/slices/conversations';
import type { MessageEntry } from './types';

interface MessageSources {
  /** Newest first. */
  fetchedMessages: Message[];
  liveMessages: Message[];
  queuedMessages: QueuedMessage[];
}

type EntryContent = Omit<MessageEntry, 'isFirstOfDay' | 'isLastSent'>;

/** Merges one conversation's sources, oldest first. A message in several of them appears once. */
export function buildMessageEntries(
  userId: string,
  { fetchedMessages, liveMessages, queuedMessages }: MessageSources,
): MessageEntry[] {
  const newerMessages = liveMessages
    .filter(message => !isFetched(message, fetchedMessages[0]))
    .sort((first, second) => compareAsc(first.createdAt, second.createdAt));
  const storedMessages = [...fetchedMessages].reverse().concat(newerMessages);
  const contents = removeDuplicates([
    ...storedMessages.map(message => describeStoredMessage(message, userId)),
    ...queuedMessages.map(describeQueuedMessage),
  ]);
  const lastSent = contents.filter(({ isOwn, messageId }) => isOwn && messageId).at(-1);

  return contents.map((content, index) => {
    const previous = contents[index - 1];
    return {
      ...content,
      isFirstOfDay: !previous || !isSameDay(previous.createdAt, content.createdAt),
      isLastSent: content === lastSent,
    };
  });
}

/** The ID of a message that the user can report: the other participant's, unless it is removed. */
export function getReportableId({ isOwn, isRemoved, messageId }: MessageEntry) {
  return isOwn || isRemoved ? undefined : messageId;
}

function removeDuplicates(contents: EntryContent[]) {
  const seenRowIds = new Set<string>();
  return contents.filter(({ rowId }) => !seenRowIds.has(rowId) && seenRowIds.add(rowId));
}

function describeStoredMessage(message: Message, userId: string): EntryContent {
  return {
    rowId: message.idempotencyKey ?? message.id,
    messageId: message.id,
    body: message.body,
    createdAt: message.createdAt,
    isOwn: message.senderId === userId,
    isRemoved: message.status === 'removed',
  };
}

function describeQueuedMessage(queuedMessage: QueuedMessage): EntryContent {
  const { id, write, createdAt } = queuedMessage;
  return { rowId: id, queuedMessage, body: write.body, createdAt, isOwn: true, isRemoved: false };
}
