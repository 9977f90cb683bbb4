import type { CategoryId, Place } from '@dorobar/shared/api';
import { Skeleton, Text } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { getDistanceMeters, type Coordinates } from '@dorobar/shared/geo';
import { categoryAppearances, createThemedStyles, radii, useTheme } from '@dorobar/shared/theme';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { api } from '../../store/api';
import { ErrorBanner } from '../ErrorBanner';
import { createProjection, getCenter, MAP_HEIGHT, MAP_WIDTH } from './projection';

interface NeighborhoodMapProps {
  place: Place;
  /** Draws the pin here, with a line from the position of place. */
  suggestedPosition?: Coordinates;
}

/** The pin within its neighborhood's outline or, without a boundary, relative to the center. */
export function NeighborhoodMap({ place, suggestedPosition }: NeighborhoodMapProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation('console');
  const { formatName, formatDistance } = useFormatters();
  const {
    currentData: neighborhood,
    error,
    refetch,
  } = api.useGetNeighborhoodQuery(place.neighborhoodId);
  if (!neighborhood) {
    return error ? (
      <ErrorBanner error={error} onRetry={refetch} />
    ) : (
      <Skeleton style={styles.map}>{null}</Skeleton>
    );
  }

  const position = suggestedPosition ?? place;
  const center = getCenter(neighborhood);
  const { projectPoint, outlinePath } = createProjection(neighborhood, [place, position]);
  const pin = projectPoint(position);
  const lineStart = projectPoint(suggestedPosition ? place : center);
  const name = formatName(neighborhood);
  const distance = formatDistance(getDistanceMeters(center, position));
  return (
    <View style={styles.map}>
      <svg
        role="img"
        aria-label={t('place.mapLabel', { name })}
        viewBox={`0 0 ${MAP_WIDTH} ${MAP_HEIGHT}`}
      >
        <path
          d={outlinePath}
          fill={colors.accentTint}
          fillRule="evenodd"
          stroke={colors.accent}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
        {(suggestedPosition || !outlinePath) && (
          <g stroke={colors.textMuted} strokeWidth={1.5}>
            <line x1={lineStart.x} y1={lineStart.y} x2={pin.x} y2={pin.y} strokeDasharray="4 4" />
            <circle cx={lineStart.x} cy={lineStart.y} r={5} fill={colors.background} />
          </g>
        )}
        <CategoryPin categoryId={place.categoryId} {...pin} />
      </svg>
      <Text variant="caption" color="textMuted" style={styles.caption}>
        {outlinePath ? name : t('place.noBoundary', { name, distance })}
      </Text>
    </View>
  );
}

function CategoryPin({ categoryId, x, y }: { categoryId: CategoryId; x: number; y: number }) {
  const { colors } = useTheme();
  const { icon, color } = categoryAppearances[categoryId];
  const [width, height, , , path] = icon.icon;
  return (
    <g transform={`translate(${x} ${y})`}>
      <circle r={15} fill={color} stroke={colors.onFill} strokeWidth={2.5} />
      <svg x={-8} y={-8} width={16} height={16} viewBox={`0 0 ${width} ${height}`}>
        <path d={String(path)} fill={colors.onFill} />
      </svg>
    </g>
  );
}

const useStyles = createThemedStyles(colors => ({
  map: {
    aspectRatio: MAP_WIDTH / MAP_HEIGHT,
    width: '100%',
    maxHeight: 260,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.mapBackground,
  },
  caption: { position: 'absolute', start: 10, end: 10, bottom: 4 },
}));
