import { Button } from '@dorobar/shared/components';
import { createTextSchema } from '@dorobar/shared/forms';
import { faFlag } from '@fortawesome/free-solid-svg-icons/faFlag';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import { FormScreen } from '../../components/FormScreen';
import { CountedTextField } from '../../components/reviews/CountedTextField';
import { SignInPrompt } from '../../components/SignInPrompt';
import { StateScreen } from '../../components/StateScreen';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useToast } from '../../hooks/useToast';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import type { StackScreenProps } from '../../navigation/types';
import { useCreateReportMutation } from '../../store/endpoints/reports';
import { ReasonField } from './ReasonField';
import { buildReason, MAX_DETAILS_LENGTH, type ReportValues } from './reportReasons';

export function ReportScreen({ route }: StackScreenProps<'Report'>) {
  const { targetType, targetId } = route.params;
  const { t } = useTranslation('reviews');
  const { t: translateCommon } = useTranslation();
  const user = useCurrentUser();
  const { showSuccess, showError } = useToast();
  const [createReport] = useCreateReportMutation();
  const { control, formState, handleSubmit } = useForm<ReportValues>({
    defaultValues: { presetLabel: '', details: '' },
    resolver: standardSchemaResolver(
      z.object({
        presetLabel: z.string().min(1, t('report.reasonRequired')),
        details: createTextSchema({ maxLength: MAX_DETAILS_LENGTH }, translateCommon),
      }),
    ),
  });
  const closeScreen = useUnsavedChangesGuard(formState.dirtyFields.details === true);
  const title = t(`report.titles.${targetType}`);

  async function sendReport(values: ReportValues) {
    const { error } = await createReport({ targetType, targetId, reason: buildReason(values) });
    if (error) {
      showError(error);
      return;
    }
    showSuccess(t('report.sent'));
    closeScreen();
  }

  if (!user) {
    return (
      <StateScreen title={title} leading="close">
        <SignInPrompt icon={faFlag} title={t('report.signInTitle')} message={t('report.privacy')} />
      </StateScreen>
    );
  }
  return (
    <FormScreen
      title={title}
      leading="close"
      footer={
        <Button
          label={t('report.submit')}
          isBusy={formState.isSubmitting}
          onPress={handleSubmit(sendReport)}
        />
      }
    >
      <ReasonField control={control} targetType={targetType} />
      <CountedTextField
        control={control}
        name="details"
        label={t('report.details')}
        lengthLimit={MAX_DETAILS_LENGTH}
      />
    </FormScreen>
  );
}
