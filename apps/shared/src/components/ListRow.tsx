import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN } from '../theme';
import { Icon, type IconDefinition } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconDefinition;
  /** A thumbnail or avatar, in place of icon. */
  leading?: ReactNode;
  /** Must not hold a control when the row has onPress. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a pressable row that is not destructive. */
  hasChevron?: boolean;
  isDestructive?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  onPress,
  isDestructive,
  hasChevron = !!onPress && !isDestructive,
}: ListRowProps) {
  const content = (
    <>
      {icon && <Icon icon={icon} size={17} color={isDestructive ? 'danger' : 'textMuted'} />}
      {leading}
      <View style={styles.texts}>
        <Text weight="semibold" color={isDestructive ? 'danger' : 'text'} numberOfLines={2} isLabel>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="secondary" color="textMuted" isLabel>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
      {hasChevron && <Icon icon={faChevronRight} size={12} color="textMuted" />}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
});
