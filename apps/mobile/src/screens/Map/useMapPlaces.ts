import type { CategoryId, MapFeatures } from '@dorobar/shared/api';
import type { Coordinates } from '@dorobar/shared/geo';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { clampBounds, containsPoint } from '../../geo/viewport';
import type { MapViewport } from '../../services/map';
import { useGetMapPinsQuery, useListMapPlacesInfiniteQuery } from '../../store/endpoints/map';

export type MapPlaces = ReturnType<typeof useMapPlaces>;

/** The filters, pins and place list of a viewport. Distances are measured from origin. */
export function useMapPlaces(viewport: MapViewport | undefined, origin: Coordinates) {
  const [category, setCategory] = useState<CategoryId>();
  const [isNearestFirst, setIsNearestFirst] = useState(false);
  const area = viewport && { ...clampBounds(viewport), category };
  const sort = isNearestFirst ? 'distance' : 'rating';
  const pinsQuery = useGetMapPinsQuery(area ? { ...area, zoom: viewport.zoom } : skipToken);
  const listQuery = useListMapPlacesInfiniteQuery(
    area ? { ...area, lat: origin.lat, lng: origin.lng, sort } : skipToken,
  );
  // The previous pins stay on the map while the next ones load.
  const features = pinsQuery.isError ? pinsQuery.currentData : pinsQuery.data;

  return {
    category,
    setCategory,
    isNearestFirst,
    setIsNearestFirst,
    features,
    placeCount: features && viewport && countPlaces(features, viewport),
    pinsError: pinsQuery.isError ? pinsQuery.error : undefined,
    refetchPins: pinsQuery.refetch,
    listQuery,
  };
}

/** The server also returns features just outside the viewport, which are not counted. */
function countPlaces({ pins, clusters }: MapFeatures, viewport: MapViewport): number {
  const isVisible = (point: Coordinates) => containsPoint(viewport, point);
  return clusters
    .filter(isVisible)
    .reduce((total, { placeCount }) => total + placeCount, pins.filter(isVisible).length);
}
