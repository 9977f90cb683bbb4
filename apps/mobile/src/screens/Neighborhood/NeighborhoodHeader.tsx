import type { Neighborhood } from '@dorobar/shared/api';
import { Icon, Text, Touchable } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { SCREEN_MARGIN } from '@dorobar/shared/theme';
import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

interface NeighborhoodHeaderProps {
  neighborhood: Neighborhood;
  isHome: boolean;
  onPress: () => void;
}

export function NeighborhoodHeader({ neighborhood, isHome, onPress }: NeighborhoodHeaderProps) {
  const { t } = useTranslation('community');
  const name = useFormatters().formatName(neighborhood);
  return (
    <Touchable
      aria-label={t('changeNeighborhood', { name })}
      onPress={onPress}
      style={styles.header}
    >
      <Text variant="secondary" color="textMuted">
        {isHome ? t('homeNeighborhood') : neighborhood.city}
      </Text>
      <View style={styles.line}>
        <Text
          variant="screenTitle"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.name}
        >
          {name}
        </Text>
        <Icon icon={faChevronDown} size={15} color="accent" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 8 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { flexShrink: 1 },
});
