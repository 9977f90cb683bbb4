import {
  Button,
  EmptyState,
  ErrorState,
  Skeleton,
  SkeletonBlock,
} from '@dorobar/shared/components';
import { createThemedStyles, ThemeProvider } from '@dorobar/shared/theme';
import { faImage } from '@fortawesome/free-solid-svg-icons/faImage';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import { RetryBanner } from '../../components/RetryBanner';
import type { StackScreenProps } from '../../navigation/types';
import { PhotoGallery } from './PhotoGallery';
import { useViewerPhotos } from './useViewerPhotos';
import { ViewerFooter, ViewerHeader } from './ViewerControls';

export function PhotoViewerScreen({
  navigation,
  route: { params },
}: StackScreenProps<'PhotoViewer'>) {
  const styles = useStyles();
  const { t } = useTranslation(['reviews', 'common']);
  const isFocused = useIsFocused();
  const [photoId, setPhotoId] = useState(params.photoId);
  const { photos, index, totalCount, isPrivate, isLoading, error, refetch } = useViewerPhotos(
    params.placeId,
    params.reviewId,
    photoId,
  );
  const photo = photos[index];
  const showPhoto = (nextIndex: number) => setPhotoId(photos[nextIndex]?.id ?? photoId);

  // The pull gesture reports its release on several frames.
  const closeViewer = useCallback(() => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }, [navigation]);

  function renderPlaceholder() {
    if (isLoading) {
      return (
        <Skeleton>
          <SkeletonBlock height={280} radius={0} />
        </Skeleton>
      );
    }
    return error ? (
      <ErrorState error={error} onRetry={refetch} />
    ) : (
      <EmptyState icon={faImage} title={t('photos.missing')}>
        <Button label={t('common:actions.back')} onPress={closeViewer} />
      </EmptyState>
    );
  }

  return (
    <ThemeProvider preference="dark">
      {isFocused && <StatusBar barStyle="light-content" />}
      <View onAccessibilityEscape={closeViewer} style={styles.screen}>
        {photo ? (
          <PhotoGallery
            photos={photos}
            index={index}
            isPrivate={isPrivate}
            onIndexChange={showPhoto}
            onClose={closeViewer}
          />
        ) : (
          renderPlaceholder()
        )}
        <ViewerHeader photo={photo} onClose={closeViewer} />
        {photo && (
          <ViewerFooter
            photo={photo}
            index={index}
            loadedCount={photos.length}
            totalCount={totalCount}
            onIndexChange={showPhoto}
          >
            {error && photos.length < totalCount && <RetryBanner error={error} onRetry={refetch} />}
          </ViewerFooter>
        )}
      </View>
    </ThemeProvider>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.backdrop },
}));
