import { Banner } from '@dorobar/shared/components';
import { faCloudArrowUp } from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';
import { faWifi } from '@fortawesome/free-solid-svg-icons/faWifi';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useIsOnline } from '../hooks/useIsOnline';

interface OfflineBannerProps {
  /** What the screen does offline: shows cached data, queues the write, or needs a connection. */
  kind?: 'cached' | 'queued' | 'required';
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing while the device is online. */
export function OfflineBanner({ kind = 'cached', style }: OfflineBannerProps) {
  const { t } = useTranslation('app');
  if (useIsOnline()) {
    return null;
  }
  return (
    <Banner
      icon={kind === 'queued' ? faCloudArrowUp : faWifi}
      message={t(`offline.${kind}`)}
      style={[styles.banner, style]}
    />
  );
}

const styles = StyleSheet.create({
  banner: { justifyContent: 'center', borderRadius: 0 },
});
