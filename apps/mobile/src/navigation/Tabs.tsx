import { Icon, Text, type IconDefinition } from '@dorobar/shared/components';
import { useFormatters } from '@dorobar/shared/format';
import { createThemedStyles, fontFamilies } from '@dorobar/shared/theme';
import { faComment } from '@fortawesome/free-solid-svg-icons/faComment';
import { faCompass } from '@fortawesome/free-solid-svg-icons/faCompass';
import { faMapLocationDot } from '@fortawesome/free-solid-svg-icons/faMapLocationDot';
import { faPeopleRoof } from '@fortawesome/free-solid-svg-icons/faPeopleRoof';
import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUnreadMessageCount } from '../hooks/useUnreadMessageCount';
import { ExploreScreen } from '../screens/Explore/ExploreScreen';
import { InboxScreen } from '../screens/Inbox/InboxScreen';
import { MapScreen } from '../screens/Map/MapScreen';
import { NeighborhoodScreen } from '../screens/Neighborhood/NeighborhoodScreen';
import { ProfileScreen } from '../screens/Profile/ProfileScreen';
import { useServices } from '../services';
import type { TabParamList } from './types';

const TAB_BAR_HEIGHT = 56;

const Tab = createBottomTabNavigator<TabParamList>();

export function Tabs() {
  const styles = useStyles();
  const { t } = useTranslation('app');
  const { formatNumber } = useFormatters();
  const { BlurView } = useServices();
  const { bottom } = useSafeAreaInsets();
  const unreadCount = useUnreadMessageCount();

  function createOptions(label: string, icon: IconDefinition): BottomTabNavigationOptions {
    return {
      tabBarAccessibilityLabel: label,
      tabBarIcon: ({ focused }) => (
        <Icon icon={icon} size={22} color={focused ? 'accentText' : 'textMuted'} />
      ),
      tabBarLabel: ({ focused }) => (
        <Text
          weight="semibold"
          color={focused ? 'accentText' : 'textMuted'}
          align="center"
          numberOfLines={1}
          allowFontScaling={false}
          style={styles.label}
        >
          {label}
        </Text>
      ),
    };
  }

  const unreadOptions: BottomTabNavigationOptions = {
    tabBarBadge: formatNumber(unreadCount),
    tabBarAccessibilityLabel: t('tabs.inboxUnread', { unreadCount }),
  };

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + bottom }],
        tabBarBadgeStyle: styles.badge,
        tabBarBackground: () => <BlurView style={StyleSheet.absoluteFill} />,
      }}
    >
      <Tab.Screen
        name="Explore"
        component={ExploreScreen}
        options={createOptions(t('tabs.explore'), faCompass)}
      />
      <Tab.Screen
        name="Map"
        component={MapScreen}
        options={createOptions(t('tabs.map'), faMapLocationDot)}
      />
      <Tab.Screen
        name="Neighborhood"
        component={NeighborhoodScreen}
        options={createOptions(t('tabs.neighborhood'), faPeopleRoof)}
      />
      <Tab.Screen
        name="Inbox"
        component={InboxScreen}
        options={{
          ...createOptions(t('tabs.inbox'), faComment),
          ...(unreadCount > 0 && unreadOptions),
        }}
      />
      <Tab.Screen
        name="Profile"
        component={ProfileScreen}
        options={createOptions(t('tabs.profile'), faUser)}
      />
    </Tab.Navigator>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: { position: 'absolute', elevation: 0, borderTopColor: colors.hairline },
  // Wider than the tab's content box, so that "Neighborhood" fits on a 320-point screen.
  label: { minWidth: 80, fontSize: 10.5, lineHeight: 17 },
  badge: { color: colors.onFill, fontFamily: fontFamilies.semibold, fontSize: 11, lineHeight: 20 },
}));
