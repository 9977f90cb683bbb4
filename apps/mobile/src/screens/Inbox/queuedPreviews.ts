import type { Thread } from '@dorobar/shared/api';
import {
  getQueuedTarget,
  getThreadTarget,
  isQueuedFor,
  type ConversationTarget,
  type QueuedMessage,
} from '../../store/queue/queuedMessages';

/** The unsent message that a conversation's row shows: a failed one, or else the newest. */
export function findQueuedPreview(queuedMessages: QueuedMessage[], target: ConversationTarget) {
  const items = queuedMessages.filter(item => isQueuedFor(item, target));
  return items.find(item => item.error) ?? items.at(-1);
}

/** One message for each conversation that is in the queue but not in threads, newest first. */
export function listQueueOnlyPreviews(queuedMessages: QueuedMessage[], threads: Thread[]) {
  const listedTargets = threads.map(getThreadTarget);
  return queuedMessages
    .filter(item => !listedTargets.some(target => isQueuedFor(item, target)))
    .filter(item => item === findQueuedPreview(queuedMessages, getQueuedTarget(item)))
    .reverse();
}
