import type { Review } from '@dorobar/shared/api';
import { Icon, Text, Touchable } from '@dorobar/shared/components';
import { createThemedStyles, radii } from '@dorobar/shared/theme';
import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PhotoImage } from '../../components/PhotoImage';
import { LocalPhoto } from '../../components/reviews/LocalPhoto';
import { QueuedPhotoTile } from '../../components/reviews/QueuedPhotoTile';
import { RemovePhotoButton } from '../../components/reviews/RemovePhotoButton';
import { useDeletionPrompts } from '../../components/reviews/useDeletionPrompts';
import { useQueuedPhotos } from '../../components/reviews/useQueuedPhotos';
import { usePhotoSelection } from '../../hooks/usePhotoSelection';
import { useAppDispatch } from '../../store/hooks';
import { MAX_REVIEW_PHOTOS } from '../../store/reviewRules';
import { removeLocalPhoto } from '../../store/reviewThunks';
import { draftPhotosAdded, type ReviewDraftKey } from '../../store/slices/reviewDrafts';

const TILE_SIZE = 90;

interface PhotoFieldProps {
  draftKey: ReviewDraftKey;
  storedReview?: Review;
  /** The photos that submitting will upload. */
  fileNames: string[];
}

export function PhotoField({ draftKey, storedReview, fileNames }: PhotoFieldProps) {
  const styles = useStyles();
  const { t } = useTranslation('reviews');
  const dispatch = useAppDispatch();
  const selectPhotos = usePhotoSelection();
  const { confirmPhotoDeletion } = useDeletionPrompts();
  const storedPhotos = storedReview?.photos ?? [];
  const queuedPhotos = useQueuedPhotos(write => write.placeId === draftKey.placeId);
  const photoCount = storedPhotos.length + queuedPhotos.length + fileNames.length;

  function addPhotos() {
    selectPhotos(MAX_REVIEW_PHOTOS - photoCount, selectedFileNames =>
      dispatch(draftPhotosAdded({ ...draftKey, fileNames: selectedFileNames })),
    );
  }

  return (
    <View style={styles.field}>
      <View style={styles.header}>
        <Text role="heading" weight="semibold">
          {t('form.photos')}
        </Text>
        <Text variant="secondary" color="textMuted">
          {t('photos.position', { position: photoCount, total: MAX_REVIEW_PHOTOS })}
        </Text>
      </View>
      <View style={styles.tiles}>
        {storedPhotos.map(photo => (
          <View key={photo.id}>
            <PhotoImage url={photo.thumbnailUrl} style={styles.tile} />
            <RemovePhotoButton
              label={t('photos.delete')}
              onPress={() => confirmPhotoDeletion(photo.id)}
            />
          </View>
        ))}
        {queuedPhotos.map(item => (
          <QueuedPhotoTile key={item.id} item={item} width={TILE_SIZE} />
        ))}
        {fileNames.map(fileName => (
          <View key={fileName}>
            <LocalPhoto fileName={fileName} width={TILE_SIZE} height={TILE_SIZE} />
            <RemovePhotoButton
              label={t('photos.remove')}
              onPress={() => dispatch(removeLocalPhoto(draftKey, fileName))}
            />
          </View>
        ))}
        {photoCount < MAX_REVIEW_PHOTOS && (
          <Touchable
            aria-label={t('form.addPhotos')}
            onPress={addPhotos}
            style={[styles.tile, styles.add]}
          >
            <Icon icon={faCamera} size={20} color="accentText" />
            <Text variant="caption" weight="semibold" color="accentText" isLabel>
              {t('form.add')}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: { gap: 8 },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: radii.control },
  add: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    backgroundColor: colors.accentTint,
  },
}));
