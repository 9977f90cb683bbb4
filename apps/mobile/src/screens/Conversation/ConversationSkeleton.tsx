import { Skeleton, SkeletonBlock } from '@dorobar/shared/components';
import { radii, SCREEN_MARGIN } from '@dorobar/shared/theme';
import { StyleSheet, View } from 'react-native';

const BUBBLE_WIDTHS = ['70%', '55%', '45%', '65%'] as const;

export function ConversationSkeleton() {
  return (
    <Skeleton style={styles.container}>
      {BUBBLE_WIDTHS.map((width, index) => (
        <View key={width} style={index % 2 === 0 && styles.own}>
          <SkeletonBlock width={width} height={44} radius={radii.card} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: 24,
    overflow: 'hidden',
    padding: SCREEN_MARGIN,
  },
  own: { alignItems: 'flex-end' },
});
