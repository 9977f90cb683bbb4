import type { PlaceDetail } from '@dorobar/shared/api';
import { Chip, PlaceStatusBadge, Text } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { faArrowUpRightFromSquare } from '@fortawesome/free-solid-svg-icons/faArrowUpRightFromSquare';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BusinessThumbnail } from '../../components/business/BusinessThumbnail';
import { useAppNavigation } from '../../navigation/types';

export function BusinessHeader({ place }: { place: PlaceDetail }) {
  const { t } = useTranslation('manage');
  const { formatName } = useFormatters();
  const navigation = useAppNavigation();

  return (
    <View style={styles.header}>
      <BusinessThumbnail place={place} size={60} />
      <View style={styles.content}>
        <View style={styles.texts}>
          <Text role="heading" variant="section" numberOfLines={3}>
            {formatName(place)}
          </Text>
          <PlaceStatusBadge status={place.status} />
        </View>
        {place.pageUrl && (
          <Chip
            role="button"
            label={t('webPage.title')}
            icon={faArrowUpRightFromSquare}
            onPress={() => navigation.navigate('BusinessWebPage', { placeId: place.id })}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: 12 },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: 8,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 100, alignItems: 'flex-start' },
});
