import type { CategoryId } from '@dorobar/shared/api';
import { Button, Text } from '@dorobar/shared/components';
import type { Coordinates } from '@dorobar/shared/geo';
import { SCREEN_MARGIN } from '@dorobar/shared/theme';
import { useRef, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePositionRequest } from '../../hooks/usePositionRequest';
import { zoomLevels, type MapHandle, type MapViewProps } from '../../services/map';
import { OfflineBanner } from '../OfflineBanner';
import { usePrompts } from '../PromptProvider';
import { RecenterButton } from '../RecenterButton';
import { ScreenHeader } from '../ScreenHeader';
import { Sheet } from '../Sheet';
import { CenterPin } from './CenterPin';

interface LocationPickerSheetProps {
  MapView: ComponentType<MapViewProps>;
  initialCenter: Coordinates;
  categoryId?: CategoryId;
  onConfirm: (center: Coordinates) => void;
  onDismiss: () => void;
}

export function LocationPickerSheet({
  MapView,
  initialCenter,
  categoryId,
  onConfirm,
  onDismiss,
}: LocationPickerSheetProps) {
  const { t } = useTranslation('map');
  const { confirm } = usePrompts();
  const { bottom } = useSafeAreaInsets();
  const mapRef = useRef<MapHandle>(null);
  const center = useRef(initialCenter);
  const { requestPosition, isLocating } = usePositionRequest({
    isPrecise: true,
    onFound(position) {
      updateCenter(position);
      mapRef.current?.moveCamera(position, zoomLevels.street);
    },
    onFailure: confirm,
  });

  function updateCenter(coordinates: Coordinates) {
    center.current = coordinates;
  }

  return (
    <Sheet label={t('field.choose')} isFullHeight onDismiss={onDismiss}>
      {closeSheet => (
        <>
          <ScreenHeader title={t('field.choose')} leading="close" onLeadingPress={closeSheet} />
          <OfflineBanner />
          <View style={styles.map}>
            <MapView
              ref={mapRef}
              initialCamera={{ ...initialCenter, zoom: zoomLevels.street }}
              onViewportChange={updateCenter}
            />
            <CenterPin categoryId={categoryId} />
            <View style={styles.controls}>
              <RecenterButton isBusy={isLocating} onPress={requestPosition} />
            </View>
          </View>
          <View style={[styles.footer, { marginBottom: bottom }]}>
            <Text variant="bodySmall" color="textMuted" align="center">
              {t('field.pickerHint')}
            </Text>
            <Button
              label={t('field.confirm')}
              onPress={() => {
                onConfirm(center.current);
                closeSheet();
              }}
            />
          </View>
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  controls: { position: 'absolute', start: 0, end: 0, bottom: 0, pointerEvents: 'box-none' },
  footer: { gap: 10, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 12 },
});
