import { Icon, Text, Touchable, type IconDefinition } from '@dorobar/shared/components';
import { createThemedStyles, radii, useTheme } from '@dorobar/shared/theme';
import { ActivityIndicator, useWindowDimensions } from 'react-native';

const MIN_TILE_WIDTH = 64;

interface ActionTileProps {
  label: string;
  icon: IconDefinition;
  onPress: () => void;
  isPrimary?: boolean;
  isBusy?: boolean;
  /** Dims the tile and is read by screen readers. onPress then explains how to enable the action. */
  disabledReason?: string;
}

export function ActionTile({
  label,
  icon,
  onPress,
  isPrimary,
  isBusy,
  disabledReason,
}: ActionTileProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const enabledColor = isPrimary ? 'onFill' : 'accentText';
  const color = disabledReason ? 'textMuted' : enabledColor;
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={disabledReason}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      style={[
        styles.tile,
        isPrimary && styles.primary,
        !!disabledReason && styles.disabled,
        { flexBasis: MIN_TILE_WIDTH * fontScale },
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon icon={icon} size={20} color={color} />
      )}
      <Text variant="secondary" weight="semibold" color={color} align="center" isLabel>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: 11,
    paddingBottom: 7,
    borderRadius: radii.control,
    backgroundColor: colors.accentTint,
  },
  primary: { backgroundColor: colors.accentFill },
  disabled: { backgroundColor: colors.surface },
}));
