import { Icon, IconButton, Text, Touchable } from '@dorobar/shared/components';
import { createThemedStyles } from '@dorobar/shared/theme';
import { faArrowDown } from '@fortawesome/free-solid-svg-icons/faArrowDown';
import { faArrowUp } from '@fortawesome/free-solid-svg-icons/faArrowUp';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MenuItemValues } from './menuSchema';
import { useTypedPrice } from './useTypedPrice';

interface MenuItemRowProps extends MenuItemValues {
  index: number;
  isLast: boolean;
  hasError: boolean;
  onExpand: (index: number) => void;
  onMove: (fromIndex: number, toIndex: number) => void;
}

export const MenuItemRow = memo(function MenuItemRow({
  name,
  price,
  description,
  index,
  isLast,
  hasError,
  onExpand,
  onMove,
}: MenuItemRowProps) {
  const styles = useStyles();
  const { t } = useTranslation('manage');
  const formattedPrice = useTypedPrice(price);
  const title = name.trim() || t('menu.newItem');
  const isIncomplete = hasError || !formattedPrice;

  return (
    <View style={styles.row}>
      <Touchable
        testID="menu-item"
        accessibilityHint={t('menu.editHint')}
        onPress={() => onExpand(index)}
        style={styles.summary}
      >
        <Icon icon={faPen} size={13} color="accent" />
        <View style={styles.texts}>
          <Text weight="semibold" numberOfLines={2}>
            {title}
          </Text>
          {!!description && (
            <Text variant="secondary" color="textMuted" numberOfLines={1}>
              {description}
            </Text>
          )}
          <Text variant="bodySmall" color={isIncomplete ? 'danger' : 'text'}>
            {isIncomplete ? t('menu.incomplete') : formattedPrice}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon={faArrowUp}
        label={t('menu.moveUp', { name: title })}
        variant="surface"
        color="textMuted"
        isDisabled={index === 0}
        onPress={() => onMove(index, index - 1)}
      />
      <IconButton
        icon={faArrowDown}
        label={t('menu.moveDown', { name: title })}
        variant="surface"
        color="textMuted"
        isDisabled={isLast}
        onPress={() => onMove(index, index + 1)}
      />
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 10,
    paddingEnd: 8,
  },
  texts: { flex: 1 },
}));
