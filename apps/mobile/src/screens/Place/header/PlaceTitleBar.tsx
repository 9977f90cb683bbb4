import type { Place, PlaceDetail } from '@dorobar/shared/api';
import { IconButton, Text } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { createThemedStyles, MIN_TOUCH_SIZE } from '@dorobar/shared/theme';
import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SavePlaceButton } from '../../../components/SavePlaceButton';
import { HEADER_HEIGHT } from '../../../components/ScreenHeader';
import { useAppNavigation } from '../../../navigation/types';
import { usePlaceLinks } from '../actions/usePlaceLinks';

interface PlaceTitleBarProps {
  place: Place;
  detail: PlaceDetail | undefined;
  /** From 0 over the cover to 1 once the cover has scrolled away. */
  collapseProgress: SharedValue<number>;
  isCollapsed: boolean;
}

export function PlaceTitleBar({
  place,
  detail,
  collapseProgress,
  isCollapsed,
}: PlaceTitleBarProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatName } = useFormatters();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const { top } = useSafeAreaInsets();
  const { sharePlace } = usePlaceLinks(detail ?? place);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: collapseProgress.value }));
  const variant = isCollapsed ? 'plain' : 'floating';
  return (
    <View
      style={[
        styles.bar,
        !isCollapsed && styles.transparentBar,
        { height: top + HEADER_HEIGHT, paddingTop: top },
      ]}
    >
      {isFocused && !isCollapsed && <StatusBar barStyle="light-content" />}
      <Animated.View style={[StyleSheet.absoluteFill, styles.background, fadeStyle]} />
      <IconButton
        icon={faChevronLeft}
        label={t('actions.back')}
        variant={variant}
        onPress={navigation.goBack}
      />
      <View style={styles.title}>
        {isCollapsed && (
          <Text
            variant="rowTitle"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1.5}
            isLabel
          >
            {formatName(place)}
          </Text>
        )}
      </View>
      {!isCollapsed && !!detail?.pageUrl && (
        <IconButton
          icon={faArrowUpFromBracket}
          label={t('actions.share')}
          variant={variant}
          onPress={sharePlace}
        />
      )}
      <View style={styles.trailing}>
        {detail?.status === 'approved' && <SavePlaceButton place={detail} variant={variant} />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingHorizontal: 12 },
  transparentBar: { pointerEvents: 'box-none' },
  background: { backgroundColor: colors.background, pointerEvents: 'none' },
  title: { flex: 1, pointerEvents: 'none' },
  trailing: { minWidth: MIN_TOUCH_SIZE },
}));
