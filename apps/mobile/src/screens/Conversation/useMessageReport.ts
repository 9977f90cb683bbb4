import { useCallback, useState } from 'react';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useAppNavigation } from '../../navigation/types';
import { getReportableId } from './messageEntries';
import type { MessageEntry } from './types';

export type MessageReport = ReturnType<typeof useMessageReport>;

/** A report names one message. A long press selects text, so the user picks it in a selection mode. */
export function useMessageReport(entries: MessageEntry[]) {
  const navigation = useAppNavigation();
  const [isSelecting, setIsSelecting] = useState(false);
  useBackHandler(isSelecting, () => setIsSelecting(false));

  const reportMessage = useCallback(
    (targetId: string) => {
      setIsSelecting(false);
      navigation.navigate('Report', { targetType: 'message', targetId });
    },
    [navigation],
  );

  return { isAvailable: entries.some(getReportableId), isSelecting, setIsSelecting, reportMessage };
}
