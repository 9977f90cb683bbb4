import { Icon, IconButton, Text, Touchable } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from '@dorobar/shared/theme';
import { faBookmark } from '@fortawesome/free-regular-svg-icons/faBookmark';
import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faHouse } from '@fortawesome/free-solid-svg-icons/faHouse';
import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SearchOrigin } from '../../hooks/useSearchOrigin';
import { useAppNavigation } from '../../navigation/types';

const sourceIcons = { device: faLocationArrow, home: faHouse, chosen: faLocationDot };

interface ExploreHeaderProps {
  origin: SearchOrigin | null;
  onChangeArea: () => void;
}

export function ExploreHeader(props: ExploreHeaderProps) {
  const { t } = useTranslation(['explore', 'app']);
  const navigation = useAppNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AreaButton {...props} />
        <Text role="heading" variant="screenTitle" maxFontSizeMultiplier={1.5}>
          {t('app:tabs.explore')}
        </Text>
      </View>
      <IconButton
        icon={faBookmark}
        label={t('saved.title')}
        variant="surface"
        onPress={() => navigation.navigate('SavedPlaces')}
      />
    </View>
  );
}

function AreaButton({ origin, onChangeArea }: ExploreHeaderProps) {
  const { t } = useTranslation(['explore', 'location']);
  const { formatName, joinDetails } = useFormatters();
  const area = origin
    ? joinDetails(
        origin.source !== 'chosen' && t(`area.${origin.source}`),
        !!origin.neighborhood && formatName(origin.neighborhood),
      )
    : t('location:picker.title');
  return (
    <Touchable
      aria-label={t('area.change', { area })}
      onPress={onChangeArea}
      style={styles.areaButton}
    >
      <Icon icon={sourceIcons[origin?.source ?? 'chosen']} size={12} color="accentText" />
      <Text
        variant="secondary"
        weight="semibold"
        color="accentText"
        numberOfLines={1}
        isLabel
        style={styles.area}
      >
        {area}
      </Text>
      <Icon icon={faChevronDown} size={10} color="accentText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingStart: SCREEN_MARGIN,
    paddingEnd: SCREEN_MARGIN - 2,
  },
  titles: { flex: 1, alignItems: 'flex-start' },
  // Overlaps the title's line spacing, so that the full touch target adds no gap.
  areaButton: {
    zIndex: 1,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginBottom: -10,
  },
  area: { flexShrink: 1 },
});
