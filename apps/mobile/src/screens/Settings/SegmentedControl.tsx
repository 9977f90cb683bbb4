import { Icon, Text, Touchable, type IconDefinition } from '@dorobar/shared/components';
import { createThemedStyles, MIN_TOUCH_SIZE, radii } from '@dorobar/shared/theme';
import { View } from 'react-native';

const GROUP_PADDING = 6;

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: { value: Value; label: string; icon?: IconDefinition }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const isSelected = option.value === selectedValue;
        const color = isSelected ? 'accentText' : 'textMuted';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onSelect(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            {option.icon && <Icon icon={option.icon} size={14} color={color} />}
            <Text variant="bodySmall" weight="semibold" color={color} align="center" isLabel>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', padding: GROUP_PADDING },
  segment: {
    flexGrow: 1,
    minWidth: '33%',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 4,
    borderRadius: radii.card - GROUP_PADDING,
  },
  selected: { backgroundColor: colors.accentTint },
}));
