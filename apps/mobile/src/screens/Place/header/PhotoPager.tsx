import type { PlaceDetail } from '@dorobar/shared/api';
import { Icon, Text, Touchable } from '@dorobar/shared/components';
import { applyOpacity, createThemedStyles, radii, SCREEN_MARGIN } from '@dorobar/shared/theme';
import { faImages } from '@fortawesome/free-solid-svg-icons/faImages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { I18nManager, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { PhotoImage } from '../../../components/PhotoImage';
import { useAppNavigation } from '../../../navigation/types';

export function PhotoPager({ place }: { place: PlaceDetail }) {
  const styles = useStyles();
  const { t } = useTranslation('place');
  const navigation = useAppNavigation();
  const { width } = useSafeAreaFrame();
  const [pageIndex, setPageIndex] = useState(0);
  const { photos, photoCount: total } = place;
  const lastIndex = photos.length - 1;

  function updatePageIndex(offsetX: number) {
    // A native right-to-left scroll view measures offsetX from its last page.
    const pageOffset = Math.round(Math.abs(offsetX) / width);
    setPageIndex(I18nManager.getConstants().isRTL ? lastIndex - pageOffset : pageOffset);
  }

  return (
    <>
      <ScrollView
        testID="place-photo-pager"
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={event => updatePageIndex(event.nativeEvent.contentOffset.x)}
      >
        {photos.map((photo, index) => (
          <Touchable
            key={photo.id}
            aria-label={t('photoLabel', { number: index + 1, total })}
            onPress={() =>
              navigation.navigate('PhotoViewer', { placeId: place.id, photoId: photo.id })
            }
            style={[styles.page, { width }]}
          >
            {index <= pageIndex + 1 &&
              [photo.thumbnailUrl, photo.url].map(url => (
                <PhotoImage
                  key={url}
                  url={url}
                  isPrivate={place.status !== 'approved'}
                  style={[StyleSheet.absoluteFill, styles.photo]}
                />
              ))}
          </Touchable>
        ))}
      </ScrollView>
      <View aria-hidden style={styles.counter}>
        <Icon icon={faImages} size={13} color="onFill" />
        <Text variant="caption" color="onFill" isLabel>
          {t('photoCounter', { number: Math.min(pageIndex, lastIndex) + 1, total })}
        </Text>
      </View>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  page: { height: '100%', backgroundColor: colors.skeleton },
  // The thumbnail shows through while the full image loads.
  photo: { backgroundColor: applyOpacity(colors.skeleton, 0) },
  counter: {
    position: 'absolute',
    end: SCREEN_MARGIN,
    bottom: radii.card + 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
}));
