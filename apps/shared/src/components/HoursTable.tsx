import { StyleSheet, View } from 'react-native';
import type { OpeningHours } from '../api';
import { useFormatters } from '../format';
import { WEEKDAYS } from '../hours';
import { Text, type TextProps } from './Text';

interface HoursTableProps {
  hours: OpeningHours[];
  highlightedWeekday?: number;
}

export function HoursTable({ hours, highlightedWeekday }: HoursTableProps) {
  const { formatWeekday, formatDayHours } = useFormatters();
  return (
    <View style={styles.table}>
      {WEEKDAYS.map(weekday => {
        const textProps: TextProps =
          weekday === highlightedWeekday
            ? { variant: 'bodySmall', weight: 'semibold' }
            : { variant: 'bodySmall', color: 'textMuted' };
        return (
          <View key={weekday} accessible style={styles.row}>
            <Text {...textProps}>{formatWeekday(weekday)}</Text>
            <View style={styles.intervals}>
              {formatDayHours(hours, weekday).map((interval, index) => (
                <Text key={index} {...textProps}>
                  {interval}
                </Text>
              ))}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: 2 },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  intervals: { flexGrow: 1, alignItems: 'flex-end' },
});
