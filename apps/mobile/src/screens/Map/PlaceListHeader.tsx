import { Switch, Text, Touchable } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from '@dorobar/shared/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MapPlaces } from './useMapPlaces';

interface PlaceListHeaderProps {
  places: MapPlaces;
  isExpanded?: boolean;
  /** Resizes the sheet without a drag. */
  onTitlePress?: () => void;
}

export function PlaceListHeader({ places, isExpanded, onTitlePress }: PlaceListHeaderProps) {
  const { t } = useTranslation('map');
  const { formatNumber } = useFormatters();
  const { placeCount: count } = places;
  const title = (
    <Text variant="section" maxFontSizeMultiplier={1.3} isLabel>
      {count ? t('placeCount', { count, total: formatNumber(count) }) : t('placesHere')}
    </Text>
  );
  return (
    <View style={styles.header}>
      {onTitlePress ? (
        <Touchable aria-expanded={isExpanded} onPress={onTitlePress} style={styles.title}>
          {title}
        </Touchable>
      ) : (
        <View style={styles.title}>{title}</View>
      )}
      <Text aria-hidden variant="bodySmall" weight="semibold" maxFontSizeMultiplier={1.3} isLabel>
        {t('nearest')}
      </Text>
      <Switch
        label={t('nearest')}
        value={places.isNearestFirst}
        onValueChange={places.setIsNearestFirst}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: SCREEN_MARGIN },
  title: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
