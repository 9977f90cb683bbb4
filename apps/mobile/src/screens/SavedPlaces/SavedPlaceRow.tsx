import type { Place } from '@dorobar/shared/api';
import { IconButton } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { faBookmark } from '@fortawesome/free-solid-svg-icons/faBookmark';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PlaceRow } from '../../components/PlaceRow';
import { usePrompts } from '../../components/PromptProvider';
import { useOpenPlace } from '../../hooks/useOpenPlace';
import { useSetPlaceSaved } from '../../hooks/useSetPlaceSaved';

export const SavedPlaceRow = memo(function SavedPlaceRow({ place }: { place: Place }) {
  const { t } = useTranslation('explore');
  const name = useFormatters().formatName(place);
  const { confirm } = usePrompts();
  const openPlace = useOpenPlace();
  const setPlaceSaved = useSetPlaceSaved();

  function confirmRemoval() {
    confirm({
      title: t('saved.confirmTitle'),
      message: t('saved.confirmMessage', { name }),
      confirmLabel: t('saved.confirmAction'),
      isDestructive: true,
      onConfirm: () => setPlaceSaved(place.id, false),
    });
  }

  return (
    <View style={styles.row}>
      <View style={styles.place}>
        <PlaceRow place={place} onPress={openPlace} />
      </View>
      <IconButton
        icon={faBookmark}
        label={t('saved.removeNamed', { name })}
        onPress={confirmRemoval}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: 4 },
  place: { flex: 1, marginEnd: -12 },
});
