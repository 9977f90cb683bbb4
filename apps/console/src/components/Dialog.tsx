import { IconButton, Text } from '@dorobar/shared/components';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useLayoutEffect, useRef, type KeyboardEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

interface DialogProps {
  title: string;
  onClose: () => void;
  maxWidth?: number;
  children: ReactNode;
}

/**
 * A modal dialog that is open while mounted. Focus starts on the Close button,
 * so that a repeated Enter confirms nothing, and returns to the opener afterwards.
 */
export function Dialog({ title, onClose, maxWidth = 520, children }: DialogProps) {
  const { t } = useTranslation();
  const dialogRef = useRef<HTMLDialogElement>(null);

  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog?.showModal();
    return () => dialog?.close();
  }, []);

  return (
    <dialog
      ref={dialogRef}
      aria-label={title}
      onCancel={onClose}
      onKeyDown={trapFocus}
      style={{ maxWidth }}
    >
      <View style={styles.content}>
        <View style={styles.header}>
          <Text role="heading" aria-level={2} variant="section" isLabel style={styles.title}>
            {title}
          </Text>
          <IconButton
            icon={faXmark}
            variant="surface"
            label={t('actions.close')}
            onPress={onClose}
          />
        </View>
        {children}
      </View>
    </dialog>
  );
}

/** Wraps Tab at both ends, where a native dialog would move focus to the browser's toolbar. */
function trapFocus(event: KeyboardEvent<HTMLDialogElement>) {
  const controls = [...event.currentTarget.querySelectorAll<HTMLElement>('a, :enabled')];
  if (event.shiftKey) {
    controls.reverse();
  }
  if (event.key === 'Tab' && event.target === controls.at(-1)) {
    event.preventDefault();
    controls[0]?.focus();
  }
}

const styles = StyleSheet.create({
  content: { gap: 14, padding: 20 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
});
