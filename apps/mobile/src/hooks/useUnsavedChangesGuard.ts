import { usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { usePrompts } from '../components/PromptProvider';
import { useAppNavigation } from '../navigation/types';

/** Asks before the screen closes with unsaved input. The returned function closes it without asking. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): () => void {
  const { t } = useTranslation(['app', 'common']);
  const navigation = useAppNavigation();
  const { confirm } = usePrompts();
  const isSaved = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    const leaveScreen = () => navigation.dispatch(data.action);
    if (isSaved.current) {
      leaveScreen();
      return;
    }
    confirm({
      title: t('unsaved.title'),
      message: t('unsaved.message'),
      confirmLabel: t('common:actions.discard'),
      cancelLabel: t('common:actions.keepEditing'),
      isDestructive: true,
      onConfirm: leaveScreen,
    });
  });

  return useCallback(() => {
    isSaved.current = true;
    navigation.goBack();
  }, [navigation]);
}
