import type { Neighborhood } from '@dorobar/shared/api';
import { Icon, Text, Touchable } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { CONTROL_HEIGHT, createThemedStyles, radii } from '@dorobar/shared/theme';
import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faHouse } from '@fortawesome/free-solid-svg-icons/faHouse';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NeighborhoodPickerSheet } from '../../components/NeighborhoodPickerSheet';

interface HomeNeighborhoodFieldProps {
  neighborhood: Neighborhood | null;
  onChange: (neighborhood: Neighborhood) => void;
}

export function HomeNeighborhoodField({ neighborhood, onChange }: HomeNeighborhoodFieldProps) {
  const styles = useStyles();
  const { t } = useTranslation(['account', 'location']);
  const { formatName, joinList } = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const valueText = neighborhood
    ? joinList(formatName(neighborhood), neighborhood.city)
    : t('location:picker.title');
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="bodySmall" weight="semibold">
        {t('fields.home')}
      </Text>
      <Touchable
        aria-label={joinList(t('fields.home'), valueText)}
        onPress={() => setIsPickerOpen(true)}
        style={styles.frame}
      >
        <Icon icon={faHouse} size={15} color="textMuted" />
        <Text color={neighborhood ? 'text' : 'textMuted'} isLabel style={styles.value}>
          {valueText}
        </Text>
        <Icon icon={faChevronDown} size={13} color="accent" />
      </Touchable>
      <Text variant="secondary" color="textMuted">
        {t('fields.homeHint')}
      </Text>
      {isPickerOpen && (
        <NeighborhoodPickerSheet
          selectedId={neighborhood?.id}
          onSelect={onChange}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: { gap: 4 },
  frame: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 15,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  value: { flex: 1, paddingVertical: 8, fontSize: 16 },
}));
