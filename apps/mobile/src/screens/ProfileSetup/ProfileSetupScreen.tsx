import { Button, Card, SwitchRow } from '@dorobar/shared/components';
import { Controller, FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/FormScreen';
import { SignInIntro } from '../SignIn/SignInIntro';
import { ProfileFields } from './ProfileFields';
import { RulesField } from './RulesField';
import { useProfileSetupForm } from './useProfileSetupForm';

export function ProfileSetupScreen() {
  const { t } = useTranslation('account');
  const { form, submitProfile } = useProfileSetupForm();
  const footer = (
    <>
      <Controller
        control={form.control}
        name="acceptsRules"
        render={({ field, fieldState }) => (
          <RulesField
            isAccepted={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <Button
        label={t('setup.submit')}
        isBusy={form.formState.isSubmitting}
        onPress={submitProfile}
      />
    </>
  );
  return (
    <FormProvider {...form}>
      <FormScreen leading="close" footer={footer}>
        <SignInIntro title={t('setup.title')} message={t('setup.message')} />
        <ProfileFields />
        <Card isList>
          <Controller
            control={form.control}
            name="sharesCheckIns"
            render={({ field }) => (
              <SwitchRow
                label={t('switches.sharesCheckIns.label')}
                subtitle={t('switches.sharesCheckIns.hint')}
                value={field.value}
                onValueChange={field.onChange}
              />
            )}
          />
        </Card>
      </FormScreen>
    </FormProvider>
  );
}
