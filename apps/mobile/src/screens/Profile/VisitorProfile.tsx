import { Card, Icon, ListRow, Text } from '@dorobar/shared/components';
import { SCREEN_MARGIN } from '@dorobar/shared/theme';
import { faBookOpen } from '@fortawesome/free-solid-svg-icons/faBookOpen';
import { faStore } from '@fortawesome/free-solid-svg-icons/faStore';
import { faTrophy } from '@fortawesome/free-solid-svg-icons/faTrophy';
import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Screen } from '../../components/Screen';
import { SignInPrompt } from '../../components/SignInPrompt';
import { useBottomInset } from '../../hooks/useBottomInset';
import { SettingsButton } from './SettingsButton';

const benefits = [
  { key: 'diary', icon: faBookOpen, color: 'accent' },
  { key: 'points', icon: faTrophy, color: 'points' },
  { key: 'business', icon: faStore, color: 'success' },
] as const;

export function VisitorProfile() {
  const { t } = useTranslation(['account', 'app']);
  const bottomInset = useBottomInset();
  return (
    <Screen>
      <View style={styles.header}>
        <Text role="heading" variant="screenTitle" isLabel>
          {t('app:tabs.profile')}
        </Text>
        <SettingsButton />
      </View>
      <ScrollView contentContainerStyle={{ paddingBottom: bottomInset + SCREEN_MARGIN }}>
        <SignInPrompt icon={faUser} title={t('visitor.title')} message={t('visitor.message')} />
        <Card isList style={styles.benefits}>
          {benefits.map(({ key, icon, color }) => (
            <ListRow
              key={key}
              leading={<Icon icon={icon} size={22} color={color} />}
              title={t(`visitor.${key}.title`)}
              subtitle={t(`visitor.${key}.message`)}
            />
          ))}
        </Card>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 8,
  },
  benefits: { marginHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
});
