import type { CategoryId } from '@dorobar/shared/api';
import { Badge, Button, Text, Touchable } from '@dorobar/shared/components';
import type { Coordinates } from '@dorobar/shared/geo';
import { createThemedStyles, radii } from '@dorobar/shared/theme';
import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faLocationCrosshairs } from '@fortawesome/free-solid-svg-icons/faLocationCrosshairs';
import { faMapLocationDot } from '@fortawesome/free-solid-svg-icons/faMapLocationDot';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { usePositionRequest } from '../hooks/usePositionRequest';
import { useSearchOrigin } from '../hooks/useSearchOrigin';
import { useServices } from '../services';
import { zoomLevels } from '../services/map';
import { CenterPin } from './locationField/CenterPin';
import { LocationPickerSheet } from './locationField/LocationPickerSheet';
import { usePrompts } from './PromptProvider';

interface LocationFieldProps {
  value: Coordinates | undefined;
  onChange: (value: Coordinates) => void;
  categoryId?: CategoryId;
  error?: string;
}

/** A form field that sets a pin on the map or from the device position. */
export function LocationField({ value, onChange, categoryId, error }: LocationFieldProps) {
  const styles = useStyles();
  const { t } = useTranslation('map');
  const { MapView } = useServices();
  const { confirm } = usePrompts();
  const defaultCenter = useDefaultCenter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { requestPosition, isLocating } = usePositionRequest({
    isPrecise: true,
    onFound: setPin,
    onFailure: confirm,
  });
  const center = value ?? defaultCenter;
  const hasMap = MapView !== null && center !== undefined;
  const openPicker = () => setIsPickerOpen(true);

  function setPin({ lat, lng }: Coordinates) {
    onChange({ lat, lng });
  }

  return (
    <View style={styles.field}>
      <View style={styles.labelLine}>
        <Text variant="bodySmall" weight="semibold">
          {t('field.label')}
        </Text>
        {value && <Badge label={t('field.pinSet')} tone="success" icon={faCircleCheck} />}
      </View>
      {hasMap && (
        <Touchable
          aria-label={t('field.label')}
          onPress={openPicker}
          style={[styles.preview, !!error && styles.invalid]}
        >
          <View aria-hidden style={styles.map}>
            <MapView
              key={`${center.lat},${center.lng}`}
              initialCamera={{ ...center, zoom: zoomLevels.street - 1 }}
            />
          </View>
          {value && <CenterPin categoryId={categoryId} />}
        </Touchable>
      )}
      <View style={styles.actions}>
        {hasMap && (
          <Button
            label={t(value ? 'field.move' : 'field.choose')}
            icon={faMapLocationDot}
            variant="secondary"
            isCompact
            onPress={openPicker}
            style={styles.action}
          />
        )}
        <Button
          label={t('field.usePosition')}
          icon={faLocationCrosshairs}
          variant="secondary"
          isCompact
          isBusy={isLocating}
          onPress={requestPosition}
          style={styles.action}
        />
      </View>
      <Text
        role={error ? 'alert' : undefined}
        variant="secondary"
        color={error ? 'danger' : 'textMuted'}
      >
        {error ?? t(hasMap ? 'field.hint' : 'field.hintWithoutMap')}
      </Text>
      {hasMap && isPickerOpen && (
        <LocationPickerSheet
          MapView={MapView}
          initialCenter={center}
          categoryId={categoryId}
          onConfirm={setPin}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

/** A member outside the covered area has no search origin, but still has a home neighborhood. */
function useDefaultCenter(): Coordinates | undefined {
  const home = useCurrentUser()?.homeNeighborhood;
  return useSearchOrigin() ?? (home && { lat: home.centerLat, lng: home.centerLng });
}

const useStyles = createThemedStyles(colors => ({
  field: { gap: 8 },
  labelLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  preview: {
    height: 150,
    overflow: 'hidden',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.mapBackground,
  },
  invalid: { borderColor: colors.danger },
  map: { flex: 1, pointerEvents: 'none' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1 },
}));
