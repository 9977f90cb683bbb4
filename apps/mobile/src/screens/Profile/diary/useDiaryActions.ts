import type { DiaryEntry } from '@dorobar/shared/api';
import { useFormatters } from '@dorobar/shared/format';
import { faEye } from '@fortawesome/free-solid-svg-icons/faEye';
import { faEyeSlash } from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useTranslation } from 'react-i18next';
import { usePrompts, type PromptAction } from '../../../components/PromptProvider';
import { useToast } from '../../../hooks/useToast';
import {
  useDeleteCheckInMutation,
  useUpdateCheckInMutation,
} from '../../../store/endpoints/checkIns';

/** The actions of an entry: with short labels for the swipe, and with full ones in the menu. */
export function useDiaryActions({ id, place, isShared, isShareable }: DiaryEntry) {
  const { t } = useTranslation(['account', 'common']);
  const name = useFormatters().formatName(place);
  const { confirm, showActions } = usePrompts();
  const { showSuccess, showError } = useToast();
  const [updateCheckIn] = useUpdateCheckInMutation();
  const [deleteCheckIn] = useDeleteCheckInMutation();
  const sharingKey = isShared ? 'diary.hide' : 'diary.share';

  function toggleSharing() {
    updateCheckIn({ id, isShared: !isShared })
      .unwrap()
      .then(() => showSuccess(t(`${sharingKey}.done`)), showError);
  }

  function confirmDeletion() {
    confirm({
      title: t('diary.deletion.title'),
      message: t('diary.deletion.message', { name }),
      confirmLabel: t('diary.deletion.confirm'),
      isDestructive: true,
      onConfirm: () =>
        deleteCheckIn(id)
          .unwrap()
          .then(() => showSuccess(t('diary.deletion.done')), showError),
    });
  }

  function listActions(sharingLabel: string): PromptAction[] {
    const sharingAction = {
      label: sharingLabel,
      icon: isShared ? faEyeSlash : faEye,
      onPress: toggleSharing,
    };
    const deleteAction = {
      label: t('common:actions.delete'),
      icon: faTrash,
      isDestructive: true,
      onPress: confirmDeletion,
    };
    return isShareable ? [sharingAction, deleteAction] : [deleteAction];
  }

  return {
    swipeActions: listActions(t(`${sharingKey}.shortLabel`)),
    showMenu: () => showActions({ title: name, actions: listActions(t(`${sharingKey}.label`)) }),
  };
}
