import type { Photo, Place } from '@dorobar/shared/api';
import { Touchable } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { createThemedStyles, radii } from '@dorobar/shared/theme';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View, type DimensionValue } from 'react-native';
import { api } from '../../store/api';
import { Dialog } from '../Dialog';
import { ErrorBanner } from '../ErrorBanner';

interface PhotoTileProps {
  photo: Photo;
  place: Place;
  width?: DimensionValue;
}

/** A cropped photo that opens uncropped in a dialog. */
export function PhotoTile({ photo, place, width = '100%' }: PhotoTileProps) {
  const styles = useStyles();
  const { t } = useTranslation('console');
  const { formatName } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const isPublic = place.status === 'approved';
  const {
    currentData: dataUrl,
    error,
    refetch,
  } = api.useGetMediaQuery(photo.url, { skip: isPublic });
  const uri = isPublic ? photo.url : dataUrl;
  const label = t('place.photoOf', { name: formatName(place) });
  if (error) {
    return <ErrorBanner error={error} onRetry={refetch} />;
  }
  return (
    <>
      <Touchable
        aria-label={label}
        onPress={() => setIsOpen(true)}
        style={[styles.tile, { width }]}
      >
        {uri && <Image source={{ uri }} style={StyleSheet.absoluteFill} />}
      </Touchable>
      {isOpen && (
        <Dialog title={label} maxWidth={900} onClose={() => setIsOpen(false)}>
          <img src={uri} alt={label} className="full-photo" />
        </Dialog>
      )}
    </>
  );
}

export function PhotoGrid({
  photos,
  ...tileProps
}: Omit<PhotoTileProps, 'photo'> & { photos: Photo[] }) {
  const styles = useStyles();
  if (photos.length === 0) {
    return null;
  }
  return (
    <View style={styles.grid}>
      {photos.map(photo => (
        <PhotoTile key={photo.id} photo={photo} {...tileProps} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    aspectRatio: 4 / 3,
    maxWidth: '100%',
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.skeleton,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
}));
