import type { User } from '@dorobar/shared/api';
import { Avatar, Banner, Icon, TabStrip, Text } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { SCREEN_MARGIN } from '@dorobar/shared/theme';
import { faHouse } from '@fortawesome/free-solid-svg-icons/faHouse';
import { faUserPen } from '@fortawesome/free-solid-svg-icons/faUserPen';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import type { ProfileSection } from '../../navigation/types';
import { SettingsButton } from './SettingsButton';
import { StatsCard } from './StatsCard';

const SECTIONS: ProfileSection[] = ['diary', 'reviews', 'businesses'];

interface ProfileHeaderProps {
  user: User;
  selectedSection: ProfileSection;
  onSelectSection: (section: ProfileSection) => void;
}

export function ProfileHeader({ user, selectedSection, onSelectSection }: ProfileHeaderProps) {
  const { t } = useTranslation(['account', 'common']);
  const { formatName } = useFormatters();
  const requireSignIn = useRequireSignIn();
  return (
    <View>
      <View style={styles.summary}>
        <View style={styles.identity}>
          <Avatar member={user} size={64} />
          <View style={styles.texts}>
            <Text role="heading" variant="title" numberOfLines={2} isLabel>
              {user.displayName}
            </Text>
            {user.homeNeighborhood && (
              <View style={styles.home}>
                <Icon icon={faHouse} size={12} color="textMuted" />
                <Text
                  variant="bodySmall"
                  color="textMuted"
                  numberOfLines={1}
                  isLabel
                  style={styles.texts}
                >
                  {formatName(user.homeNeighborhood)}
                </Text>
              </View>
            )}
          </View>
          <SettingsButton />
        </View>
        {!user.acceptsRules && (
          <Banner
            tone="accent"
            icon={faUserPen}
            message={t('profile.setupUnfinished')}
            action={{ label: t('common:actions.continue'), onPress: requireSignIn }}
          />
        )}
        <StatsCard user={user} />
      </View>
      <TabStrip
        tabs={SECTIONS.map(key => ({ key, label: t(`profile.sections.${key}`) }))}
        selectedKey={selectedSection}
        onSelect={onSelectSection}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 16, padding: SCREEN_MARGIN, paddingBottom: 8 },
  identity: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  texts: { flex: 1 },
  home: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
