import type { Photo } from '@dorobar/shared/api';
import { useIsRightToLeft } from '@dorobar/shared/i18n';
import { useCallback, useEffect, useRef } from 'react';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { scheduleOnRN } from 'react-native-worklets';
import { FullPhoto } from './FullPhoto';

const CLOSE_PULL_DISTANCE = 100;
const PHOTO_GAP = 16;
const MAX_SCALE = 4;

interface PhotoGalleryProps {
  photos: Photo[];
  index: number;
  isPrivate: boolean;
  onIndexChange: (index: number) => void;
  onClose: () => void;
}

/** Swipes between photos, zooms them, and closes on a downward pull. */
export function PhotoGallery({
  photos,
  index,
  isPrivate,
  onIndexChange,
  onClose,
}: PhotoGalleryProps) {
  const galleryRef = useRef<GalleryRefType>(null);
  const galleryIndex = useRef(index);

  // index also changes through the buttons, and when a new photo is listed before the current one.
  useEffect(() => {
    if (galleryIndex.current !== index) {
      galleryIndex.current = index;
      galleryRef.current?.setIndex(index);
    }
  }, [index]);

  // Gallery omits onIndexChange from its dependencies, so it can call one that lacks later pages.
  const latestOnIndexChange = useRef(onIndexChange);
  useEffect(() => {
    latestOnIndexChange.current = onIndexChange;
  });

  function handleIndexChange(nextIndex: number) {
    if (galleryIndex.current !== nextIndex) {
      galleryIndex.current = nextIndex;
      latestOnIndexChange.current(nextIndex);
    }
  }

  const handleVerticalPull = useCallback(
    ({ translateY, released }: { translateY: number; released: boolean }) => {
      'worklet';
      if (released && translateY > CLOSE_PULL_DISTANCE) {
        scheduleOnRN(onClose);
      }
    },
    [onClose],
  );

  const renderPhoto = useCallback(
    (photo: Photo) => <FullPhoto photo={photo} isPrivate={isPrivate} />,
    [isPrivate],
  );

  return (
    <Gallery
      ref={galleryRef}
      data={photos}
      keyExtractor={photo => photo.id}
      renderItem={renderPhoto}
      initialIndex={index}
      rtl={useIsRightToLeft()}
      gap={PHOTO_GAP}
      maxScale={MAX_SCALE}
      windowSize={3}
      tapOnEdgeToItem={false}
      onIndexChange={handleIndexChange}
      onVerticalPull={handleVerticalPull}
    />
  );
}
