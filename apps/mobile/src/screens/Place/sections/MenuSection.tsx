import type { MenuItem, PlaceDetail } from '@dorobar/shared/api';
import { Button, Text } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { createThemedStyles, radii, SCREEN_MARGIN } from '@dorobar/shared/theme';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { SectionHeading } from './SectionHeading';

const COLLAPSED_ITEM_COUNT = 6;
const MAX_TWO_COLUMN_FONT_SCALE = 1.4;
const CELL_PADDING = 5;

export function MenuSection({ place: { menuItems, menuUpdatedAt } }: { place: PlaceDetail }) {
  const styles = useStyles();
  const { t } = useTranslation('place');
  const { formatRelativeTime } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const width = useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE ? '100%' : '50%';
  const visibleItems = isExpanded ? menuItems : menuItems.slice(0, COLLAPSED_ITEM_COUNT);
  return (
    <>
      <SectionHeading
        title={t('sections.menu')}
        detail={menuUpdatedAt && t('menu.updated', { time: formatRelativeTime(menuUpdatedAt) })}
      />
      <View style={styles.grid}>
        {visibleItems.map(item => (
          <View key={item.id} style={[styles.cell, { width }]}>
            <MenuItemCard item={item} />
          </View>
        ))}
      </View>
      {menuItems.length > visibleItems.length && (
        <Button
          label={t('menu.showAll', { total: menuItems.length })}
          variant="plain"
          isCompact
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}

function MenuItemCard({ item }: { item: MenuItem }) {
  const styles = useStyles();
  const { amount, unit } = useFormatters().formatPrice(item.price);
  return (
    <View accessible testID="menu-item" style={styles.card}>
      <Text weight="semibold">{item.name}</Text>
      {!!item.description && (
        <Text variant="secondary" color="textMuted">
          {item.description}
        </Text>
      )}
      <Text weight="semibold" style={styles.price}>
        {amount}{' '}
        <Text variant="caption" color="textMuted">
          {unit}
        </Text>
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: SCREEN_MARGIN - CELL_PADDING },
  cell: { padding: CELL_PADDING },
  card: {
    flexGrow: 1,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  price: { marginTop: 'auto', paddingTop: 4 },
}));
