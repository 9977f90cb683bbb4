import type { Place, Review } from '@dorobar/shared/api';
import { useFormatters } from '@dorobar/shared/format';
import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { faFlag } from '@fortawesome/free-solid-svg-icons/faFlag';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useTranslation } from 'react-i18next';
import { useBlockUser } from '../../hooks/useBlockUser';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { useAppNavigation } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { selectUserId } from '../../store/slices/session';
import type { PromptAction } from '../PromptProvider';
import { useDeletionPrompts } from './useDeletionPrompts';
import { useOpenReviewForm } from './useOpenReviewForm';

const deleteAppearance = { icon: faTrash, isDestructive: true };

/** Edit and Delete, for the member's own review. */
export function useAuthorActions(review: Review): PromptAction[] {
  const { t } = useTranslation();
  const openReviewForm = useOpenReviewForm(review.placeId);
  const { confirmReviewDeletion } = useDeletionPrompts();
  return [
    { label: t('actions.edit'), icon: faPen, onPress: openReviewForm },
    {
      ...deleteAppearance,
      label: t('actions.delete'),
      onPress: () => confirmReviewDeletion(review),
    },
  ];
}

/** The menu of a review and its reply, which depends on who wrote each. */
export function useReviewActions(review: Review, place: Place): PromptAction[] {
  const { t } = useTranslation('reviews');
  const { formatName } = useFormatters();
  const navigation = useAppNavigation();
  const userId = useAppSelector(selectUserId);
  const requireSignIn = useRequireSignIn();
  const blockUser = useBlockUser();
  const authorActions = useAuthorActions(review);
  const { confirmReplyDeletion } = useDeletionPrompts();

  function listSafetyActions(
    targetType: 'review' | 'reply',
    author: Parameters<typeof blockUser>[0],
  ): PromptAction[] {
    const openReport = () => navigation.navigate('Report', { targetType, targetId: review.id });
    return [
      {
        label: t(`report.titles.${targetType}`),
        icon: faFlag,
        onPress: () => requireSignIn(openReport),
      },
      {
        label: t('menu.block', { name: author.name }),
        icon: faBan,
        onPress: () => blockUser(author),
      },
    ];
  }

  function listReviewActions(): PromptAction[] {
    return review.userId === userId
      ? authorActions
      : listSafetyActions('review', { userId: review.userId, name: review.author.displayName });
  }

  function listReplyActions(): PromptAction[] {
    if (!review.ownerReply || !place.ownerId) {
      return [];
    }
    return place.ownerId === userId
      ? [
          {
            ...deleteAppearance,
            label: t('reply.delete'),
            onPress: () => confirmReplyDeletion(review.id),
          },
        ]
      : listSafetyActions('reply', {
          userId: place.ownerId,
          name: formatName(place),
          placeId: place.id,
        });
  }

  return [...listReviewActions(), ...listReplyActions()];
}
