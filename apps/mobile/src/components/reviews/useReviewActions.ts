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

/** The menu of a review and its reply, which depends on who wrote each. */
export function useReviewActions(review: Review, place: Place): PromptAction[] {
  const { t } = useTranslation('reviews');
  const { formatName } = useFormatters();
  const navigation = useAppNavigation();
  const userId = useAppSelector(selectUserId);
  const requireSignIn = useRequireSignIn();
  const blockUser = useBlockUser();
  const openReviewForm = useOpenReviewForm(place.id);
  const { confirmReviewDeletion, confirmReplyDeletion } = useDeletionPrompts();

  function buildDeleteAction(label: string, onPress: () => void): PromptAction {
    return { label, icon: faTrash, isDestructive: true, onPress };
  }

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
      ? [
          { label: t('menu.edit'), icon: faPen, onPress: openReviewForm },
          buildDeleteAction(t('menu.delete'), () => confirmReviewDeletion(review)),
        ]
      : listSafetyActions('review', { userId: review.userId, name: review.author.displayName });
  }

  function listReplyActions(): PromptAction[] {
    if (!review.ownerReply || !place.ownerId) {
      return [];
    }
    return place.ownerId === userId
      ? [buildDeleteAction(t('reply.delete'), () => confirmReplyDeletion(review.id))]
      : listSafetyActions('reply', {
          userId: place.ownerId,
          name: formatName(place),
          placeId: place.id,
        });
  }

  return [...listReviewActions(), ...listReplyActions()];
}
