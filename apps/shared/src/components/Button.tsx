import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, radii, useTheme, type ColorName } from '../theme';
import { Icon, type IconDefinition } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'destructive' | 'secondaryDestructive';

const variants: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: 'onFill', background: 'accentFill' },
  secondary: { foreground: 'accentText', background: 'accentTint' },
  plain: { foreground: 'accentText' },
  destructive: { foreground: 'onFill', background: 'dangerFill' },
  secondaryDestructive: { foreground: 'danger', background: 'elevatedSurface' },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconDefinition;
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isBusy,
  isDisabled,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { foreground, background } = variants[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        background && { backgroundColor: colors[background] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && <Icon icon={icon} size={isCompact ? 14 : 16} color={foreground} />}
      <Text
        variant={isCompact ? 'bodySmall' : 'rowTitle'}
        weight="semibold"
        color={foreground}
        align="center"
        isLabel
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: radii.control,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 12 },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
});
