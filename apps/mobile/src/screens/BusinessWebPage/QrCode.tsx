import { Button, Text } from '@dorobar/shared/components';
import { createThemedStyles, radii } from '@dorobar/shared/theme';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

const QR_CODE_SIZE = 220;

export function QrCode({ url }: { url: string }) {
  const styles = useStyles();
  const { t } = useTranslation(['manage', 'common']);
  const [hasFailed, setHasFailed] = useState(false);

  if (!hasFailed) {
    return (
      <Image
        accessible
        aria-label={t('webPage.qrCode')}
        source={{ uri: url }}
        onError={() => setHasFailed(true)}
        style={styles.code}
      />
    );
  }
  return (
    <View style={[styles.code, styles.failure]}>
      <Text color="textMuted" align="center">
        {t('webPage.qrCodeFailed')}
      </Text>
      <Button
        label={t('common:actions.retry')}
        variant="plain"
        onPress={() => setHasFailed(false)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  code: {
    alignSelf: 'center',
    width: QR_CODE_SIZE,
    height: QR_CODE_SIZE,
    marginBottom: 12,
    borderRadius: radii.control,
    backgroundColor: colors.elevatedSurface,
  },
  failure: { justifyContent: 'center', padding: 12 },
}));
