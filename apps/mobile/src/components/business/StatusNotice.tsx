import type { Place } from '@dorobar/shared/api';
import { Button, Text } from '@dorobar/shared/components';
import { createThemedStyles, radii } from '@dorobar/shared/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../../navigation/types';

/** Explains why a business is not public, and what its owner can do. Renders nothing once approved. */
export function StatusNotice({ place }: { place: Place }) {
  const { t } = useTranslation('business');
  const navigation = useAppNavigation();

  if (place.status === 'approved') {
    return null;
  }
  return (
    <ModerationNotice message={t(`status.${place.status}`)} reason={place.statusReason}>
      {place.status === 'rejected' && (
        <Button
          label={t('status.resubmit')}
          isCompact
          onPress={() => navigation.navigate('BusinessDetails', { placeId: place.id })}
        />
      )}
    </ModerationNotice>
  );
}

interface ModerationNoticeProps {
  message: string;
  reason: string | undefined;
  /** The next action. */
  children?: ReactNode;
}

export function ModerationNotice({ message, reason, children }: ModerationNoticeProps) {
  const styles = useStyles();
  const { t } = useTranslation('business');

  return (
    <View style={styles.notice}>
      <View>
        {!!reason && (
          <Text variant="bodySmall" weight="semibold">
            {t('status.reason', { reason })}
          </Text>
        )}
        <Text variant="secondary" color="textMuted">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  notice: { gap: 8, padding: 12, borderRadius: radii.control, backgroundColor: colors.surface },
}));
