import type { LocationPermission } from '../services/location';
import type { LocationIssue } from './locationSelectors';
import { locatingFailed, locatingStarted, positionFound } from './slices/location';
import { permissionAnswered } from './slices/searchArea';
import type { AppThunk } from './types';

/** Checks the permission and reads the position. Shows no prompt. */
export function refreshLocation(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) =>
    dispatch(locateDevice(await services.location.checkPermission()));
}

/** Runs the next action of an issue: the system prompt, a settings screen or another attempt. */
export function resolveLocationIssue(issue: LocationIssue): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { linking, location } }) => {
    switch (issue) {
      case 'approximate':
        return linking.openAppSettings();
      case 'servicesOff':
        return location.openLocationSettings();
      case 'timeout':
      case 'outsideCoverage':
        return dispatch(refreshLocation());
      default: {
        // A blocked permission is requested too, since it may have been reset in Settings.
        const permission = await location.requestPermission();
        dispatch(permissionAnswered(permission));
        return issue === 'blocked' && permission === 'blocked'
          ? linking.openAppSettings()
          : dispatch(locateDevice(permission));
      }
    }
  };
}

function locateDevice(permission: LocationPermission): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    if (permission === 'denied' || permission === 'blocked') {
      dispatch(locatingFailed(permission));
      return;
    }
    dispatch(locatingStarted(permission));
    const result = await services.location.getPosition('recent');
    dispatch(
      result.status === 'found' ? positionFound(result.position) : locatingFailed(result.status),
    );
  };
}
