import type { User } from '@dorobar/shared/api';
import { Avatar, Button, IconButton, Text } from '@dorobar/shared/components';
import { useLanguage } from '@dorobar/shared/i18n';
import { createThemedStyles, SCREEN_MARGIN } from '@dorobar/shared/theme';
import { faRightFromBracket } from '@fortawesome/free-solid-svg-icons/faRightFromBracket';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import logoUrl from '../../../../server/internal/webpage/assets/favicon.svg';
import { setLanguage } from '../locales';
import { useSignOut } from './useSignOut';

export function Header({ user }: { user?: User }) {
  const styles = useStyles();
  const { t } = useTranslation(['console', 'common']);
  const otherLanguage = useLanguage() === 'en' ? 'fa' : 'en';
  const { signOut, isSigningOut } = useSignOut();
  return (
    <View role="banner" style={styles.header}>
      <link rel="icon" href={logoUrl} />
      <View style={styles.brand}>
        <img src={logoUrl} alt="" width={28} height={28} />
        <Text variant="section" isLabel>
          {t('common:appName')}
        </Text>
      </View>
      <Button
        variant="plain"
        isCompact
        label={t('languageName', { lng: otherLanguage })}
        onPress={() => setLanguage(otherLanguage)}
      />
      {user && (
        <>
          <IconButton
            icon={faRightFromBracket}
            color="textMuted"
            label={t('signOut')}
            isDisabled={isSigningOut}
            onPress={signOut}
          />
          <div title={user.email}>
            <Avatar member={{ ...user, displayName: user.displayName || user.email }} size={30} />
          </div>
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: SCREEN_MARGIN,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  brand: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
}));
