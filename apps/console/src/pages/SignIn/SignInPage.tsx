import { Banner, Card, IconTile, Text } from '@dorobar/shared/components';
import { createThemedStyles, SCREEN_MARGIN } from '@dorobar/shared/theme';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faShieldHalved } from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsExpired } from '../../store/session';
import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';

export function SignInPage() {
  const styles = useStyles();
  const { t } = useTranslation('console');
  const isExpired = useSelector(selectIsExpired);
  const [{ email, isCodeSent }, setRequest] = useState({ email: '', isCodeSent: false });
  return (
    <ScrollView role="main" contentContainerStyle={styles.page}>
      <title>{t('title')}</title>
      <Card style={styles.card}>
        <IconTile icon={faShieldHalved} />
        <Text role="heading" variant="title">
          {t('title')}
        </Text>
        {isExpired && <Banner icon={faClock} message={t('signIn.expired')} />}
        {isCodeSent ? (
          <CodeForm email={email} onChangeEmail={() => setRequest({ email, isCodeSent: false })} />
        ) : (
          <EmailForm
            initialEmail={email}
            onCodeSent={address => setRequest({ email: address, isCodeSent: true })}
          />
        )}
      </Card>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  page: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SCREEN_MARGIN },
  card: { width: '100%', maxWidth: 420, gap: 14, padding: 24, backgroundColor: colors.background },
}));
