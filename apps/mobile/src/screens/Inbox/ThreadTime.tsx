import { Text } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useNow } from '../../hooks/useNow';

/** "09:15" today, then "Yesterday", then "7 January". */
export function ThreadTime({ sentAt }: { sentAt: string }) {
  const { formatDate, formatDay, formatTime } = useFormatters();
  const dayCount = differenceInCalendarDays(useNow(), sentAt);
  const format = [formatTime, formatDay][dayCount] ?? formatDate;
  return (
    <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
      {format(sentAt)}
    </Text>
  );
}
