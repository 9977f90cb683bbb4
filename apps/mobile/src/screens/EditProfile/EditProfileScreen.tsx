import type { User } from '@dorobar/shared/api';
import { Button } from '@dorobar/shared/components';
import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/FormScreen';
import { SignInPrompt } from '../../components/SignInPrompt';
import { StateScreen } from '../../components/StateScreen';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { ProfileFields } from '../ProfileSetup/ProfileFields';
import { AvatarField } from './AvatarField';
import { useEditProfileForm } from './useEditProfileForm';

export function EditProfileScreen() {
  const { t } = useTranslation('account');
  const user = useCurrentUser();
  return user ? (
    <EditProfileForm user={user} />
  ) : (
    <StateScreen title={t('edit.title')}>
      <SignInPrompt icon={faUser} title={t('email.title')} message={t('settings.signInHint')} />
    </StateScreen>
  );
}

function EditProfileForm({ user }: { user: User }) {
  const { t } = useTranslation(['account', 'common']);
  const { form, avatarChange, setAvatarChange, submitProfile } = useEditProfileForm(user);
  return (
    <FormProvider {...form}>
      <FormScreen
        title={t('edit.title')}
        footer={
          <Button
            label={t('common:actions.save')}
            isBusy={form.formState.isSubmitting}
            onPress={submitProfile}
          />
        }
      >
        <AvatarField user={user} change={avatarChange} onChange={setAvatarChange} />
        <ProfileFields />
      </FormScreen>
    </FormProvider>
  );
}
