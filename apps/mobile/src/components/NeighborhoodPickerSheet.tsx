import type { Neighborhood } from '@dorobar/shared/api';
import { IconButton, Text } from '@dorobar/shared/components';
import { SCREEN_MARGIN } from '@dorobar/shared/theme';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NeighborhoodList } from './location/NeighborhoodList';
import { Sheet } from './Sheet';

interface NeighborhoodPickerSheetProps {
  onSelect: (neighborhood: Neighborhood) => void;
  onDismiss: () => void;
  selectedId?: string;
  /** Renders another choice above the search field. */
  renderAlternative?: (closeSheet: () => void) => ReactNode;
}

/** A searchable list of neighborhoods. It opens when it mounts and closes after a selection. */
export function NeighborhoodPickerSheet({
  onSelect,
  onDismiss,
  selectedId,
  renderAlternative,
}: NeighborhoodPickerSheetProps) {
  const { t } = useTranslation(['location', 'common']);
  return (
    <Sheet label={t('picker.title')} onDismiss={onDismiss} isFullHeight>
      {closeSheet => (
        <>
          <View style={styles.header}>
            <Text role="heading" variant="section" isLabel style={styles.title}>
              {t('picker.title')}
            </Text>
            <IconButton
              icon={faXmark}
              label={t('common:actions.close')}
              color="textMuted"
              onPress={closeSheet}
            />
          </View>
          {renderAlternative?.(closeSheet)}
          <NeighborhoodList
            selectedId={selectedId}
            onSelect={neighborhood => {
              onSelect(neighborhood);
              closeSheet();
            }}
          />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SCREEN_MARGIN,
    paddingEnd: 4,
    paddingBottom: 4,
  },
  title: { flex: 1 },
});
