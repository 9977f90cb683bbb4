import type { Place } from '@dorobar/shared/api';
import { PlaceThumbnail } from '@dorobar/shared/components';
import { radii } from '@dorobar/shared/theme';
import { StyleSheet, View } from 'react-native';
import { PhotoImage } from '../PhotoImage';

/** A PlaceThumbnail that also shows the owner the cover of a business that is not approved. */
export function BusinessThumbnail({ place, size }: { place: Place; size: number }) {
  return (
    <View aria-hidden>
      <PlaceThumbnail place={place} size={size} />
      {place.status !== 'approved' && place.thumbnailUrl && (
        <PhotoImage
          url={place.thumbnailUrl}
          isPrivate
          style={[StyleSheet.absoluteFill, styles.photo]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { borderRadius: radii.control },
});
