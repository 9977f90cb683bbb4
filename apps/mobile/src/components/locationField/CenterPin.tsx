import type { CategoryId } from '@dorobar/shared/api';
import { createThemedStyles, radii } from '@dorobar/shared/theme';
import { View } from 'react-native';
import { markerRadii } from '../../services/map';
import { CategoryPin } from '../CategoryPin';

/** A pin whose tip is at the center of its parent. */
export function CenterPin({ categoryId }: { categoryId?: CategoryId }) {
  const styles = useStyles();
  return (
    <View style={styles.upperHalf}>
      <CategoryPin categoryId={categoryId} radius={markerRadii.selectedPin} />
      <View style={styles.tip} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  upperHalf: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: '50%',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  tip: {
    width: 3,
    height: 14,
    borderBottomStartRadius: radii.pill,
    borderBottomEndRadius: radii.pill,
    backgroundColor: colors.text,
  },
}));
