import { inputLimits } from '@dorobar/shared/api';
import { Button, Chip, Text } from '@dorobar/shared/components';
import { createTextSchema, FormTextField } from '@dorobar/shared/forms';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod/v3';
import { Columns } from '../Columns';
import { Dialog } from '../Dialog';
import { ErrorBanner } from '../ErrorBanner';

export interface DialogTexts {
  title: string;
  message: string;
  confirm: string;
  /** Present when the decision requires a reason. */
  presets?: Record<string, string>;
}

interface DecisionDialogProps {
  texts: DialogTexts;
  targetName: string;
  initialReason: string;
  isDestructive: boolean;
  isBusy: boolean;
  error: unknown;
  onConfirm: (reason?: string) => void;
  onClose: (reasonDraft: string) => void;
}

export function DecisionDialog({
  texts,
  targetName,
  initialReason,
  isDestructive,
  isBusy,
  error,
  onConfirm,
  onClose,
}: DecisionDialogProps) {
  const { t } = useTranslation(['common', 'console']);
  const { control, handleSubmit, setValue } = useForm({
    defaultValues: { reason: initialReason },
    resolver: standardSchemaResolver(
      z.object({ reason: createTextSchema(inputLimits.ReasonInput.reason, t) }),
    ),
  });
  const reason = useWatch({ control, name: 'reason' });
  const closeDialog = () => onClose(reason);

  return (
    <Dialog title={texts.title} onClose={closeDialog}>
      <View>
        <Text weight="semibold">{targetName}</Text>
        <Text color="textMuted">{texts.message}</Text>
      </View>
      {texts.presets && (
        <>
          <View role="group" aria-label={t('console:reasonPresets')} style={styles.presets}>
            {Object.values(texts.presets).map(preset => (
              <Chip
                key={preset}
                role="button"
                label={preset}
                isSelected={preset === reason}
                onPress={() => setValue('reason', preset, { shouldValidate: true })}
              />
            ))}
          </View>
          <FormTextField
            control={control}
            name="reason"
            label={t('console:reason')}
            multiline
            style={styles.reason}
          />
        </>
      )}
      <ErrorBanner error={error} />
      <Columns minColumnWidth={180}>
        <Button variant="secondary" label={t('actions.cancel')} onPress={closeDialog} />
        <Button
          variant={isDestructive ? 'destructive' : 'primary'}
          label={texts.confirm}
          isBusy={isBusy}
          onPress={texts.presets ? handleSubmit(values => onConfirm(values.reason)) : onConfirm}
        />
      </Columns>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  reason: { minHeight: 96 },
});
