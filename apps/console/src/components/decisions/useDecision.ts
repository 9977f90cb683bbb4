import { useFormatters } from '@dorobar/shared/format';
import { useErrorMessage } from '@dorobar/shared/i18n';
import { useContext, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { api } from '../../store/api';
import { decisionOperations, isDecisionObsolete, type Decision } from '../../store/decisions';
import { toastShown } from '../../store/toast';
import { DetailFocusContext } from '../splitView/DetailFocusContext';

/**
 * Submits a decision and announces its outcome. onDecided runs once the item has an outcome,
 * also another moderator's, unless a different item was selected during the request.
 */
export function useDecision(targetName: string, onDecided?: () => void) {
  const { t } = useTranslation('console');
  const { joinDetails } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const dispatch = useDispatch();
  const focusDetail = useContext(DetailFocusContext);
  const [sendDecision, { isLoading, isSuccess, error, originalArgs, reset }] =
    api.useSubmitDecisionMutation();
  const isDecided = isSuccess || isDecisionObsolete(error);

  const handleDecided = useEffectEvent(() => {
    focusDetail();
    onDecided?.();
  });

  useEffect(() => {
    if (isDecided) {
      handleDecided();
    }
  }, [isDecided]);

  async function submitDecision(decision: Decision) {
    const result = await sendDecision(decision);
    if (!result.error) {
      const { action } = decisionOperations[decision.operation];
      const message = joinDetails(t(`auditActions.${action}`), targetName);
      dispatch(toastShown({ tone: 'success', message }));
    } else if (isDecisionObsolete(result.error)) {
      const message = t('decisionObsolete', {
        cause: getErrorMessage(result.error),
        name: targetName,
      });
      dispatch(toastShown({ tone: 'warning', message }));
    }
  }

  return {
    submitDecision,
    isDecided,
    pendingOperation: isLoading ? originalArgs?.operation : undefined,
    error: isDecided ? undefined : error,
    clearError: reset,
  };
}
