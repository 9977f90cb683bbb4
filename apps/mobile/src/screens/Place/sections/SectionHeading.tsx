import { Text } from '@dorobar/shared/components';
import { SCREEN_MARGIN } from '@dorobar/shared/theme';
import { StyleSheet, View } from 'react-native';

export function SectionHeading({ title, detail }: { title: string; detail?: string }) {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="section">
        {title}
      </Text>
      {!!detail && (
        <Text variant="secondary" color="textMuted">
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 20,
    paddingBottom: 6,
  },
});
