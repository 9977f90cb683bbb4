import { Avatar, ListRow } from '@dorobar/shared/components';
import { SCREEN_MARGIN } from '@dorobar/shared/theme';
import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import type { StackScreenProps } from '../../navigation/types';
import { AboutSection } from './AboutSection';
import { PreferenceSections } from './PreferenceSections';
import { PrivacySection } from './PrivacySection';
import { SessionSection } from './SessionSection';
import { SettingsSection } from './SettingsSection';

export function SettingsScreen({ navigation }: StackScreenProps<'Settings'>) {
  const { t } = useTranslation(['account', 'common']);
  const user = useCurrentUser();
  const requireSignIn = useRequireSignIn();
  const bottomInset = useBottomInset();
  return (
    <Screen>
      <ScreenHeader title={t('settings.title')} />
      <OfflineBanner />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: bottomInset + 24 }]}>
        <SettingsSection>
          {user ? (
            <ListRow
              leading={<Avatar member={user} size={48} />}
              title={t('edit.title')}
              subtitle={user.email}
              onPress={() => navigation.navigate('EditProfile')}
            />
          ) : (
            <ListRow
              icon={faUser}
              title={t('common:actions.signIn')}
              subtitle={t('settings.signInHint')}
              onPress={requireSignIn}
            />
          )}
        </SettingsSection>
        <PreferenceSections />
        {user && <PrivacySection user={user} />}
        <AboutSection />
        {user && <SessionSection userId={user.id} />}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 20, paddingHorizontal: SCREEN_MARGIN, paddingTop: 8 },
});
