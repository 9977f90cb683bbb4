import type { PlaceDetail } from '@dorobar/shared/api';
import { Button, EmptyState, Text } from '@dorobar/shared/components';
import { createThemedStyles, SCREEN_MARGIN } from '@dorobar/shared/theme';
import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useAppNavigation } from '../../navigation/types';
import { PHOTO_POINTS } from '../../store/reviewRules';
import { PhotoThumbnail } from './PhotoThumbnail';
import { QueuedPhotoTile } from './QueuedPhotoTile';
import { useOpenReviewForm } from './useOpenReviewForm';
import { useQueuedPhotos } from './useQueuedPhotos';

const COLUMN_COUNT = 3;
const MAX_TILE_COUNT = 9;
const TILE_GAP = 6;

interface PlacePhotosProps {
  place: PlaceDetail;
}

/** The content of the Photos section of Place, below its heading. */
export function PlacePhotos({ place }: PlacePhotosProps) {
  const styles = useStyles();
  const { t } = useTranslation('reviews');
  const queuedPhotos = useQueuedPhotos(write => write.placeId === place.id);
  const gridWidth = useSafeAreaFrame().width - 2 * SCREEN_MARGIN;
  const tileSize = Math.floor((gridWidth + TILE_GAP) / COLUMN_COUNT) - TILE_GAP;
  const photos = place.photos.slice(0, MAX_TILE_COUNT);
  const total = place.photoCount;

  if (photos.length === 0 && queuedPhotos.length === 0) {
    return <NoPhotos place={place} />;
  }
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => {
        const position = index + 1;
        const remainingCount = position === photos.length ? total - position : 0;
        return (
          <PhotoThumbnail
            key={photo.id}
            photo={photo}
            label={t(remainingCount > 0 ? 'photos.showAll' : 'photos.label', { position, total })}
            width={tileSize}
            height={tileSize}
            isPrivate={place.status !== 'approved'}
          >
            {remainingCount > 0 && (
              <View style={styles.remaining}>
                <Text variant="section" color="onFill" isLabel>
                  {t('photos.remaining', { remainingCount })}
                </Text>
              </View>
            )}
          </PhotoThumbnail>
        );
      })}
      {queuedPhotos.map(item => (
        <QueuedPhotoTile key={item.id} item={item} width={tileSize} />
      ))}
    </View>
  );
}

function NoPhotos({ place }: PlacePhotosProps) {
  const { t } = useTranslation('reviews');
  const navigation = useAppNavigation();
  const openReviewForm = useOpenReviewForm(place.id);
  const openBusinessPhotos = () => navigation.navigate('BusinessPhotos', { placeId: place.id });
  const isOwner = place.viewer?.isOwner;
  return (
    <EmptyState
      icon={faCamera}
      title={t('photos.emptyTitle')}
      message={
        isOwner ? t('photos.ownerEmptyMessage') : t('photos.emptyMessage', { points: PHOTO_POINTS })
      }
    >
      <Button
        label={t('form.addPhotos')}
        variant="secondary"
        onPress={isOwner ? openBusinessPhotos : openReviewForm}
      />
    </EmptyState>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP, paddingHorizontal: SCREEN_MARGIN },
  remaining: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
}));
