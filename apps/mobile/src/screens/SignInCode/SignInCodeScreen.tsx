import { Button } from '@dorobar/shared/components';
import { faEnvelopeOpenText } from '@fortawesome/free-solid-svg-icons/faEnvelopeOpenText';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FieldErrorText } from '../../components/FieldErrorText';
import { FormScreen } from '../../components/FormScreen';
import type { StackScreenProps } from '../../navigation/types';
import { SignInIntro } from '../SignIn/SignInIntro';
import { CODE_LENGTH, CodeInput } from './CodeInput';
import { ResendButton } from './ResendButton';
import { useCodeVerification } from './useCodeVerification';

export function SignInCodeScreen({ navigation, route }: StackScreenProps<'SignInCode'>) {
  const { email } = route.params;
  const { t } = useTranslation(['account', 'common']);
  const { code, errorMessage, isVerifying, changeCode, submitCode } = useCodeVerification(email);
  return (
    <FormScreen
      footer={
        <Button
          label={t('common:actions.continue')}
          isBusy={isVerifying}
          isDisabled={code.length < CODE_LENGTH}
          onPress={() => submitCode(code)}
        />
      }
    >
      <SignInIntro
        icon={faEnvelopeOpenText}
        title={t('code.title')}
        message={t('code.message', { email })}
      />
      <View style={styles.field}>
        <CodeInput code={code} isInvalid={!!errorMessage} onChange={changeCode} />
        <FieldErrorText message={errorMessage} />
      </View>
      <View>
        <ResendButton email={email} onResent={() => changeCode('')} />
        <Button
          label={t('code.changeEmail')}
          variant="plain"
          isCompact
          onPress={navigation.goBack}
        />
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
});
