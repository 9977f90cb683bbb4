import { useLanguage } from '@dorobar/shared/i18n';
import { useTheme } from '@dorobar/shared/theme';
import GeoJSON from 'ol/format/GeoJSON';
import VectorImageLayer from 'ol/layer/VectorImage';
import type OlMap from 'ol/Map';
import VectorSource from 'ol/source/Vector';
import { useEffect, useState } from 'react';
import { createBasemapStyle } from './basemapStyle';
import { createFictionalSource } from './fictionalStreets';

interface Basemap {
  source: VectorSource;
  attribution?: string;
}

let basemapRequest: Promise<Basemap> | undefined;

/** The Vite server answers 204 when DEV_DATA_DIR is not set. */
async function loadBasemap(): Promise<Basemap> {
  const response = await fetch('/basemap.geojson');
  if (response.status === 204) {
    return { source: createFictionalSource() };
  }
  const features = new GeoJSON().readFeatures(await response.json(), {
    featureProjection: 'EPSG:3857',
  });
  return { source: new VectorSource({ features }), attribution: '© OpenStreetMap contributors' };
}

/** Draws streets and parks on map while isVisible, and returns their attribution. */
export function useBasemap(map: OlMap, isVisible: boolean): string | undefined {
  const { scheme } = useTheme();
  const language = useLanguage();
  const [basemap, setBasemap] = useState<Basemap>();

  useEffect(() => {
    basemapRequest ??= loadBasemap();
    void basemapRequest.then(setBasemap);
  }, []);

  useEffect(() => {
    if (!basemap || !isVisible) {
      return;
    }
    const layer = new VectorImageLayer({
      source: basemap.source,
      style: createBasemapStyle(scheme, language),
      declutter: true,
      imageRatio: 1.5,
    });
    map.addLayer(layer);
    return () => {
      map.removeLayer(layer);
      layer.dispose();
    };
  }, [basemap, isVisible, language, map, scheme]);

  return basemap?.attribution;
}
