import { Button, EmptyState, type IconDefinition } from '@dorobar/shared/components';
import { useTranslation } from 'react-i18next';
import { useRequireSignIn } from '../hooks/useRequireSignIn';

interface SignInPromptProps {
  icon: IconDefinition;
  title: string;
  message: string;
}

/** The signed-out state of a screen that needs an account. */
export function SignInPrompt(props: SignInPromptProps) {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();
  return (
    <EmptyState {...props}>
      <Button label={t('actions.signIn')} onPress={requireSignIn} />
    </EmptyState>
  );
}
