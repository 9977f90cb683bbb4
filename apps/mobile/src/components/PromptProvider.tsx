import { Button, ListRow, Text, type IconDefinition } from '@dorobar/shared/components';
import { SCREEN_MARGIN } from '@dorobar/shared/theme';
import { createContext, useContext, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Sheet } from './Sheet';

export interface PromptAction {
  label: string;
  icon: IconDefinition;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionPrompt {
  title?: string;
  actions: PromptAction[];
}

interface ConfirmationPrompt {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
}

type Prompt = ActionPrompt | ConfirmationPrompt;

interface Prompts {
  confirm: (prompt: ConfirmationPrompt) => void;
  showActions: (prompt: ActionPrompt) => void;
}

const PromptContext = createContext<Prompts | null>(null);

/** Confirmations and action menus, shown as bottom sheets. Not available inside a Sheet's content. */
export function usePrompts(): Prompts {
  const prompts = useContext(PromptContext);
  if (!prompts) {
    throw new Error('usePrompts requires a PromptProvider');
  }
  return prompts;
}

export function PromptProvider({ children }: { children: ReactNode }) {
  // A list, because an action can open the next prompt while its own is still sliding away.
  const [entries, setEntries] = useState<{ id: number; prompt: Prompt }[]>([]);
  const prompts = useMemo(() => {
    let nextId = 0;
    function showPrompt(prompt: Prompt) {
      const entry = { id: nextId++, prompt };
      setEntries(current => [...current, entry]);
    }
    return { confirm: showPrompt, showActions: showPrompt };
  }, []);

  return (
    <PromptContext value={prompts}>
      {children}
      {entries.map(entry => (
        <PromptSheet
          key={entry.id}
          prompt={entry.prompt}
          onDismiss={() => setEntries(current => current.filter(other => other !== entry))}
        />
      ))}
    </PromptContext>
  );
}

function PromptSheet({ prompt, onDismiss }: { prompt: Prompt; onDismiss: () => void }) {
  const { t } = useTranslation();
  const hasAnswered = useRef(false);

  function renderContent(closeSheet: () => void) {
    /** Ignores a second press while the sheet slides away. */
    const answerWith = (callback?: () => void) => () => {
      closeSheet();
      if (!hasAnswered.current) {
        hasAnswered.current = true;
        callback?.();
      }
    };

    if ('actions' in prompt) {
      return (
        <>
          {prompt.title && (
            <Text role="heading" variant="section" style={styles.menuTitle}>
              {prompt.title}
            </Text>
          )}
          {prompt.actions.map(({ label, onPress, ...rowProps }) => (
            <ListRow
              key={label}
              title={label}
              hasChevron={false}
              onPress={answerWith(onPress)}
              {...rowProps}
            />
          ))}
        </>
      );
    }
    return (
      <View style={styles.confirmation}>
        <Text role="heading" variant="section" align="center">
          {prompt.title}
        </Text>
        <Text color="textMuted" align="center" style={styles.message}>
          {prompt.message}
        </Text>
        <Button
          label={prompt.confirmLabel}
          variant={prompt.isDestructive ? 'destructive' : 'primary'}
          onPress={answerWith(prompt.onConfirm)}
        />
        <Button
          label={prompt.cancelLabel ?? t('actions.cancel')}
          variant="plain"
          onPress={answerWith()}
        />
      </View>
    );
  }

  return (
    <Sheet label={prompt.title ?? t('actions.more')} onDismiss={onDismiss}>
      {renderContent}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  menuTitle: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 4 },
  confirmation: { gap: 4, paddingHorizontal: SCREEN_MARGIN, paddingTop: 8 },
  message: { marginBottom: 16 },
});
