import { View } from 'react-native';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, type ColorName } from '../theme';
import { Icon, type IconDefinition } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconDefinition;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  /** floating is for a button over a photo or the map. */
  variant?: 'plain' | 'surface' | 'floating' | 'primary';
  color?: ColorName;
  isDisabled?: boolean;
}

const defaultColors = {
  plain: 'accent',
  surface: 'text',
  floating: 'text',
  primary: 'onFill',
} as const;

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  isDisabled,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <View style={[styles.circle, variant !== 'plain' && styles[variant]]}>
        <Icon
          icon={icon}
          size={variant === 'plain' ? 20 : 17}
          color={color ?? defaultColors[variant]}
        />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: 2, borderRadius: radii.pill },
  circle: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  surface: { backgroundColor: colors.surface },
  floating: { backgroundColor: colors.translucent, boxShadow: `0 2px 8px ${colors.shadow}` },
  primary: { backgroundColor: colors.accentFill },
  disabled: { opacity: 0.4 },
}));
