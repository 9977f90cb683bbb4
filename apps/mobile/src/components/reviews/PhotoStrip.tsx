import type { Photo } from '@dorobar/shared/api';
import { SCREEN_MARGIN } from '@dorobar/shared/theme';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { LocalPhoto } from './LocalPhoto';
import { PhotoThumbnail } from './PhotoThumbnail';
import { QueuedPhotoTile } from './QueuedPhotoTile';
import { useQueuedPhotos } from './useQueuedPhotos';

const SCROLLING_TILE_SIZE = { width: 152, height: 116 };
const WRAPPED_TILE_SIZE = { width: 104, height: 104 };

export interface PhotoStripProps {
  /** Absent while the review is only in the queue. */
  reviewId?: string;
  photos?: Photo[];
  /** The files of a queued review. */
  fileNames?: string[];
  /** fullBleed scrolls across the screen margins; wrapped is for a row that is itself swiped. */
  layout?: 'inline' | 'fullBleed' | 'wrapped';
  isPrivate?: boolean;
}

/** The stored photos of a review, followed by those that are still on the device. */
export function PhotoStrip({
  reviewId,
  photos = [],
  fileNames = [],
  layout = 'inline',
  isPrivate,
}: PhotoStripProps) {
  const { t } = useTranslation('reviews');
  const queuedPhotos = useQueuedPhotos(write => !!reviewId && write.reviewId === reviewId);
  const size = layout === 'wrapped' ? WRAPPED_TILE_SIZE : SCROLLING_TILE_SIZE;
  const tiles = [
    ...photos.map((photo, index) => (
      <PhotoThumbnail
        key={photo.id}
        photo={photo}
        reviewId={reviewId}
        label={t('photos.label', { position: index + 1, total: photos.length })}
        isPrivate={isPrivate}
        {...size}
      />
    )),
    ...queuedPhotos.map(item => <QueuedPhotoTile key={item.id} item={item} {...size} />),
    ...fileNames.map(fileName => <LocalPhoto key={fileName} fileName={fileName} {...size} />),
  ];

  if (tiles.length === 0) {
    return null;
  }
  if (layout === 'wrapped') {
    return <View style={styles.wrapped}>{tiles}</View>;
  }
  return (
    <ScrollView
      // A recycled list row must not keep the scroll offset of another review.
      key={reviewId}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={layout === 'fullBleed' && styles.fullBleed}
      contentContainerStyle={[styles.content, layout === 'fullBleed' && styles.fullBleedContent]}
    >
      {tiles}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 6 },
  fullBleed: { marginHorizontal: -SCREEN_MARGIN },
  fullBleedContent: { paddingHorizontal: SCREEN_MARGIN },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
