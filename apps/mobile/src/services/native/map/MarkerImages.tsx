import { Icon, Text } from '@dorobar/shared/components';
import { localizeDigits } from '@dorobar/shared/format';
import { categoryAppearances, categoryIds } from '@dorobar/shared/theme';
import { Image, Images } from '@rnmapbox/maps';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { markerRadii } from '../../map';
import { getImageName } from './markerShapes';

const LATIN_DIGITS = '0123456789';
const DIGITS = [...LATIN_DIGITS, ...localizeDigits(LATIN_DIGITS, 'fa')];

/** Adds the category icons and the digits to the style. Text layers would need glyphs from the network. */
export const MarkerImages = memo(function MarkerImages() {
  const icons = categoryIds.map(id =>
    renderImage(
      id,
      <Icon icon={categoryAppearances[id].icon} size={markerRadii.selectedPin} color="onFill" />,
    ),
  );
  const digits = DIGITS.map(digit =>
    renderImage(
      digit,
      <Text variant="secondary" weight="semibold" color="onFill" allowFontScaling={false}>
        {digit}
      </Text>,
    ),
  );
  return <Images>{[...icons, ...digits]}</Images>;
});

function renderImage(key: string, content: ReactNode) {
  return (
    <Image key={key} name={getImageName(key)}>
      <View collapsable={false} style={styles.image}>
        {content}
      </View>
    </Image>
  );
}

const styles = StyleSheet.create({
  // iOS rounds a snapshot's size up to a multiple of 4.
  image: { width: 24, height: 24, alignItems: 'center', justifyContent: 'center' },
});
