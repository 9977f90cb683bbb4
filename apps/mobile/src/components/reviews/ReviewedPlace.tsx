import type { Place } from '@dorobar/shared/api';
import { PlaceThumbnail, Text } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

export function ReviewedPlace({ place, detail }: { place: Place; detail?: string }) {
  const { t } = useTranslation();
  const { formatName, joinDetails } = useFormatters();
  return (
    <View style={styles.place}>
      <PlaceThumbnail place={place} size={48} />
      <View style={styles.texts}>
        <Text variant="rowTitle" numberOfLines={2} isLabel>
          {formatName(place)}
        </Text>
        <Text variant="secondary" color="textMuted" isLabel>
          {joinDetails(t(`categories.${place.categoryId}`), detail)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1 },
});
