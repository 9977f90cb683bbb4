import type { Thread, ThreadRole } from '@dorobar/shared/api';
import type { MessageWrite, QueueItem } from './types';

export type QueuedMessage = QueueItem<MessageWrite>;

/** Identifies a conversation of the signed-in user, whose thread may not be known yet. */
export interface ConversationTarget extends Pick<MessageWrite, 'place' | 'threadId'> {
  role: ThreadRole;
}

export function getThreadTarget({ id, place, role }: Thread): ConversationTarget {
  return { threadId: id, place, role };
}

export function getQueuedTarget({ userId, write }: QueuedMessage): ConversationTarget {
  const { threadId, place } = write;
  return { threadId, place, role: place.ownerId === userId ? 'owner' : 'member' };
}

/** A member has one thread per place, so the place identifies it when a thread ID is missing. */
export function isQueuedFor({ write }: QueuedMessage, target: ConversationTarget): boolean {
  return write.threadId && target.threadId
    ? write.threadId === target.threadId
    : target.role === 'member' && write.place.id === target.place.id;
}
