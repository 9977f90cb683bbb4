import { faComments } from '@fortawesome/free-solid-svg-icons/faComments';
import { useTranslation } from 'react-i18next';
import { SignInPrompt } from '../../components/SignInPrompt';
import { StateView } from '../../components/StateView';

export function MessagingSignInPrompt() {
  const { t } = useTranslation('messaging');
  return (
    <StateView>
      <SignInPrompt
        icon={faComments}
        title={t('signedOut.title')}
        message={t('signedOut.message')}
      />
    </StateView>
  );
}
