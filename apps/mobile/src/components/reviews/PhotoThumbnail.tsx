import type { Photo } from '@dorobar/shared/api';
import { Touchable } from '@dorobar/shared/components';
import { radii } from '@dorobar/shared/theme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../navigation/types';
import { PhotoImage } from '../PhotoImage';

interface PhotoThumbnailProps {
  photo: Photo;
  /** Limits the viewer to the photos of this review. */
  reviewId?: string;
  label: string;
  width: number;
  height: number;
  isPrivate?: boolean;
  /** Drawn over the photo. */
  children?: ReactNode;
}

/** A stored photo that opens the viewer. */
export function PhotoThumbnail({
  photo,
  reviewId,
  label,
  width,
  height,
  isPrivate,
  children,
}: PhotoThumbnailProps) {
  const navigation = useAppNavigation();
  return (
    <Touchable
      aria-label={label}
      onPress={() =>
        navigation.navigate('PhotoViewer', { placeId: photo.placeId, photoId: photo.id, reviewId })
      }
      style={[styles.tile, { width, height }]}
    >
      <PhotoImage url={photo.thumbnailUrl} isPrivate={isPrivate} style={StyleSheet.absoluteFill} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { overflow: 'hidden', borderRadius: radii.control },
});
