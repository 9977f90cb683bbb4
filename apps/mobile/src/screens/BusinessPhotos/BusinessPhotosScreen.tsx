import type { PlaceDetail } from '@dorobar/shared/api';
import { Button, EmptyState, Skeleton, SkeletonBlock, Text } from '@dorobar/shared/components';
import { radii, SCREEN_MARGIN } from '@dorobar/shared/theme';
import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faImages } from '@fortawesome/free-solid-svg-icons/faImages';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { OwnerGate } from '../../components/business/PlaceGate';
import { OfflineBanner } from '../../components/OfflineBanner';
import { PagedList } from '../../components/PagedList';
import { QueuedPhotoTile } from '../../components/reviews/QueuedPhotoTile';
import { useQueuedPhotos } from '../../components/reviews/useQueuedPhotos';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { StackScreenProps } from '../../navigation/types';
import { useListPlacePhotosInfiniteQuery } from '../../store/endpoints/photos';
import { BusinessPhotoTile } from './BusinessPhotoTile';
import { usePhotoActions } from './usePhotoActions';

const COLUMN_COUNT = 2;
const TILE_GAP = 8;
const TILE_ASPECT_RATIO = 4 / 3;

function useTileSize() {
  const gridWidth = useWindowDimensions().width - 2 * SCREEN_MARGIN;
  const width = Math.floor((gridWidth + TILE_GAP) / COLUMN_COUNT - TILE_GAP);
  return { width, height: Math.round(width / TILE_ASPECT_RATIO) };
}

export function BusinessPhotosScreen({ route }: StackScreenProps<'BusinessPhotos'>) {
  const { t } = useTranslation('manage');

  return (
    <OwnerGate
      placeId={route.params.placeId}
      title={t('photos.title')}
      skeleton={
        <View style={styles.list}>
          <GridSkeleton />
        </View>
      }
    >
      {place => <PhotoGrid place={place} />}
    </OwnerGate>
  );
}

function PhotoGrid({ place }: { place: PlaceDetail }) {
  const { t } = useTranslation('manage');
  const tileSize = useTileSize();
  const query = useListPlacePhotosInfiniteQuery(place.id);
  const queuedPhotos = useQueuedPhotos(write => write.placeId === place.id && !write.reviewId);
  const { addPhotos, showPhotoActions } = usePhotoActions(place);

  return (
    <Screen>
      <ScreenHeader title={t('photos.title')} />
      <OfflineBanner kind="queued" />
      <PagedList
        query={query}
        numColumns={COLUMN_COUNT}
        keyExtractor={photo => photo.id}
        renderItem={({ item, index }) => (
          <View style={styles.cell}>
            <BusinessPhotoTile
              {...tileSize}
              photo={item}
              index={index}
              isPrivate={place.status !== 'approved'}
              onPress={showPhotoActions}
            />
          </View>
        )}
        ItemSeparatorComponent={null}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <>
            <View style={styles.header}>
              <Button
                label={t('photos.add')}
                icon={faCamera}
                variant="secondary"
                onPress={addPhotos}
              />
              {place.photoCount > 0 && (
                <Text variant="secondary" color="textMuted">
                  {t('photos.hint')}
                </Text>
              )}
            </View>
            <View style={styles.grid}>
              {queuedPhotos.map(item => (
                <View key={item.id} style={styles.cell}>
                  <QueuedPhotoTile item={item} {...tileSize} />
                </View>
              ))}
            </View>
          </>
        }
        skeleton={<GridSkeleton />}
        emptyState={
          <>
            {queuedPhotos.length === 0 && (
              <EmptyState
                icon={faImages}
                title={t('photos.emptyTitle')}
                message={t('photos.emptyMessage')}
              />
            )}
          </>
        }
      />
    </Screen>
  );
}

function GridSkeleton() {
  const tileSize = useTileSize();

  return (
    <Skeleton style={styles.grid}>
      {Array.from({ length: 3 * COLUMN_COUNT }, (_, index) => (
        <View key={index} style={styles.cell}>
          <SkeletonBlock {...tileSize} radius={radii.control} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_MARGIN - TILE_GAP / 2 },
  header: { gap: 12, paddingHorizontal: TILE_GAP / 2, paddingVertical: 8 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { padding: TILE_GAP / 2 },
});
