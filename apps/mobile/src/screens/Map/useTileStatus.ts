import { useState } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';

/** Tracks tile failures. mapKey changes to reload the map, on request or when the device reconnects. */
export function useTileStatus() {
  const isOnline = useIsOnline();
  const [wasOnline, setWasOnline] = useState(isOnline);
  const [hasFailed, setHasFailed] = useState(false);
  const [mapKey, setMapKey] = useState(0);

  function reloadMap() {
    setHasFailed(false);
    setMapKey(mapKey + 1);
  }

  if (isOnline !== wasOnline) {
    setWasOnline(isOnline);
    if (isOnline && hasFailed) {
      reloadMap();
    }
  }

  return { mapKey, hasFailed, reloadMap, reportFailure: () => setHasFailed(true) };
}
