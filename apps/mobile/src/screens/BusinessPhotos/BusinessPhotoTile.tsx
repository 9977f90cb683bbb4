import type { Photo } from '@dorobar/shared/api';
import { Badge, Touchable } from '@dorobar/shared/components';
import { radii } from '@dorobar/shared/theme';
import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PhotoImage } from '../../components/PhotoImage';

interface BusinessPhotoTileProps {
  photo: Photo;
  /** The server lists the cover at index 0. */
  index: number;
  width: number;
  height: number;
  isPrivate: boolean;
  onPress: (photo: Photo, isCover: boolean) => void;
}

export function BusinessPhotoTile({
  photo,
  index,
  width,
  height,
  isPrivate,
  onPress,
}: BusinessPhotoTileProps) {
  const { t } = useTranslation('manage');
  const isCover = index === 0;

  return (
    <Touchable
      aria-label={isCover ? t('photos.cover') : t('photos.photoLabel', { position: index + 1 })}
      onPress={() => onPress(photo, isCover)}
    >
      <PhotoImage
        url={photo.thumbnailUrl}
        isPrivate={isPrivate}
        style={[styles.photo, { width, height }]}
      />
      <View style={styles.badges}>
        {isCover && <Badge label={t('photos.cover')} tone="accent" icon={faStar} />}
        {photo.reviewId && <Badge label={t('photos.fromReview')} tone="neutral" />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  photo: { borderRadius: radii.control },
  badges: {
    position: 'absolute',
    start: 6,
    end: 6,
    bottom: 6,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 4,
  },
});
