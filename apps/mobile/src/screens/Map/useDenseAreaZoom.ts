import { useEffect, useEffectEvent, useRef } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';

/** With more places than this, the first view holds clusters and hardly any pin. */
const MAX_SPARSE_PLACE_COUNT = 150;

/** Calls zoomIn once when the first loaded view is dense. Offline, no closer pins could be loaded. */
export function useDenseAreaZoom(placeCount: number | undefined, zoomIn: () => void) {
  const isOnline = useIsOnline();
  const isFirstView = useRef(true);
  const handleLoadedView = useEffectEvent((loadedCount: number) => {
    if (isFirstView.current && isOnline && loadedCount > MAX_SPARSE_PLACE_COUNT) {
      zoomIn();
    }
    isFirstView.current = false;
  });

  useEffect(() => {
    if (placeCount !== undefined) {
      handleLoadedView(placeCount);
    }
  }, [placeCount]);
}
