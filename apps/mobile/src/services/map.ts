import type { Coordinates } from './location';

export interface MapViewProps {
  initialCenter: Coordinates;
}
