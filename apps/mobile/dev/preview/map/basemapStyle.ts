import type { Language } from '@dorobar/shared/api';
import { fontFamilies, palettes, type ColorScheme } from '@dorobar/shared/theme';
import { Fill, Stroke, Style, Text } from 'ol/style';
import type { StyleFunction } from 'ol/style/Style';

const basemapColors = {
  light: {
    park: '#CDEBC5',
    water: '#B7DAF5',
    street: '#FFFFFF',
    avenue: '#FFFFFF',
    highway: '#FBDF9F',
    label: '#7B818C',
  },
  dark: {
    park: '#1C3325',
    water: '#17304A',
    street: '#2A2D33',
    avenue: '#383C44',
    highway: '#57492B',
    label: '#8B919C',
  },
};

/** width is in pixels at REFERENCE_RESOLUTION. Resolutions are in meters per pixel. */
const roadClasses = {
  street: { width: 2, zIndex: 1, maxResolution: 14, maxLabelResolution: 1.5 },
  avenue: { width: 5, zIndex: 2, maxResolution: 80, maxLabelResolution: 5 },
  highway: { width: 6, zIndex: 3, maxResolution: Infinity, maxLabelResolution: 10 },
};
const REFERENCE_RESOLUTION = 4.8;

const roadClassByKind: Record<string, keyof typeof roadClasses> = {
  motorway: 'highway',
  trunk: 'highway',
  primary: 'avenue',
  secondary: 'avenue',
  tertiary: 'street',
  residential: 'street',
  living_street: 'street',
  pedestrian: 'street',
  unclassified: 'street',
};

export function createBasemapStyle(scheme: ColorScheme, language: Language): StyleFunction {
  const colors = basemapColors[scheme];

  function createLabel(text: string | undefined) {
    return new Text({
      text,
      placement: 'line',
      font: `10px ${fontFamilies.regular}`,
      fill: new Fill({ color: colors.label }),
      stroke: new Stroke({ color: palettes[scheme].mapBackground, width: 2 }),
    });
  }

  return (feature, resolution) => {
    const kind: string = feature.get('kind');
    if (kind === 'park' || kind === 'water') {
      return new Style({ fill: new Fill({ color: colors[kind] }) });
    }
    const roadClass = roadClassByKind[kind];
    if (!roadClass || resolution > roadClasses[roadClass].maxResolution) {
      return undefined;
    }
    const { width, zIndex, maxLabelResolution } = roadClasses[roadClass];
    return new Style({
      zIndex,
      stroke: new Stroke({
        color: colors[roadClass],
        width: width * (REFERENCE_RESOLUTION / resolution) ** 0.6,
      }),
      text:
        resolution <= maxLabelResolution
          ? createLabel(feature.get(language === 'fa' ? 'name' : 'nameEn') ?? undefined)
          : undefined,
    });
  };
}
