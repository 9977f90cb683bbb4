import { isApiError, type Place } from '@dorobar/shared/api';
import { useFormatters } from '@dorobar/shared/format';
import type { Coordinates } from '@dorobar/shared/geo';
import { getDistanceMeters } from '@dorobar/shared/geo';
import { useErrorMessage } from '@dorobar/shared/i18n';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { v4 as generateUuid } from 'uuid';
import { usePrompts } from '../../../components/PromptProvider';
import { usePositionRequest } from '../../../hooks/usePositionRequest';
import { useRequireSignIn } from '../../../hooks/useRequireSignIn';
import { useCreateCheckInMutation } from '../../../store/endpoints/checkIns';
import { selectIsOnline } from '../../../store/slices/connectivity';
import type { RootState } from '../../../store/types';

/** Runs a check-in: sign-in, a precise position, then the request. Each failure opens a prompt. */
export function useCheckIn(place: Place, openRoute: () => void) {
  const { t } = useTranslation(['checkIn', 'common', 'app', 'place']);
  const { formatDistance } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const { confirm } = usePrompts();
  const requireSignIn = useRequireSignIn();
  const store = useStore<RootState>();
  const idempotencyKey = useRef<string>(undefined);
  const [createCheckIn, { data: checkIn, isLoading, reset }] = useCreateCheckInMutation();
  const { requestPosition, isLocating } = usePositionRequest({
    isPrecise: true,
    purpose: t('locationPurpose'),
    onFound: submitCheckIn,
    onFailure: confirm,
  });

  function attemptCheckIn() {
    // Read from the store, because this can run after sign-in or from a prompt.
    if (selectIsOnline(store.getState())) {
      requestPosition();
    } else {
      offerRetry(t('app:offline.required'));
    }
  }

  function offerRetry(message: string) {
    confirm({
      title: t('failed'),
      message,
      confirmLabel: t('common:actions.retry'),
      onConfirm: attemptCheckIn,
    });
  }

  async function submitCheckIn({ lat, lng }: Coordinates) {
    idempotencyKey.current ??= generateUuid();
    const { error } = await createCheckIn({
      placeId: place.id,
      lat,
      lng,
      idempotencyKey: idempotencyKey.current,
    });
    if (!error) {
      idempotencyKey.current = undefined;
    } else if (isApiError(error) && error.code === 'too_far') {
      const distance = formatDistance(getDistanceMeters({ lat, lng }, place));
      confirm({
        title: t('tooFar'),
        message: t('distance', { distance }),
        confirmLabel: t('place:route'),
        cancelLabel: t('common:actions.close'),
        onConfirm: openRoute,
      });
    } else {
      offerRetry(getErrorMessage(error));
    }
  }

  return {
    startCheckIn: () => requireSignIn(attemptCheckIn),
    isBusy: isLocating || isLoading,
    checkIn,
    dismissCheckIn: reset,
  };
}
