import { createSelector } from '@reduxjs/toolkit';
import {
  selectIsLocationApproximate,
  selectIsOutsideCoverage,
  selectLocationResult,
} from './slices/location';
import { selectPermissionAnswer } from './slices/searchArea';

export type LocationIssue =
  | 'unrequested'
  | 'denied'
  | 'blocked'
  | 'servicesOff'
  | 'timeout'
  | 'outsideCoverage'
  | 'approximate';

/** Why the device has no current, precise position inside the covered area. */
export const selectLocationIssue = createSelector(
  [
    selectLocationResult,
    selectPermissionAnswer,
    selectIsOutsideCoverage,
    selectIsLocationApproximate,
  ],
  (result, permissionAnswer, isOutsideCoverage, isApproximate): LocationIssue | null => {
    if (result === 'denied' && !permissionAnswer) {
      return 'unrequested';
    }
    // Android reports a blocked permission only as the answer to a request.
    if (result === 'denied' && permissionAnswer === 'blocked') {
      return 'blocked';
    }
    if (result !== 'found') {
      return result;
    }
    if (isOutsideCoverage) {
      return 'outsideCoverage';
    }
    return isApproximate ? 'approximate' : null;
  },
);
