import { Button } from '@dorobar/shared/components';
import { FormTextField } from '@dorobar/shared/forms';
import { faPeopleRoof } from '@fortawesome/free-solid-svg-icons/faPeopleRoof';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/FormScreen';
import { SignInIntro } from './SignInIntro';
import { useEmailForm } from './useEmailForm';

export function SignInScreen() {
  const { t } = useTranslation('account');
  const { control, submitEmail, isSubmitting } = useEmailForm();
  return (
    <FormScreen
      leading="close"
      footer={<Button label={t('email.submit')} isBusy={isSubmitting} onPress={submitEmail} />}
    >
      <SignInIntro icon={faPeopleRoof} title={t('email.title')} message={t('email.message')} />
      <FormTextField
        control={control}
        name="email"
        label={t('email.label')}
        hint={t('email.hint')}
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={() => submitEmail()}
      />
    </FormScreen>
  );
}
