import type { Photo } from '@dorobar/shared/api';
import { Banner } from '@dorobar/shared/components';
import { applyOpacity, createThemedStyles, SCREEN_MARGIN } from '@dorobar/shared/theme';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { fitContainer } from 'react-native-zoom-toolkit';
import { PhotoImage } from '../../components/PhotoImage';
import { useIsOnline } from '../../hooks/useIsOnline';

/** A photo fitted to the screen, over its thumbnail, which shows until it loads. */
export function FullPhoto({ photo, isPrivate }: { photo: Photo; isPrivate: boolean }) {
  const styles = useStyles();
  const { t } = useTranslation('reviews');
  const isOnline = useIsOnline();
  const [hasFailed, setHasFailed] = useState(false);
  const size = fitContainer(photo.width / photo.height, useSafeAreaFrame());
  return (
    <View style={[styles.photo, size]}>
      <PhotoImage url={photo.thumbnailUrl} isPrivate={isPrivate} style={StyleSheet.absoluteFill} />
      <PhotoImage
        // Loads again when the connection returns.
        key={String(isOnline)}
        testID={`full-photo-${photo.id}`}
        url={photo.url}
        isPrivate={isPrivate}
        onLoad={() => setHasFailed(false)}
        onError={() => setHasFailed(true)}
        style={[StyleSheet.absoluteFill, styles.fullImage]}
      />
      {hasFailed && <Banner icon={faTriangleExclamation} message={t('photos.loadFailed')} />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  photo: { alignItems: 'center', justifyContent: 'center', padding: SCREEN_MARGIN },
  fullImage: { backgroundColor: applyOpacity(colors.backdrop, 0) },
}));
