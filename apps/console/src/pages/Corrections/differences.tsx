import type { OpeningHours } from '@dorobar/shared/api';
import { Text } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { WEEKDAYS } from '@dorobar/shared/hours';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

interface TextDifferenceProps {
  text: string;
  otherText: string;
}

/** Marks the characters of text that differ from otherText at the same index. */
export function CharacterDifference({ text, otherText }: TextDifferenceProps) {
  return (
    <Text variant="section">
      {text
        .split('')
        .map((character, index) =>
          character === otherText[index] ? character : <mark key={index}>{character}</mark>,
        )}
    </Text>
  );
}

/** Marks the words of text that otherText lacks. */
export function WordDifference({ text, otherText }: TextDifferenceProps) {
  const otherWords = otherText.split(/\s+/);
  return (
    <Text variant="section">
      {text
        .split(/(\s+)/)
        .map((token, index) =>
          !token.trim() || otherWords.includes(token) ? token : <mark key={index}>{token}</mark>,
        )}
    </Text>
  );
}

interface HoursDifferenceProps {
  hours: OpeningHours[];
  otherHours: OpeningHours[];
}

/** Marks the weekdays of hours that differ from otherHours. */
export function HoursDifference({ hours, otherHours }: HoursDifferenceProps) {
  const { t } = useTranslation();
  const { formatWeekday, formatDayHours } = useFormatters();
  if (hours.length === 0) {
    return <Text color="textMuted">{t('hours.unknown')}</Text>;
  }
  return WEEKDAYS.map(weekday => {
    const text = formatDayHours(hours, weekday).join('\n');
    const isEqual =
      otherHours.length > 0 && text === formatDayHours(otherHours, weekday).join('\n');
    return (
      <View key={weekday} style={styles.day}>
        <Text variant="bodySmall" color="textMuted">
          {formatWeekday(weekday)}
        </Text>
        <Text variant="bodySmall" align="end" weight={isEqual ? 'regular' : 'semibold'}>
          {isEqual ? text : <mark>{text}</mark>}
        </Text>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  day: { flexDirection: 'row', justifyContent: 'space-between', gap: 8 },
});
