import type { Coordinates } from '@dorobar/shared/geo';
import { useRef, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { usePrompts } from '../../components/PromptProvider';
import { usePositionRequest } from '../../hooks/usePositionRequest';
import { zoomLevels, type MapHandle, type MapViewport } from '../../services/map';
import { useAppDispatch } from '../../store/hooks';
import { refreshLocation } from '../../store/locationThunks';

const ZOOM_STEP = 2;

export function useMapCamera(origin: Coordinates) {
  const dispatch = useAppDispatch();
  const { confirm } = usePrompts();
  const mapRef = useRef<MapHandle>(null);
  const [viewport, setViewport] = useState<MapViewport>();
  const camera = viewport ?? { lat: origin.lat, lng: origin.lng, zoom: zoomLevels.neighborhood };
  const { requestPosition, isLocating } = usePositionRequest({
    isPrecise: false,
    onFound(position) {
      moveCamera(position, Math.max(camera.zoom, zoomLevels.neighborhood));
      void dispatch(refreshLocation());
    },
    onFailure: confirm,
  });

  function moveCamera(center: Coordinates, zoom?: number) {
    mapRef.current?.moveCamera(center, zoom);
  }

  return {
    mapRef,
    camera,
    viewport,
    isLocating,
    moveCamera,
    centerOnDevice: requestPosition,
    updateViewport: (next: MapViewport) =>
      setViewport(current => (shallowEqual(current, next) ? current : next)),
    zoomIn: (center: Coordinates) =>
      moveCamera(center, Math.min(camera.zoom + ZOOM_STEP, zoomLevels.max)),
    zoomOut:
      camera.zoom > zoomLevels.min
        ? () => moveCamera(camera, Math.max(camera.zoom - ZOOM_STEP, zoomLevels.min))
        : undefined,
  };
}
