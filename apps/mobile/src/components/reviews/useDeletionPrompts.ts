import type { Review } from '@dorobar/shared/api';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../hooks/useToast';
import { photosApi } from '../../store/endpoints/photos';
import { reviewsApi } from '../../store/endpoints/reviews';
import { useAppDispatch } from '../../store/hooks';
import { deleteReview } from '../../store/reviewThunks';
import { usePrompts } from '../PromptProvider';

/** Functions that ask for confirmation, delete on the server and report the outcome. */
export function useDeletionPrompts() {
  const { t } = useTranslation(['reviews', 'common']);
  const dispatch = useAppDispatch();
  const { confirm } = usePrompts();
  const { showSuccess, showError } = useToast();

  function confirmDeletion(kind: 'review' | 'reply' | 'photo', request: () => Promise<void>) {
    confirm({
      title: t(`deletion.${kind}.title`),
      message: t(`deletion.${kind}.message`),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
      onConfirm: () => request().then(() => showSuccess(t(`deletion.${kind}.done`)), showError),
    });
  }

  return {
    confirmReviewDeletion: (review: Review) =>
      confirmDeletion('review', () => dispatch(deleteReview(review))),
    confirmReplyDeletion: (reviewId: string) =>
      confirmDeletion('reply', () =>
        dispatch(reviewsApi.endpoints.deleteReply.initiate(reviewId)).unwrap(),
      ),
    confirmPhotoDeletion: (photoId: string, onDeleted?: () => void) =>
      confirmDeletion('photo', () =>
        dispatch(photosApi.endpoints.deletePhoto.initiate(photoId)).unwrap().then(onDeleted),
      ),
    /** For a draft or a queued review, which exist only on the device. */
    confirmDiscard: (onConfirm: () => void) =>
      confirm({
        title: t('queue.discardTitle'),
        message: t('queue.discardMessage'),
        confirmLabel: t('common:actions.discard'),
        isDestructive: true,
        onConfirm,
      }),
  };
}
