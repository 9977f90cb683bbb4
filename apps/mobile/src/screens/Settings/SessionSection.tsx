import { ListRow } from '@dorobar/shared/components';
import { faRightFromBracket } from '@fortawesome/free-solid-svg-icons/faRightFromBracket';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePrompts } from '../../components/PromptProvider';
import { useToast } from '../../hooks/useToast';
import { useAppNavigation } from '../../navigation/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectOwnItems } from '../../store/queue/selectors';
import { deleteAccount, signOut } from '../../store/sessionThunks';
import { ActionRow } from './ActionRow';
import { SettingsSection } from './SettingsSection';

export function SessionSection({ userId }: { userId: string }) {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { confirm } = usePrompts();
  const { showSuccess, showError } = useToast();
  const unsentCount = useAppSelector(selectOwnItems).length;
  const [isDeleting, setIsDeleting] = useState(false);

  function closeSettings(message: string) {
    showSuccess(message);
    navigation.popTo('Tabs');
  }

  function confirmSignOut() {
    confirm({
      title: t('signOut.title'),
      message: unsentCount > 0 ? t('signOut.unsent', { count: unsentCount }) : t('signOut.message'),
      confirmLabel: t('signOut.action'),
      isDestructive: unsentCount > 0,
      onConfirm: () => dispatch(signOut()).then(() => closeSettings(t('signOut.done')), showError),
    });
  }

  function confirmDeletion() {
    confirm({
      title: t('deletion.title'),
      message: t('deletion.message'),
      confirmLabel: t('deletion.confirm'),
      isDestructive: true,
      onConfirm: async () => {
        setIsDeleting(true);
        await dispatch(deleteAccount(userId)).then(
          () => closeSettings(t('deletion.done')),
          showError,
        );
        setIsDeleting(false);
      },
    });
  }

  return (
    <SettingsSection>
      <ListRow
        icon={faRightFromBracket}
        title={t('signOut.action')}
        hasChevron={false}
        onPress={confirmSignOut}
      />
      <ActionRow
        icon={faTrash}
        title={t('deletion.action')}
        isDestructive
        isBusy={isDeleting}
        onPress={confirmDeletion}
      />
    </SettingsSection>
  );
}
