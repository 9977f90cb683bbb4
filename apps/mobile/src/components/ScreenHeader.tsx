import { IconButton, Text } from '@dorobar/shared/components';
import { MIN_TOUCH_SIZE } from '@dorobar/shared/theme';
import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../navigation/types';

export const HEADER_HEIGHT = 48;

export interface ScreenHeaderProps {
  title?: string;
  /** close is for a screen that slides up from the bottom. */
  leading?: 'back' | 'close';
  /** Replaces the default, which leaves the screen. */
  onLeadingPress?: () => void;
  /** An IconButton. */
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  leading = 'back',
  onLeadingPress,
  trailing,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={leading === 'back' ? faChevronLeft : faXmark}
        label={t(`actions.${leading}`)}
        onPress={onLeadingPress ?? navigation.goBack}
      />
      <Text
        role={title ? 'heading' : undefined}
        variant="rowTitle"
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        isLabel
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 4,
  },
  title: { flex: 1 },
  trailing: { minWidth: MIN_TOUCH_SIZE, flexDirection: 'row' },
});
