import type { Photo } from '@dorobar/shared/api';
import { Badge, Banner, Button } from '@dorobar/shared/components';
import { useErrorMessage } from '@dorobar/shared/i18n';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faCloudArrowUp } from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { itemRetried } from '../../store/queue/queueSlice';
import { discardItem } from '../../store/queue/queueThunks';
import { selectIsSending } from '../../store/queue/reviewSelectors';
import type { QueueItem, ReviewWrite } from '../../store/queue/types';
import { PhotoStrip, type PhotoStripProps } from './PhotoStrip';
import { ReviewLayout } from './ReviewLayout';
import { useDeletionPrompts } from './useDeletionPrompts';
import { useOpenReviewForm } from './useOpenReviewForm';

const statusBadges = {
  queued: { tone: 'warning', icon: faClock },
  sending: { tone: 'accent', icon: faCloudArrowUp },
  failed: { tone: 'danger', icon: faCircleExclamation },
} as const;

interface QueuedReviewRowProps {
  item: QueueItem<ReviewWrite>;
  heading: ReactNode;
  /** The photos of the stored review that item edits. */
  storedPhotos?: Photo[];
  photoLayout: PhotoStripProps['layout'];
}

/** A review or an edit that the server has not stored yet. */
export function QueuedReviewRow({
  item,
  heading,
  storedPhotos,
  photoLayout,
}: QueuedReviewRowProps) {
  const { t } = useTranslation(['reviews', 'common']);
  const { write, error } = item;
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const openReviewForm = useOpenReviewForm(write.place.id);
  const { confirmDiscard } = useDeletionPrompts();
  const isSending = useAppSelector(state => selectIsSending(state, item));
  const pendingStatus = isSending ? 'sending' : 'queued';
  const status = error ? 'failed' : pendingStatus;
  const isFirstAttempt = isSending && item.attemptCount === 0;
  const buttonProps = { isCompact: true, isDisabled: isSending, style: styles.button };

  return (
    <ReviewLayout
      heading={heading}
      rating={write.rating}
      details={<Badge label={t(`queue.${status}`)} {...statusBadges[status]} />}
      text={write.text}
    >
      <PhotoStrip
        reviewId={write.reviewId}
        photos={storedPhotos}
        fileNames={write.photoFileNames}
        layout={photoLayout}
      />
      {error && (
        <Banner tone="danger" icon={faCircleExclamation} message={getErrorMessage(error)} />
      )}
      {!isFirstAttempt && (
        <View style={styles.buttons}>
          <Button
            label={t('common:actions.edit')}
            variant="secondary"
            onPress={openReviewForm}
            {...buttonProps}
          />
          {error && !error.reviewId && (
            <Button
              label={t('common:actions.retry')}
              variant="secondary"
              onPress={() => dispatch(itemRetried(item.id))}
              {...buttonProps}
            />
          )}
          <Button
            label={t('common:actions.discard')}
            variant="secondaryDestructive"
            onPress={() => confirmDiscard(() => dispatch(discardItem(item)))}
            {...buttonProps}
          />
        </View>
      )}
    </ReviewLayout>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1 },
});
