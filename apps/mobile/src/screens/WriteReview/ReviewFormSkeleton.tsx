import { Skeleton, SkeletonBlock } from '@dorobar/shared/components';
import { radii, SCREEN_MARGIN } from '@dorobar/shared/theme';
import { StyleSheet, View } from 'react-native';

export function ReviewFormSkeleton() {
  return (
    <Skeleton style={styles.form}>
      <View style={styles.place}>
        <SkeletonBlock width={48} height={48} radius={radii.control} />
        <SkeletonBlock width="50%" height={16} />
      </View>
      <SkeletonBlock width={240} height={44} radius={radii.pill} />
      <SkeletonBlock height={140} radius={radii.control} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  form: { alignItems: 'center', gap: 40, padding: SCREEN_MARGIN },
  place: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: 12 },
});
