import { Banner } from '@dorobar/shared/components';
import { radii, SCREEN_MARGIN } from '@dorobar/shared/theme';
import { faWifi } from '@fortawesome/free-solid-svg-icons/faWifi';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OfflineBanner } from '../../components/OfflineBanner';
import { RetryBanner } from '../../components/RetryBanner';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { MapPlaces } from './useMapPlaces';

interface MapNoticeProps {
  places: MapPlaces;
  haveTilesFailed: boolean;
  onReloadMap: () => void;
}

/** Shows at most one banner: no connection, failed pins or failed tiles. */
export function MapNotice({ places, haveTilesFailed, onReloadMap }: MapNoticeProps) {
  const { t } = useTranslation(['map', 'common']);
  if (!useIsOnline()) {
    return <OfflineBanner style={styles.banner} />;
  }
  if (places.pinsError) {
    return <RetryBanner error={places.pinsError} onRetry={places.refetchPins} />;
  }
  return (
    haveTilesFailed && (
      <Banner
        icon={faWifi}
        message={t('tilesFailed')}
        action={{ label: t('common:actions.retry'), onPress: onReloadMap }}
        style={styles.banner}
      />
    )
  );
}

const styles = StyleSheet.create({
  banner: { marginTop: 4, marginHorizontal: SCREEN_MARGIN, borderRadius: radii.control },
});
