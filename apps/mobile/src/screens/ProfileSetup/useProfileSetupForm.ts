import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import { useFinishSignIn } from '../../hooks/useRequireSignIn';
import { useSearchOrigin } from '../../hooks/useSearchOrigin';
import { useSubmitErrorHandler } from '../../hooks/useSubmitErrorHandler';
import { useAppNavigation } from '../../navigation/types';
import { useUpdateAccountMutation } from '../../store/endpoints/account';
import { createProfileSchema } from './profileSchema';

export function useProfileSetupForm() {
  const { t } = useTranslation('account');
  const { t: translateCommon } = useTranslation();
  const navigation = useAppNavigation();
  const searchOrigin = useSearchOrigin();
  const finishSignIn = useFinishSignIn();
  const [updateAccount] = useUpdateAccountMutation();
  const form = useForm({
    defaultValues: {
      displayName: '',
      homeNeighborhood: searchOrigin?.neighborhood ?? null,
      sharesCheckIns: false,
      acceptsRules: false,
    },
    resolver: standardSchemaResolver(
      createProfileSchema(translateCommon).extend({
        sharesCheckIns: z.boolean(),
        acceptsRules: z.boolean().refine(Boolean, t('setup.rulesRequired')),
      }),
    ),
  });
  const handleSubmitError = useSubmitErrorHandler(form);

  const submitProfile = form.handleSubmit(async ({ homeNeighborhood, ...values }) => {
    const { error } = await updateAccount({ ...values, homeNeighborhoodId: homeNeighborhood?.id });
    if (error) {
      handleSubmitError(error);
    } else if (navigation.isFocused()) {
      finishSignIn();
    }
  });

  return { form, submitProfile };
}
