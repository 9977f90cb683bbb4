import type { TransitStop } from '@dorobar/shared/api';
import { Divider, Icon, ListRow, Text } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { SCREEN_MARGIN, transitAppearances } from '@dorobar/shared/theme';
import { faPersonWalking } from '@fortawesome/free-solid-svg-icons/faPersonWalking';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SectionHeading } from './SectionHeading';

const WALKING_METERS_PER_MINUTE = 75;

function getWalkingMinutes(distanceMeters: number): number {
  return Math.max(1, Math.round(distanceMeters / WALKING_METERS_PER_MINUTE));
}

export function TransitStops({ stops }: { stops: TransitStop[] }) {
  const { t } = useTranslation('place');
  return (
    <>
      <SectionHeading title={t('transit.title')} />
      {stops.map(stop => (
        <TransitStopRow key={stop.id} stop={stop} />
      ))}
      {stops.length === 0 && (
        <Text variant="bodySmall" color="textMuted" style={styles.empty}>
          {t('transit.empty')}
        </Text>
      )}
    </>
  );
}

function TransitStopRow({ stop }: { stop: TransitStop }) {
  const { t } = useTranslation('place');
  const { formatDistance, formatName } = useFormatters();
  const { icon, color } = transitAppearances[stop.kind];
  return (
    <View accessible>
      <ListRow
        title={formatName(stop)}
        subtitle={t(`transit.${stop.kind}`)}
        leading={
          <View style={[styles.tile, { backgroundColor: color }]}>
            <Icon icon={icon} size={17} color="onFill" />
          </View>
        }
        trailing={
          <View>
            <Text variant="bodySmall" weight="semibold" align="end" isLabel>
              {formatDistance(stop.distanceMeters)}
            </Text>
            <View style={styles.walkingTime}>
              <Icon icon={faPersonWalking} size={11} color="textMuted" />
              <Text variant="caption" color="textMuted" isLabel>
                {t('transit.walkingTime', { minutes: getWalkingMinutes(stop.distanceMeters) })}
              </Text>
            </View>
          </View>
        }
      />
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { paddingHorizontal: SCREEN_MARGIN },
  tile: { width: 36, height: 36, alignItems: 'center', justifyContent: 'center', borderRadius: 10 },
  walkingTime: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: 3 },
});
