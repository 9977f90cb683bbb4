import { Icon, Text } from '@dorobar/shared/components';
import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { StyleSheet, View } from 'react-native';

export interface SelectOption<Value extends string> {
  value: Value;
  label: string;
}

interface SelectProps<Value extends string> {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  options: SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Select<Value extends string>({
  label,
  isLabelHidden,
  options,
  value,
  onChange,
}: SelectProps<Value>) {
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text aria-hidden variant="bodySmall" weight="semibold">
          {label}
        </Text>
      )}
      <select
        aria-label={label}
        value={value}
        onChange={event => onChange(event.target.value as Value)}
      >
        {options.map(option => (
          <option key={option.value} value={option.value}>
            {option.label}
          </option>
        ))}
      </select>
      <View style={styles.chevron}>
        <Icon icon={faChevronDown} size={12} color="textMuted" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  chevron: { position: 'absolute', end: 14, bottom: 18, pointerEvents: 'none' },
});
