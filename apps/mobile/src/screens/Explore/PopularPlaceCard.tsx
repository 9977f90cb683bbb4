import type { PopularPlace } from '@dorobar/shared/api';
import { Icon, Text, Touchable } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { categoryAppearances, useTheme } from '@dorobar/shared/theme';
import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

/** The cover photo over the category's color and icon, which show when there is no photo. */
export function PopularPlaceCard({ place, onPress }: { place: PopularPlace; onPress: () => void }) {
  const { t } = useTranslation('explore');
  const { formatName, formatDistance, joinDetails } = useFormatters();
  const { icon, color } = categoryAppearances[place.categoryId];
  return (
    <Touchable
      testID="popular-place"
      onPress={onPress}
      style={[styles.card, { backgroundColor: color }]}
    >
      <View style={styles.watermark}>
        <Icon icon={icon} size={104} color="onFill" />
      </View>
      <View style={styles.icon}>
        <Icon icon={icon} size={22} color="onFill" />
      </View>
      {place.thumbnailUrl && (
        <Image source={{ uri: place.thumbnailUrl }} style={StyleSheet.absoluteFill} />
      )}
      <View>
        <CaptionScrim hasPhoto={!!place.thumbnailUrl} />
        <View style={styles.caption}>
          <Text weight="semibold" color="onFill" numberOfLines={1}>
            {formatName(place)}
          </Text>
          <Text variant="caption" color="onFill">
            {joinDetails(
              t('popular.visitCount', { count: place.activityCount }),
              place.distanceMeters !== undefined && formatDistance(place.distanceMeters),
            )}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

/** Gives the caption a contrast of 4.5:1 on a white photo, or on the category's color. */
function CaptionScrim({ hasPhoto }: { hasPhoto: boolean }) {
  const gradientId = useId();
  const { colors } = useTheme();
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.backdrop} stopOpacity={0} />
          <Stop offset="0.48" stopColor={colors.backdrop} stopOpacity={0.55} />
          <Stop offset="1" stopColor={colors.backdrop} stopOpacity={0.75} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" opacity={hasPhoto ? 1 : 0.4} fill={`url(#${gradientId})`} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  card: {
    width: 216,
    minHeight: 136,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: 16,
  },
  watermark: {
    position: 'absolute',
    top: -6,
    end: -10,
    opacity: 0.22,
    transform: [{ rotate: '-12deg' }],
  },
  icon: { position: 'absolute', top: 14, start: 14 },
  caption: { paddingHorizontal: 12, paddingTop: 40, paddingBottom: 10 },
});
