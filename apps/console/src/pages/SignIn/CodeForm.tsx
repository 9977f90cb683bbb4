import { Button, Text } from '@dorobar/shared/components';
import { foldDigits } from '@dorobar/shared/format';
import { FormTextField } from '@dorobar/shared/forms';
import { useErrorMessage } from '@dorobar/shared/i18n';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { z } from 'zod/v3';
import { Columns } from '../../components/Columns';
import { api } from '../../store/api';
import { sessionStarted } from '../../store/session';
import { toastShown } from '../../store/toast';

const CODE_PATTERN = /^\d{6}$/;

export function CodeForm({ email, onChangeEmail }: { email: string; onChangeEmail: () => void }) {
  const { t } = useTranslation(['console', 'common']);
  const getErrorMessage = useErrorMessage();
  const dispatch = useDispatch();
  const [verifyCode, { isLoading: isVerifying }] = api.useVerifyCodeMutation();
  const [requestCode, { isLoading: isResending }] = api.useRequestCodeMutation();
  const codeSchema = z
    .string()
    .trim()
    .transform(foldDigits)
    .pipe(z.string().regex(CODE_PATTERN, t('signIn.invalidCode')));
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { code: '' },
    resolver: standardSchemaResolver(z.object({ code: codeSchema })),
  });

  function showError(error: unknown) {
    setError('code', { message: getErrorMessage(error) }, { shouldFocus: true });
  }

  const submitCode = handleSubmit(({ code }) =>
    verifyCode({ email, code })
      .unwrap()
      .then(({ token }) => dispatch(sessionStarted(token)), showError),
  );

  const resendCode = () =>
    requestCode({ email })
      .unwrap()
      .then(
        () => dispatch(toastShown({ tone: 'success', message: t('signIn.resent') })),
        showError,
      );

  return (
    <>
      <Text color="textMuted">{t('signIn.codeMessage', { email })}</Text>
      <FormTextField
        control={control}
        name="code"
        label={t('signIn.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        blurOnSubmit={false}
        onSubmitEditing={isVerifying ? undefined : () => submitCode()}
      />
      <Button label={t('common:actions.signIn')} isBusy={isVerifying} onPress={submitCode} />
      <Columns minColumnWidth={160}>
        <Button
          variant="plain"
          isCompact
          label={t('signIn.resend')}
          isBusy={isResending}
          onPress={resendCode}
        />
        <Button variant="plain" isCompact label={t('signIn.changeEmail')} onPress={onChangeEmail} />
      </Columns>
    </>
  );
}
