import type { ApiError, Message } from '@dorobar/shared/api';
import type { ConversationTarget, QueuedMessage } from '../../store/queue/queuedMessages';

export interface Conversation extends ConversationTarget {
  /** The signed-in user. */
  userId: string;
  /** The other participant's name. */
  title: string;
  lastMessage?: Message;
  isBlocked: boolean;
  /** True until the first request for the thread has ended. */
  isResolving: boolean;
  /** Set while the thread is unknown because its request failed. */
  refetchThread?: () => void;
  /** Set when the server refuses the thread, such as for a place that is no longer listed. */
  refusalError?: ApiError;
}

/** A row's data. It is flat, so that a memoized row compares it by value. */
export interface MessageEntry {
  /** The same for a queued message and the stored one that it becomes. */
  rowId: string;
  body: string;
  createdAt: string;
  isOwn: boolean;
  isRemoved: boolean;
  isFirstOfDay: boolean;
  /** True for the user's newest stored message. */
  isLastSent: boolean;
  /** Set for a stored message. */
  messageId?: string;
  /** Set until the server has stored the message. */
  queuedMessage?: QueuedMessage;
}
