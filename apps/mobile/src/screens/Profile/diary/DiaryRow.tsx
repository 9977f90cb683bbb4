import type { DiaryEntry } from '@dorobar/shared/api';
import { Chip, PlaceThumbnail, Stars, Text, Touchable } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { SCREEN_MARGIN } from '@dorobar/shared/theme';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOpenPlace } from '../../../hooks/useOpenPlace';
import { useAppNavigation } from '../../../navigation/types';

export const DIARY_THUMBNAIL_SIZE = 48;

interface DiaryRowProps {
  entry: DiaryEntry;
  isFirstOfDay: boolean;
}

export const DiaryRow = memo(function DiaryRow({ entry, isFirstOfDay }: DiaryRowProps) {
  const { t } = useTranslation(['account', 'common']);
  const { formatDay, formatName, formatTime, joinDetails } = useFormatters();
  const openPlace = useOpenPlace();
  const { place } = entry;
  return (
    <>
      {isFirstOfDay && (
        <Text
          role="heading"
          variant="secondary"
          weight="semibold"
          color="textMuted"
          style={styles.day}
        >
          {formatDay(entry.visitedOn)}
        </Text>
      )}
      <View testID="diary-entry" style={styles.row}>
        <Touchable onPress={() => openPlace(place)} style={styles.place}>
          <PlaceThumbnail place={place} size={DIARY_THUMBNAIL_SIZE} />
          <View style={styles.texts}>
            <Text variant="rowTitle" numberOfLines={2} isLabel>
              {formatName(place)}
            </Text>
            <Text variant="secondary" color="textMuted" isLabel>
              {joinDetails(t(`common:categories.${place.categoryId}`), formatTime(entry.visitedAt))}
            </Text>
          </View>
        </Touchable>
        <EntryRating entry={entry} />
      </View>
    </>
  );
});

/** The member's rating of the place, or a Review button unless they own the place. */
function EntryRating({ entry }: { entry: DiaryEntry }) {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  if (entry.rating) {
    return <Stars rating={entry.rating} size={13} />;
  }
  return (
    entry.place.ownerId !== entry.userId && (
      <Chip
        role="button"
        label={t('diary.review')}
        icon={faPen}
        onPress={() => navigation.navigate('WriteReview', { placeId: entry.placeId })}
      />
    )
  );
}

const styles = StyleSheet.create({
  day: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: SCREEN_MARGIN },
  place: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10 },
  texts: { flex: 1 },
});
