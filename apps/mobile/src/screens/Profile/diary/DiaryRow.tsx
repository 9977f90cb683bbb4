import type { DiaryEntry } from '@dorobar/shared/api';
import {
  Chip,
  Icon,
  IconButton,
  PlaceThumbnail,
  Stars,
  Text,
  Touchable,
} from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { SCREEN_MARGIN } from '@dorobar/shared/theme';
import { faEllipsisVertical } from '@fortawesome/free-solid-svg-icons/faEllipsisVertical';
import { faEye } from '@fortawesome/free-solid-svg-icons/faEye';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOpenReviewForm } from '../../../components/reviews/useOpenReviewForm';
import { SwipeableRow } from '../../../components/SwipeableRow';
import { useOpenPlace } from '../../../hooks/useOpenPlace';
import { useDiaryActions } from './useDiaryActions';

export const DIARY_THUMBNAIL_SIZE = 48;

interface DiaryRowProps {
  entry: DiaryEntry;
  isFirstOfDay: boolean;
}

export const DiaryRow = memo(function DiaryRow({ entry, isFirstOfDay }: DiaryRowProps) {
  const { t } = useTranslation(['account', 'common']);
  const { formatDay, formatName, formatTime, joinDetails } = useFormatters();
  const openPlace = useOpenPlace();
  const { swipeActions, showMenu } = useDiaryActions(entry);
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
      <SwipeableRow key={entry.id} actions={swipeActions}>
        <View testID="diary-entry" style={styles.row}>
          <Touchable onPress={() => openPlace(place)} style={styles.place}>
            <PlaceThumbnail place={place} size={DIARY_THUMBNAIL_SIZE} />
            <View style={styles.texts}>
              <Text variant="rowTitle" numberOfLines={2} isLabel>
                {formatName(place)}
              </Text>
              <View style={styles.detailLine}>
                <Text variant="secondary" color="textMuted" isLabel style={styles.details}>
                  {joinDetails(
                    t(`common:categories.${place.categoryId}`),
                    formatTime(entry.visitedAt),
                  )}
                </Text>
                {entry.isShared && (
                  <View role="img" aria-label={t('diary.shared')}>
                    <Icon icon={faEye} size={12} color="textMuted" />
                  </View>
                )}
              </View>
            </View>
          </Touchable>
          <EntryRating entry={entry} />
          <IconButton
            icon={faEllipsisVertical}
            label={t('diary.menu', { name: formatName(place) })}
            color="textMuted"
            onPress={showMenu}
          />
        </View>
      </SwipeableRow>
    </>
  );
});

/** The member's rating of the place, or a Review button unless they own the place. */
function EntryRating({ entry }: { entry: DiaryEntry }) {
  const { t } = useTranslation('account');
  const openReviewForm = useOpenReviewForm(entry.placeId);
  if (entry.rating) {
    return <Stars rating={entry.rating} size={13} />;
  }
  return (
    entry.place.ownerId !== entry.userId && (
      <Chip role="button" label={t('diary.review')} icon={faPen} onPress={openReviewForm} />
    )
  );
}

const styles = StyleSheet.create({
  day: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 14 },
  row: { flexDirection: 'row', alignItems: 'center', paddingStart: SCREEN_MARGIN },
  place: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10 },
  texts: { flex: 1, paddingEnd: 4 },
  detailLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  details: { flexShrink: 1 },
});
