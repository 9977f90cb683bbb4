import { Skeleton, SkeletonBlock, Text } from '@dorobar/shared/components';
import { radii } from '@dorobar/shared/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface DetailLayoutProps {
  title: string;
  subtitle?: string;
  badge?: ReactNode;
  /** Stays visible while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

export function DetailLayout({ title, subtitle, badge, footer, children }: DetailLayoutProps) {
  return (
    <View style={styles.layout}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" aria-level={2} variant="title" isLabel>
            {title}
          </Text>
          {!!subtitle && <Text color="textMuted">{subtitle}</Text>}
        </View>
        {badge}
      </View>
      {children}
      <div className="detail-footer">{footer}</div>
    </View>
  );
}

export function DetailSkeleton() {
  return (
    <Skeleton style={styles.layout}>
      <SkeletonBlock width="50%" height={32} />
      <SkeletonBlock height={220} radius={radii.control} />
      <SkeletonBlock width="40%" height={20} />
      <SkeletonBlock width="70%" height={20} />
      <SkeletonBlock width="55%" height={20} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  layout: {
    width: '100%',
    maxWidth: 720,
    alignSelf: 'center',
    gap: 12,
    paddingTop: 20,
    paddingHorizontal: 20,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  titles: { flex: 1 },
});
