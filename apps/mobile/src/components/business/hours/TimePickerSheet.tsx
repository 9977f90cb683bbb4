import { Text, Touchable } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { formatTimeOfDay, MINUTES_PER_DAY } from '@dorobar/shared/hours';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, SCREEN_MARGIN } from '@dorobar/shared/theme';
import { View } from 'react-native';
import { Sheet } from '../../Sheet';

const STEP_MINUTES = 30;
/** The list starts in the morning, so that closing times after midnight come last. */
const FIRST_MINUTE_OF_DAY = 6 * 60;

const times = Array.from({ length: MINUTES_PER_DAY / STEP_MINUTES }, (_, index) =>
  formatTimeOfDay((FIRST_MINUTE_OF_DAY + index * STEP_MINUTES) % MINUTES_PER_DAY),
);

interface TimePickerSheetProps {
  title: string;
  selectedTime: string | undefined;
  onSelect: (time: string) => void;
  onDismiss: () => void;
}

export function TimePickerSheet({
  title,
  selectedTime,
  onSelect,
  onDismiss,
}: TimePickerSheetProps) {
  const styles = useStyles();
  const { formatDigits } = useFormatters();

  return (
    <Sheet label={title} onDismiss={onDismiss}>
      {closeSheet => (
        <>
          <Text role="heading" variant="section" align="center">
            {title}
          </Text>
          <View role="radiogroup" style={styles.grid}>
            {times.map(time => (
              <Touchable
                key={time}
                role="radio"
                aria-checked={time === selectedTime}
                onPress={() => {
                  onSelect(time);
                  closeSheet();
                }}
                style={[styles.cell, time === selectedTime && styles.selected]}
              >
                <Text
                  variant="bodySmall"
                  weight={time.endsWith(':00') ? 'semibold' : 'regular'}
                  color={time === selectedTime ? 'onFill' : 'text'}
                  isLabel
                >
                  {formatDigits(time)}
                </Text>
              </Touchable>
            ))}
          </View>
        </>
      )}
    </Sheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 4,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 12,
  },
  cell: {
    flexGrow: 1,
    minWidth: '15%',
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.elevatedSurface,
  },
  selected: { backgroundColor: colors.accentFill },
}));
