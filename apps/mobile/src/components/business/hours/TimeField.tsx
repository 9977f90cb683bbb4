import { Icon, Text, TextInput, Touchable } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { parseTimeInput } from '@dorobar/shared/hours';
import { CONTROL_HEIGHT, createThemedStyles, MIN_TOUCH_SIZE, radii } from '@dorobar/shared/theme';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { TimePickerSheet } from './TimePickerSheet';

/** The width that fits "00:00" at the default text size. */
const TIME_TEXT_WIDTH = 56;

interface TimeFieldProps {
  label: string;
  note?: string;
  value: string;
  onChange: (value: string) => void;
}

/** A time that is typed or picked. Outside editing it shows how the text was read. */
export function TimeField({ label, note, value, onChange }: TimeFieldProps) {
  const styles = useStyles();
  const { t } = useTranslation('business');
  const { formatDigits } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  const [isTyping, setIsTyping] = useState(false);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const time = parseTimeInput(value);

  return (
    <View style={[styles.field, { minWidth: TIME_TEXT_WIDTH * fontScale + MIN_TOUCH_SIZE }]}>
      <Text variant="secondary" color="textMuted">
        {label}{' '}
        {note && (
          <Text variant="secondary" weight="semibold" color="points">
            {note}
          </Text>
        )}
      </Text>
      <View
        style={[styles.frame, value !== '' && !time && styles.invalid, isFocused && styles.focused]}
      >
        <TextInput
          aria-label={label}
          value={time && !isTyping ? formatDigits(time) : value}
          placeholder="--:--"
          keyboardType="number-pad"
          maxLength={5}
          selectTextOnFocus
          onChangeText={text => {
            setIsTyping(true);
            onChange(text);
          }}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            setIsTyping(false);
          }}
          style={styles.input}
        />
        <Touchable
          aria-label={t('hours.pickTime', { label })}
          onPress={() => setIsPickerOpen(true)}
          style={styles.pickerButton}
        >
          <Icon icon={faClock} color="accent" />
        </Touchable>
      </View>
      {isPickerOpen && (
        <TimePickerSheet
          title={label}
          selectedTime={time}
          onSelect={onChange}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: { flex: 1, gap: 2 },
  frame: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    paddingStart: 12,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.elevatedSurface,
    backgroundColor: colors.elevatedSurface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: { flex: 1, paddingTop: 2 },
  pickerButton: { width: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
}));
