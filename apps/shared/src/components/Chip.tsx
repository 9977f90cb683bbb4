import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, SCREEN_MARGIN } from '../theme';
import { Icon, type IconDefinition } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** radio for one choice of several, checkbox for a toggle, button for an action. */
  role?: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  icon?: IconDefinition;
  iconTint?: string;
  /** Gives the chip a background and a shadow, for use over the map. */
  isFloating?: boolean;
}

export function Chip({
  label,
  onPress,
  role = 'radio',
  isSelected = false,
  icon,
  iconTint,
  isFloating,
}: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isFloating && styles.floating, isSelected && styles.selected]}>
        {icon && (
          <Icon
            icon={icon}
            size={13}
            color={isSelected ? 'onFill' : 'textMuted'}
            tint={isSelected ? undefined : iconTint}
          />
        )}
        <Text
          variant="secondary"
          weight="semibold"
          color={isSelected ? 'onFill' : 'text'}
          isLabel
          numberOfLines={1}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** A horizontally scrolling row of chips that spans the screen. */
export function ChipStrip({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  floating: {
    backgroundColor: colors.elevated,
    borderColor: colors.elevated,
    boxShadow: `0 1px 4px ${colors.shadow}`,
  },
  selected: { backgroundColor: colors.accentFill, borderColor: colors.accentFill },
  strip: { flexGrow: 0, flexShrink: 0 },
  stripContent: { flexGrow: 1, gap: 8, paddingHorizontal: SCREEN_MARGIN },
}));
