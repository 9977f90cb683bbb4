import type { MapPin } from '@dorobar/shared/api';
import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { createRef, type ComponentType, type Ref } from 'react';
import type { MapHandle, MapViewProps } from '../../map';
import { createNativeMapView } from './createNativeMapView';
import { buildDigitShape } from './markerShapes';

const mockSetCamera = jest.fn();

jest.mock('@rnmapbox/maps', () => ({
  setAccessToken: jest.fn(async () => null),
  setTelemetryEnabled: jest.fn(),
  Camera({ ref }: { ref: Ref<unknown> }) {
    jest.requireActual('react').useImperativeHandle(ref, () => ({ setCamera: mockSetCamera }));
    return null;
  },
  MapView: 'MapView',
  Images: 'Images',
  Image: 'StyleImage',
  ShapeSource: 'ShapeSource',
  CircleLayer: 'CircleLayer',
  SymbolLayer: 'SymbolLayer',
}));

const cafePin: MapPin = { id: 'cafe', categoryId: 'cafe', lat: 35.7, lng: 51.4 };
const gymPin: MapPin = { id: 'gym', categoryId: 'gym', lat: 35.7002, lng: 51.4 };
const cluster = { lat: 35.8, lng: 51.5, placeCount: 24 };
const features = { pins: [cafePin, gymPin], clusters: [cluster] };

async function renderMap(props: Partial<MapViewProps> = {}) {
  const MapView = createNativeMapView('pk.test') as ComponentType<MapViewProps>;
  await renderAsync(
    <MapView initialCamera={{ lat: 35.7, lng: 51.4, zoom: 14 }} features={features} {...props} />,
  );
}

const getMap = () => screen.UNSAFE_getByProps({ projection: 'mercator' });
const getSource = (id: string) =>
  screen.UNSAFE_root.find(({ props }) => props.id === id && 'shape' in props);

beforeEach(() => jest.clearAllMocks());

it.each([undefined, ''])('returns null for the access token %p', accessToken => {
  expect(createNativeMapView(accessToken)).toBeNull();
  expect(setAccessToken).not.toHaveBeenCalled();
});

it('sets the access token and turns telemetry off', async () => {
  await renderMap();

  expect(setAccessToken).toHaveBeenCalledWith('pk.test');
  expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
});

it('mounts no map until the access token is set', async () => {
  jest.mocked(setAccessToken).mockReturnValueOnce(new Promise(() => undefined));

  await renderMap();

  expect(screen.toJSON()).toBeNull();
});

it('draws a pin at [lng, lat] with an image that the style has', async () => {
  await renderMap();

  const [{ geometry, properties }] = getSource('pin').props.shape.features;
  expect(geometry.coordinates).toEqual([51.4, 35.7]);
  expect(screen.UNSAFE_queryByProps({ name: properties.image })).not.toBeNull();
});

it('draws a count as centered digit images in the interface language', () => {
  const digits = buildDigitShape([cluster], 'fa').features.map(({ properties }) => properties);

  expect(digits).toMatchObject([
    { image: 'dorobar-۲', offset: [-3.75, 1] },
    { image: 'dorobar-۴', offset: [3.75, 1] },
  ]);
});

it('reports the pin nearest to a press', async () => {
  const onPinPress = jest.fn();
  await renderMap({ onPinPress });

  fireEvent.press(getSource('pin'), { coordinates: { latitude: 35.70015, longitude: 51.4 } });

  expect(onPinPress).toHaveBeenCalledWith(gymPin);
});

it('reports a pressed cluster', async () => {
  const onClusterPress = jest.fn();
  await renderMap({ onClusterPress });

  fireEvent.press(getSource('cluster'), { coordinates: { latitude: 35.8, longitude: 51.5 } });

  expect(onClusterPress).toHaveBeenCalledWith(cluster);
});

it('reports only the last viewport of a camera movement', async () => {
  const onViewportChange = jest.fn();
  await renderMap({ onViewportChange });

  for (const zoom of [12, 13]) {
    fireEvent(getMap(), 'cameraChanged', {
      properties: { center: [51.4, 35.7], zoom, bounds: { sw: [51, 35], ne: [52, 36] } },
    });
  }
  act(() => jest.runAllTimers());

  expect(onViewportChange.mock.calls).toEqual([
    [{ lat: 35.7, lng: 51.4, zoom: 13, west: 51, south: 35, east: 52, north: 36 }],
  ]);
});

it('moves the camera through its ref', async () => {
  const ref = createRef<MapHandle>();
  await renderMap({ ref });

  ref.current?.moveCamera(cluster, 16);

  expect(mockSetCamera).toHaveBeenCalledWith(
    expect.objectContaining({ centerCoordinate: [51.5, 35.8], zoomLevel: 16 }),
  );
});

it('switches to a bundled style when the remote style fails', async () => {
  await renderMap();

  fireEvent(getMap(), 'mapLoadingError');

  expect(getMap().props.styleURL).toBeUndefined();
  expect(JSON.parse(getMap().props.styleJSON).layers).toMatchObject([{ type: 'background' }]);
});

it('keeps a loaded style and reports a failed tile', async () => {
  const onTileError = jest.fn();
  await renderMap({ onTileError });
  fireEvent(getMap(), 'didFinishLoadingStyle');

  fireEvent(getMap(), 'mapLoadingError');

  expect(getMap().props.styleURL).toMatch(/^mapbox:/);
  expect(onTileError).toHaveBeenCalled();
});

it('keeps the logo and the attribution above bottomInset', async () => {
  await renderMap({ bottomInset: 120 });

  expect(getMap().props.logoPosition.bottom).toBeGreaterThan(120);
  expect(getMap().props.attributionPosition.bottom).toBeGreaterThan(120);
});
