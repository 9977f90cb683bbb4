import { Button } from '@dorobar/shared/components';
import { useTranslation } from 'react-i18next';
import { useBeforeUnload, useBlocker } from 'react-router';
import { Columns } from '../../components/Columns';
import { Dialog } from '../../components/Dialog';

interface UnsavedChangesGuardProps {
  /** Whether the form's own Cancel button was pressed. */
  isClosing: boolean;
  onDiscard: () => void;
  onKeepEditing: () => void;
}

/** While mounted, asks before the form is cancelled, navigated away from or unloaded. */
export function UnsavedChangesGuard({
  isClosing,
  onDiscard,
  onKeepEditing,
}: UnsavedChangesGuardProps) {
  const { t } = useTranslation(['common', 'console']);
  const blocker = useBlocker(true);
  useBeforeUnload(event => event.preventDefault());
  if (!isClosing && blocker.state !== 'blocked') {
    return null;
  }
  const keepEditing = blocker.reset ?? onKeepEditing;
  return (
    <Dialog title={t('console:placeForm.discardTitle')} maxWidth={420} onClose={keepEditing}>
      <Columns>
        <Button variant="secondary" label={t('actions.keepEditing')} onPress={keepEditing} />
        <Button
          variant="destructive"
          label={t('actions.discard')}
          onPress={blocker.proceed ?? onDiscard}
        />
      </Columns>
    </Dialog>
  );
}
