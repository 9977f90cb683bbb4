import type { FeedItem } from '@dorobar/shared/api';
import { Avatar, Stars, Text, Touchable } from '@dorobar/shared/components';
import { isolateText, useFormatters } from '@dorobar/shared/format';
import { useIsRightToLeft, useLanguage } from '@dorobar/shared/i18n';
import { SCREEN_MARGIN } from '@dorobar/shared/theme';
import { memo } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ReviewPhotoStrip } from '../../../components/reviews/ReviewPhotoStrip';
import { useOpenPlace } from '../../../hooks/useOpenPlace';
import { VisitedPlaceCard } from './VisitedPlaceCard';

export const FEED_AVATAR_SIZE = 40;
const AVATAR_GAP = 12;

export const FeedRow = memo(function FeedRow({ item }: { item: FeedItem }) {
  const { t } = useTranslation(['community', 'common']);
  const { formatDay, formatName, formatRelativeTime, joinDetails } = useFormatters();
  const openPlace = useOpenPlace();
  // The headline starts with a name, whose script must not set the sentence's direction.
  const writingDirection = useIsRightToLeft() ? 'rtl' : 'ltr';
  const { author, place, review } = item;
  return (
    <View style={styles.row}>
      <Touchable onPress={() => openPlace(place)} style={styles.summary}>
        <Avatar member={author} size={FEED_AVATAR_SIZE} />
        <View style={styles.content}>
          <Text style={{ writingDirection }}>
            <Trans
              t={t}
              i18nKey={`feed.headlines.${item.kind}`}
              components={{
                author: <HeadlineName name={author.displayName} />,
                place: <HeadlineName name={formatName(place)} />,
              }}
            />
          </Text>
          <Text variant="caption" color="textMuted">
            {joinDetails(
              t(`common:levels.${author.level}`),
              review ? formatRelativeTime(review.createdAt) : formatDay(item.occurredOn),
            )}
          </Text>
          {review ? (
            <View style={styles.review}>
              <Stars rating={review.rating} />
              <Text variant="bodySmall" numberOfLines={4}>
                {review.text}
              </Text>
            </View>
          ) : (
            <VisitedPlaceCard place={place} />
          )}
        </View>
      </Touchable>
      {review && review.photos.length > 0 && (
        <View style={styles.photos}>
          <ReviewPhotoStrip review={review} />
        </View>
      )}
    </View>
  );
});

/** Takes the name as a prop, because Trans would parse an interpolated one as markup. */
function HeadlineName({ name }: { name: string }) {
  return <Text weight="semibold">{isolateText(name, useLanguage())}</Text>;
}

const styles = StyleSheet.create({
  row: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 14 },
  summary: { flexDirection: 'row', gap: AVATAR_GAP },
  content: { flex: 1 },
  review: { gap: 6, paddingTop: 6 },
  photos: { marginStart: FEED_AVATAR_SIZE + AVATAR_GAP, marginEnd: -SCREEN_MARGIN },
});
