import type { Place } from '@dorobar/shared/api';
import { Icon, Text, Touchable } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { SCREEN_MARGIN } from '@dorobar/shared/theme';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BusinessThumbnail } from '../../../components/business/BusinessThumbnail';

interface StatusRowProps {
  place: Place;
  badge: ReactNode;
  onPress: () => void;
  /** The explanation of the status, below the pressable row. */
  children: ReactNode;
}

export function StatusRow({ place, badge, onPress, children }: StatusRowProps) {
  const { t } = useTranslation();
  const { formatName } = useFormatters();

  return (
    <View style={styles.container}>
      <Touchable onPress={onPress} style={styles.row}>
        <BusinessThumbnail place={place} size={56} />
        <View style={styles.texts}>
          <Text variant="rowTitle" numberOfLines={2}>
            {formatName(place)}
          </Text>
          <View style={styles.details}>
            {badge}
            <Text variant="secondary" color="textMuted" isLabel>
              {t(`categories.${place.categoryId}`)}
            </Text>
          </View>
        </View>
        <Icon icon={faChevronRight} size={12} color="textMuted" />
      </Touchable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 10, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1, gap: 2 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
});
