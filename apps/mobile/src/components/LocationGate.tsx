import { Skeleton, SkeletonBlock, SkeletonRows, Text } from '@dorobar/shared/components';
import { MIN_TOUCH_SIZE, radii, SCREEN_MARGIN } from '@dorobar/shared/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLocationIssue } from '../hooks/useLocationIssue';
import { useSearchOrigin, type SearchOrigin } from '../hooks/useSearchOrigin';
import { LocationSetup } from './location/LocationSetup';
import { OfflineBanner } from './OfflineBanner';
import { Screen } from './Screen';

interface LocationGateProps {
  children: (origin: SearchOrigin) => ReactNode;
  /** Replaces the gate's own screen while there is no origin. */
  fallback?: ReactNode;
}

/**
 * Shows the explanation, the locating skeleton or the neighborhood picker until there is an origin.
 * Those states have their own Screen, so the caller's Screen goes inside children.
 */
export function LocationGate({ children, fallback = <MissingOriginScreen /> }: LocationGateProps) {
  const origin = useSearchOrigin();
  return origin ? children(origin) : fallback;
}

function MissingOriginScreen() {
  const issue = useLocationIssue();
  return (
    <Screen>
      <OfflineBanner />
      {issue ? <LocationSetup {...issue} /> : <LocatingSkeleton />}
    </Screen>
  );
}

function LocatingSkeleton() {
  const { t } = useTranslation('location');
  return (
    <>
      <Text variant="secondary" weight="semibold" color="textMuted" style={styles.status}>
        {t('locating')}
      </Text>
      <Skeleton style={styles.header}>
        <SkeletonBlock width="36%" height={28} />
        <SkeletonBlock height={MIN_TOUCH_SIZE} radius={radii.control} />
      </Skeleton>
      <SkeletonRows />
    </>
  );
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 12 },
  header: { gap: 16, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
});
