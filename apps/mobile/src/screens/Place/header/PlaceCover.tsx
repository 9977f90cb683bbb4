import type { Place, PlaceDetail } from '@dorobar/shared/api';
import { useTheme } from '@dorobar/shared/theme';
import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { PhotoImage } from '../../../components/PhotoImage';
import { HEADER_HEIGHT } from '../../../components/ScreenHeader';
import { CategoryCover } from './CategoryCover';
import { PhotoPager } from './PhotoPager';

const PHOTO_COVER_HEIGHT = 224;
export const CATEGORY_COVER_HEIGHT = 156;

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
      {photo && <StatusBarScrim height={top + HEADER_HEIGHT} />}
    </View>
  );
}

/** Keeps the light status bar readable on a bright photo. */
function StatusBarScrim({ height }: { height: number }) {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.scrim}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.backdrop} stopOpacity={0.5} />
            <Stop offset="1" stopColor={colors.backdrop} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, start: 0, end: 0, pointerEvents: 'none' },
});
