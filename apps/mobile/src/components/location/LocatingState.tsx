import { Button, Skeleton, SkeletonBlock, SkeletonRows, Text } from '@dorobar/shared/components';
import { MIN_TOUCH_SIZE, radii, SCREEN_MARGIN } from '@dorobar/shared/theme';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { NeighborhoodList } from './NeighborhoodList';
import type { NeighborhoodSelectionProps } from './NeighborhoodResults';

/** The skeleton shown until the first position, with the picker as an alternative to waiting. */
export function LocatingState({ onSelect }: NeighborhoodSelectionProps) {
  const { t } = useTranslation('location');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <Text variant="secondary" weight="semibold" color="textMuted" style={styles.status}>
        {t('locating')}
      </Text>
      {isPickerOpen ? (
        <NeighborhoodList onSelect={onSelect} />
      ) : (
        <>
          <Skeleton style={styles.header}>
            <SkeletonBlock width="36%" height={28} />
            <SkeletonBlock height={MIN_TOUCH_SIZE} radius={radii.control} />
          </Skeleton>
          <Button
            label={t('picker.alternative')}
            variant="plain"
            isCompact
            onPress={() => setIsPickerOpen(true)}
          />
          <SkeletonRows />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 12 },
  header: { gap: 14, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
});
