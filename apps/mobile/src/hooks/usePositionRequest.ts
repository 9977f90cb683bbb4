import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../services';
import type { LocationPermission, LocationService, Position } from '../services/location';

/** A fix with a larger error cannot tell one block from the next. */
const MAX_PRECISE_ACCURACY_METERS = 200;

type PositionFailure = 'denied' | 'blocked' | 'approximate' | 'servicesOff' | 'timeout';

/** Describes why there is no position, and the action that resolves it. */
export interface PositionPrompt {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
}

interface PositionRequestOptions {
  /** Requires a fresh fix and the precise permission. */
  isPrecise: boolean;
  /** The explanation that precedes the system's permission prompt. */
  purpose?: string;
  onFound: (position: Position) => void;
  onFailure: (prompt: PositionPrompt) => void;
}

/** Reads the device position once, in response to a press. */
export function usePositionRequest({
  isPrecise,
  purpose,
  onFound,
  onFailure,
}: PositionRequestOptions) {
  const { t } = useTranslation(['map', 'common']);
  const { location, linking } = useServices();
  const [isLocating, setIsLocating] = useState(false);

  async function locateDevice(permission: Promise<LocationPermission>) {
    setIsLocating(true);
    const result = await readPosition(location, await permission, isPrecise);
    setIsLocating(false);
    if (typeof result !== 'string') {
      onFound(result);
      return;
    }
    onFailure({
      title: t(`position.titles.${result}`),
      message:
        result === 'denied' ? (purpose ?? t('position.purpose')) : t(`position.messages.${result}`),
      ...getRecoveryAction(result),
    });
  }

  function requestPosition() {
    void locateDevice(location.checkPermission());
  }

  function getRecoveryAction(failure: PositionFailure) {
    switch (failure) {
      case 'denied':
        return {
          confirmLabel: t('position.allow'),
          onConfirm: () => void locateDevice(location.requestPermission()),
        };
      case 'timeout':
        return { confirmLabel: t('common:actions.retry'), onConfirm: requestPosition };
      default:
        return {
          confirmLabel: t('common:actions.openSettings'),
          onConfirm: () =>
            void (failure === 'servicesOff'
              ? location.openLocationSettings()
              : linking.openAppSettings()),
        };
    }
  }

  return { requestPosition, isLocating };
}

async function readPosition(
  location: LocationService,
  permission: LocationPermission,
  isPrecise: boolean,
): Promise<Position | PositionFailure> {
  if (
    permission === 'denied' ||
    permission === 'blocked' ||
    (isPrecise && permission === 'approximate')
  ) {
    return permission;
  }
  const result = await location.getPosition(isPrecise ? 'fresh' : 'recent');
  if (result.status !== 'found') {
    return result.status;
  }
  return isPrecise && result.position.accuracyMeters > MAX_PRECISE_ACCURACY_METERS
    ? 'timeout'
    : result.position;
}
