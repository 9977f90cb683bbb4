import { Image, StyleSheet, View } from 'react-native';
import type { Place } from '../api';
import { applyOpacity, categoryAppearances, radii, useTheme } from '../theme';
import { Icon } from './Icon';

interface PlaceThumbnailProps {
  place: Pick<Place, 'categoryId' | 'thumbnailUrl' | 'status'>;
  size: number;
}

/** The cover photo over the category tile, which shows when there is none or it fails to load. */
export function PlaceThumbnail({ place, size }: PlaceThumbnailProps) {
  const { scheme } = useTheme();
  const { icon, color } = categoryAppearances[place.categoryId];
  const backgroundColor = applyOpacity(color, scheme === 'dark' ? 0.24 : 0.13);
  // The photos of a place that is not approved need a token, which Image does not send.
  const uri = place.status === 'approved' ? place.thumbnailUrl : undefined;
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <Icon icon={icon} size={Math.round(size * 0.38)} tint={color} />
      {uri && <Image key={uri} source={{ uri }} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
  },
});
