import { IconButton, Text, Touchable } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { WEEKDAYS } from '@dorobar/shared/hours';
import { useLanguage } from '@dorobar/shared/i18n';
import { createThemedStyles, MIN_TOUCH_SIZE, radii } from '@dorobar/shared/theme';
import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getCalendarMonth } from './calendarMonth';

/** Seven columns leave no room for larger text. */
const MAX_FONT_SCALE = 1.4;

interface DatePickerProps {
  value: string | undefined;
  minDate: string;
  maxDate: string;
  onChange: (date: string) => void;
}

/** A month grid whose weeks start on Saturday. It turns to the month of value when that changes. */
export function DatePicker({ value, minDate, maxDate, onChange }: DatePickerProps) {
  const styles = useStyles();
  const { t } = useTranslation('manage');
  const { formatDay, formatNumber, formatWeekday } = useFormatters();
  const [page, setPage] = useState({ value, visibleDate: value ?? minDate });
  if (page.value !== value) {
    setPage({ value, visibleDate: value ?? minDate });
  }
  const month = getCalendarMonth(page.visibleDate, useLanguage());

  return (
    <View>
      <View style={styles.header}>
        <Text role="heading" aria-live="polite" variant="rowTitle" isLabel style={styles.title}>
          {month.title}
        </Text>
        <IconButton
          icon={faChevronLeft}
          label={t('closure.previousMonth')}
          isDisabled={month.previousDate < minDate}
          onPress={() => setPage({ value, visibleDate: month.previousDate })}
        />
        <IconButton
          icon={faChevronRight}
          label={t('closure.nextMonth')}
          isDisabled={month.nextDate > maxDate}
          onPress={() => setPage({ value, visibleDate: month.nextDate })}
        />
      </View>
      <View style={styles.grid}>
        {WEEKDAYS.map(weekday => (
          <Text
            key={weekday}
            aria-hidden
            variant="caption"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.cell}
          >
            {formatWeekday(weekday).charAt(0)}
          </Text>
        ))}
        {WEEKDAYS.slice(0, month.firstWeekday).map(weekday => (
          <View key={weekday} style={styles.cell} />
        ))}
        {month.dates.map((date, index) => {
          const isDisabled = date < minDate || date > maxDate;
          const isSelected = date === value;
          return (
            <Touchable
              key={date}
              role="radio"
              aria-label={formatDay(date)}
              aria-checked={isSelected}
              disabled={isDisabled}
              onPress={() => onChange(date)}
              style={styles.cell}
            >
              <View
                style={[styles.day, isSelected && styles.selected, isDisabled && styles.disabled]}
              >
                <Text
                  weight={isSelected ? 'bold' : 'regular'}
                  color={isSelected ? 'onFill' : 'text'}
                  maxFontSizeMultiplier={MAX_FONT_SCALE}
                  isLabel
                >
                  {formatNumber(index + 1)}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: { flexDirection: 'row', alignItems: 'center', marginBottom: 4 },
  title: { flex: 1 },
  // The negative margin keeps each cell at least MIN_TOUCH_SIZE wide on a 320-point screen.
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 2, marginHorizontal: -11 },
  cell: { width: '14.28%', alignItems: 'center' },
  day: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  selected: { backgroundColor: colors.accentFill },
  disabled: { opacity: 0.3 },
}));
