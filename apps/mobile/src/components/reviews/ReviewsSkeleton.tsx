import { Skeleton, SkeletonBlock } from '@dorobar/shared/components';
import { radii, SCREEN_MARGIN } from '@dorobar/shared/theme';
import { StyleSheet, View } from 'react-native';

export function ReviewsSkeleton({ rowCount = 3 }: { rowCount?: number }) {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.review}>
          <View style={styles.header}>
            <SkeletonBlock width={40} height={40} radius={radii.pill} />
            <SkeletonBlock width="40%" height={14} />
          </View>
          <SkeletonBlock width="30%" />
          <SkeletonBlock />
          <SkeletonBlock width="70%" />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  review: { gap: 12, padding: SCREEN_MARGIN },
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
});
