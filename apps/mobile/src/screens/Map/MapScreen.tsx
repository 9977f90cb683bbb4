import { LocationGate } from '../../components/LocationGate';
import { useServices } from '../../services';
import { MapBrowser } from './MapBrowser';
import { PlaceListView } from './PlaceListView';

export function MapScreen() {
  const { MapView } = useServices();
  return (
    <LocationGate>
      {origin => {
        // Choosing another neighborhood resets the viewport; a moving device does not.
        const key = origin.source === 'device' ? origin.source : origin.neighborhood?.id;
        return MapView ? (
          <MapBrowser key={key} MapView={MapView} origin={origin} />
        ) : (
          <PlaceListView key={key} origin={origin} />
        );
      }}
    </LocationGate>
  );
}
