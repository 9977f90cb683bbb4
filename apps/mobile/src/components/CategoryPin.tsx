import type { CategoryId } from '@dorobar/shared/api';
import { Icon } from '@dorobar/shared/components';
import { categoryAppearances, createThemedStyles, radii, useTheme } from '@dorobar/shared/theme';
import { faStore } from '@fortawesome/free-solid-svg-icons/faStore';
import { View } from 'react-native';
import { MARKER_BORDER_WIDTH } from '../services/map';

interface CategoryPinProps {
  categoryId: CategoryId | undefined;
  radius: number;
}

export function CategoryPin({ categoryId, radius }: CategoryPinProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { icon, color } = categoryId
    ? categoryAppearances[categoryId]
    : { icon: faStore, color: colors.accentFill };
  const size = 2 * (radius + MARKER_BORDER_WIDTH);
  return (
    <View style={[styles.pin, { width: size, height: size, backgroundColor: color }]}>
      <Icon icon={icon} size={radius} color="onFill" />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: MARKER_BORDER_WIDTH,
    borderColor: colors.onFill,
    boxShadow: `0 2px 6px -1px ${colors.scrim}`,
  },
}));
