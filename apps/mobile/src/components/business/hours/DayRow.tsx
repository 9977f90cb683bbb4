import { Icon, Text, Touchable } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { findDayError, toOpeningHours, type DayDraft } from '@dorobar/shared/hours';
import { CONTROL_HEIGHT } from '@dorobar/shared/theme';
import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faChevronUp } from '@fortawesome/free-solid-svg-icons/faChevronUp';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FieldErrorText } from '../../FieldErrorText';

interface DayRowProps {
  day: DayDraft;
  weekday: number;
  isExpanded: boolean;
  showsError: boolean;
  onPress: () => void;
}

export function DayRow({ day, weekday, isExpanded, showsError, onPress }: DayRowProps) {
  const { t } = useTranslation('business');
  const { formatDayHours, formatWeekday } = useFormatters();
  const dayError = findDayError(day);
  const summaryLines = dayError
    ? [t(dayError === 'unset' ? 'hours.unset' : 'hours.unfinished')]
    : formatDayHours(toOpeningHours(day, weekday), weekday);

  return (
    <Touchable aria-expanded={isExpanded} onPress={onPress} style={styles.row}>
      <View style={styles.line}>
        <Text weight="semibold" isLabel>
          {formatWeekday(weekday)}
        </Text>
        <Text
          variant="bodySmall"
          color={dayError || day.mode === 'closed' ? 'textMuted' : 'text'}
          align="end"
          isLabel
          style={styles.summary}
        >
          {summaryLines.join('\n')}
        </Text>
        <Icon icon={isExpanded ? faChevronUp : faChevronDown} size={12} color="textMuted" />
      </View>
      {showsError && dayError && <FieldErrorText message={t(`hours.errors.${dayError}`)} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: CONTROL_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  summary: { flex: 1 },
});
