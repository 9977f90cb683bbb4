import { inputLimits, isApiError } from '@dorobar/shared/api';
import { createTextSchema } from '@dorobar/shared/forms';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import { useSubmitErrorHandler } from '../../hooks/useSubmitErrorHandler';
import { useAppNavigation } from '../../navigation/types';
import { useRequestCodeMutation } from '../../store/endpoints/account';

/** Catches an incomplete address. The server applies the exact rule. */
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+\.[^\s@]+$/;

export function useEmailForm() {
  const { t } = useTranslation('account');
  const { t: translateCommon } = useTranslation();
  const navigation = useAppNavigation();
  const [requestCode, { isLoading }] = useRequestCodeMutation();
  const emailSchema = createTextSchema(inputLimits.CodeRequestInput.email, translateCommon);
  const form = useForm({
    defaultValues: { email: '' },
    resolver: standardSchemaResolver(
      z.object({
        email: z.string().trim().regex(EMAIL_PATTERN, t('email.invalid')).pipe(emailSchema),
      }),
    ),
  });
  const handleSubmitError = useSubmitErrorHandler(form);

  const submitEmail = form.handleSubmit(async ({ email }) => {
    // The keyboard's submit key stays active while the button is busy.
    if (isLoading) {
      return;
    }
    const { error } = await requestCode({ email });
    if (isApiError(error) && error.retryAfterSeconds) {
      const count = Math.ceil(error.retryAfterSeconds / 60);
      form.setError('email', { message: t('email.rateLimited', { count }) });
    } else if (error) {
      handleSubmitError(error);
    } else if (navigation.isFocused()) {
      navigation.navigate('SignInCode', { email });
    }
  });

  return { control: form.control, submitEmail, isSubmitting: isLoading };
}
