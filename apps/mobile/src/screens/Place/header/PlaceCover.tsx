import type { Place, PlaceDetail } from '@dorobar/shared/api';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PhotoImage } from '../../../components/PhotoImage';
import { StatusBarScrim } from '../../../components/StatusBarScrim';
import { CategoryCover } from './CategoryCover';
import { PhotoPager } from './PhotoPager';

const PHOTO_COVER_HEIGHT = 224;
const CATEGORY_COVER_HEIGHT = 156;

function hasPhotos(place: Place | PlaceDetail): place is PlaceDetail {
  return 'photos' in place && place.photos.length > 0;
}

/** The cover's height below the status bar. */
export function getCoverHeight(place: Place): number {
  return place.thumbnailUrl || hasPhotos(place) ? PHOTO_COVER_HEIGHT : CATEGORY_COVER_HEIGHT;
}

export function PlaceCover({ place }: { place: Place }) {
  const { top } = useSafeAreaInsets();
  const photo = hasPhotos(place) ? (
    <PhotoPager place={place} />
  ) : (
    !!place.thumbnailUrl && (
      <PhotoImage
        url={place.thumbnailUrl}
        isPrivate={place.status !== 'approved'}
        style={StyleSheet.absoluteFill}
      />
    )
  );
  return (
    <View style={{ height: top + getCoverHeight(place) }}>
      {photo || <CategoryCover categoryId={place.categoryId} />}
      {photo && <StatusBarScrim color="backdrop" opacity={0.45} />}
    </View>
  );
}
