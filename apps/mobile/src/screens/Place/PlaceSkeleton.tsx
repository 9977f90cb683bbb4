import { Skeleton, SkeletonBlock } from '@dorobar/shared/components';
import { radii, SCREEN_MARGIN } from '@dorobar/shared/theme';
import { StyleSheet, View } from 'react-native';

const LINE_WIDTHS = ['70%', '40%', '50%', '85%', '60%'] as const;

export function PlaceSkeleton({ hasHeader }: { hasHeader: boolean }) {
  return (
    <Skeleton style={styles.page}>
      {hasHeader && (
        <View style={styles.header}>
          <SkeletonBlock height={140} radius={radii.card} />
          <SkeletonBlock width="60%" height={24} />
          <SkeletonBlock width="80%" />
          <SkeletonBlock height={60} radius={radii.control} />
        </View>
      )}
      <SkeletonBlock height={24} />
      {LINE_WIDTHS.map(width => (
        <View key={width} style={styles.row}>
          <SkeletonBlock width={20} height={20} radius={radii.pill} />
          <SkeletonBlock width={width} height={14} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  page: { gap: 28, padding: SCREEN_MARGIN },
  header: { gap: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});
