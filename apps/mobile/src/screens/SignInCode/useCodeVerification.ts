import { isApiError } from '@dorobar/shared/api';
import { useErrorMessage } from '@dorobar/shared/i18n';
import { useState } from 'react';
import { useFinishSignIn } from '../../hooks/useRequireSignIn';
import { useAppNavigation } from '../../navigation/types';
import { useVerifyCodeMutation } from '../../store/endpoints/account';
import { useAppDispatch } from '../../store/hooks';
import { startSession } from '../../store/sessionThunks';
import { CODE_LENGTH } from './CodeInput';

/** Holds the typed code and exchanges it for a session once it is complete. */
export function useCodeVerification(email: string) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const finishSignIn = useFinishSignIn();
  const getErrorMessage = useErrorMessage();
  const [verifyCode] = useVerifyCodeMutation();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isVerifying, setIsVerifying] = useState(false);

  async function submitCode(completeCode: string) {
    setErrorMessage(undefined);
    setIsVerifying(true);
    try {
      const session = await verifyCode({ email, code: completeCode }).unwrap();
      // Leaving the screen during a slow request cancels the sign-in.
      if (navigation.isFocused()) {
        await dispatch(startSession(session));
        finishSignIn();
      }
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
      // After any other failure, the same code can be sent again.
      if (isApiError(error) && error.code === 'invalid_code') {
        setCode('');
      }
    }
    setIsVerifying(false);
  }

  function changeCode(nextCode: string) {
    if (isVerifying) {
      return;
    }
    setCode(nextCode);
    setErrorMessage(undefined);
    if (nextCode.length === CODE_LENGTH) {
      void submitCode(nextCode);
    }
  }

  return { code, errorMessage, isVerifying, changeCode, submitCode };
}
