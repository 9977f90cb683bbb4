import { Button, type ButtonProps } from '@dorobar/shared/components';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Decision, DecisionOperation } from '../../store/decisions';
import { Columns } from '../Columns';
import { ErrorBanner } from '../ErrorBanner';
import { DecisionDialog, type DialogTexts } from './DecisionDialog';
import { RepeatClickGuard } from './RepeatClickGuard';
import { useDecision } from './useDecision';

interface DecisionBarProps extends Pick<Decision, 'targetId' | 'targetType'> {
  operations: DecisionOperation[];
  targetName: string;
  onDecided?: () => void;
  /** A last button that decides nothing. */
  extraAction?: ButtonProps;
}

/** A decision whose texts include a dialog asks first. */
type DecisionTexts = Record<DecisionOperation, { label: string; dialog?: DialogTexts }>;

function isDestructive(operation: DecisionOperation) {
  return /^(reject|hide|remove|suspend)/.test(operation);
}

/** The buttons that decide on an item. They accept one decision; a new key enables them again. */
export function DecisionBar({
  operations,
  targetName,
  onDecided,
  extraAction,
  ...target
}: DecisionBarProps) {
  const { t } = useTranslation('console');
  const texts: DecisionTexts = t('decisions', { returnObjects: true });
  const { submitDecision, isDecided, pendingOperation, error, clearError } = useDecision(
    targetName,
    onDecided,
  );
  const [dialogOperation, setDialogOperation] = useState<DecisionOperation>();
  const [reasonDrafts, setReasonDrafts] = useState<Partial<Record<DecisionOperation, string>>>({});
  const dialogTexts = dialogOperation && texts[dialogOperation].dialog;

  function startDecision(operation: DecisionOperation) {
    if (texts[operation].dialog) {
      clearError();
      setDialogOperation(operation);
    } else {
      void submitDecision({ operation, ...target });
    }
  }

  return (
    <RepeatClickGuard>
      <View style={styles.bar}>
        {!dialogTexts && <ErrorBanner error={error} />}
        <Columns>
          {operations.map(operation => (
            <Button
              key={operation}
              label={texts[operation].label}
              variant={isDestructive(operation) ? 'secondaryDestructive' : 'primary'}
              isBusy={pendingOperation === operation}
              isDisabled={isDecided || pendingOperation !== undefined}
              onPress={() => startDecision(operation)}
              style={styles.button}
            />
          ))}
          {extraAction && <Button variant="secondary" style={styles.button} {...extraAction} />}
        </Columns>
      </View>
      {dialogTexts && !isDecided && (
        <DecisionDialog
          texts={dialogTexts}
          targetName={targetName}
          initialReason={reasonDrafts[dialogOperation] ?? ''}
          isDestructive={isDestructive(dialogOperation)}
          isBusy={pendingOperation !== undefined}
          error={error}
          onConfirm={reason => submitDecision({ operation: dialogOperation, reason, ...target })}
          onClose={reason => {
            setReasonDrafts({ ...reasonDrafts, [dialogOperation]: reason });
            setDialogOperation(undefined);
          }}
        />
      )}
    </RepeatClickGuard>
  );
}

const styles = StyleSheet.create({ bar: { gap: 10 }, button: { flexGrow: 1 } });
