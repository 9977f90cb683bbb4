import type { Place, PopularPlace } from '@dorobar/shared/api';
import { Text } from '@dorobar/shared/components';
import { SCREEN_MARGIN } from '@dorobar/shared/theme';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { PopularPlaceCard } from './PopularPlaceCard';

interface PopularPlacesProps {
  places: PopularPlace[] | undefined;
  onPress: (place: Place) => void;
}

/** Renders nothing for an area without recent activity. */
export const PopularPlaces = memo(function PopularPlaces({ places, onPress }: PopularPlacesProps) {
  const { t } = useTranslation('explore');
  if (!places?.length) {
    return null;
  }
  return (
    <View style={styles.section}>
      <Text role="heading" variant="section" style={styles.title}>
        {t('popular.title')}
      </Text>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.cards}
      >
        {places.map(place => (
          <PopularPlaceCard key={place.id} place={place} onPress={() => onPress(place)} />
        ))}
      </ScrollView>
    </View>
  );
});

const styles = StyleSheet.create({
  section: { gap: 6, paddingVertical: 8 },
  title: { paddingHorizontal: SCREEN_MARGIN },
  cards: { flexGrow: 1, gap: 10, paddingHorizontal: SCREEN_MARGIN },
});
