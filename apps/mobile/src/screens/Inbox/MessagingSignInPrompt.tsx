import { faComments } from '@fortawesome/free-solid-svg-icons/faComments';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SignInPrompt } from '../../components/SignInPrompt';
import { useBottomInset } from '../../hooks/useBottomInset';

export function MessagingSignInPrompt() {
  const { t } = useTranslation('messaging');
  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom: useBottomInset() }]}>
      <SignInPrompt
        icon={faComments}
        title={t('signedOut.title')}
        message={t('signedOut.message')}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
