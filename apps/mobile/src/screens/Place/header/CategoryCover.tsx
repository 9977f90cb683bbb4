import type { CategoryId } from '@dorobar/shared/api';
import { Icon } from '@dorobar/shared/components';
import {
  applyOpacity,
  categoryAppearances,
  createThemedStyles,
  radii,
} from '@dorobar/shared/theme';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const RING_DIAMETERS = [132, 210, 310, 430];

/** The cover of a place without a photo: its category's icon within concentric rings. */
export function CategoryCover({ categoryId }: { categoryId: CategoryId }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { icon, color } = categoryAppearances[categoryId];
  return (
    <View aria-hidden style={[styles.cover, { paddingTop: top, backgroundColor: color }]}>
      <View style={styles.emblem}>
        {RING_DIAMETERS.map(diameter => (
          <View key={diameter} style={[styles.ring, { width: diameter, height: diameter }]} />
        ))}
        <Icon icon={icon} size={36} tint={color} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  cover: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    paddingBottom: radii.card,
  },
  emblem: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.onFill,
  },
  ring: {
    position: 'absolute',
    borderRadius: radii.pill,
    backgroundColor: applyOpacity(colors.onFill, 0.07),
  },
}));
