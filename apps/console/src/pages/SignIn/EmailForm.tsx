import { inputLimits } from '@dorobar/shared/api';
import { Button, Text } from '@dorobar/shared/components';
import { createTextSchema, FormTextField, setServerFieldErrors } from '@dorobar/shared/forms';
import { useErrorMessage } from '@dorobar/shared/i18n';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import { api } from '../../store/api';

interface EmailFormProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailForm({ initialEmail, onCodeSent }: EmailFormProps) {
  const { t } = useTranslation(['common', 'console']);
  const getErrorMessage = useErrorMessage();
  const [requestCode, { isLoading }] = api.useRequestCodeMutation();
  const form = useForm({
    defaultValues: { email: initialEmail },
    resolver: standardSchemaResolver(
      z.object({ email: createTextSchema(inputLimits.CodeRequestInput.email, t) }),
    ),
  });

  const submitEmail = form.handleSubmit(async input => {
    const { error } = await requestCode(input);
    if (!error) {
      onCodeSent(input.email);
    } else if (!setServerFieldErrors(form, error)) {
      form.setError('email', { message: getErrorMessage(error) });
    }
  });

  return (
    <>
      <Text color="textMuted">{t('console:signIn.emailMessage')}</Text>
      <FormTextField
        control={form.control}
        name="email"
        label={t('console:signIn.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoFocus
        blurOnSubmit={false}
        onSubmitEditing={isLoading ? undefined : () => submitEmail()}
      />
      <Button label={t('console:signIn.sendCode')} isBusy={isLoading} onPress={submitEmail} />
    </>
  );
}
