import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import CircleUser from 'lucide-react-native/icons/circle-user';
import House from 'lucide-react-native/icons/house';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, typography } from '@/constants';
import { HomeScreen } from '@/screens/home';
import { PersonalCentreScreen } from '@/screens/me';
import { EmployeesScreen } from '@/screens/people';
import { guardScreen } from './ScreenGuard';
import type { TabRoutes } from './types';

const Tab = createBottomTabNavigator<TabRoutes>();
const BAR_HEIGHT = 60;

const TABS = [
  { name: 'Home', title: 'home', Icon: House, screen: HomeScreen },
  { name: 'Employees', title: 'employees', Icon: Users, screen: EmployeesScreen },
  { name: 'Me', title: 'me', Icon: CircleUser, screen: PersonalCentreScreen },
] as const;

export function BottomTabs() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenLayout={guardScreen}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.quiet,
        tabBarLabelStyle: typography.small,
        // BAR_HEIGHT is fixed, so Android would clip scaled labels. iOS never scales them.
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: BAR_HEIGHT + insets.bottom },
      }}
    >
      {TABS.map(({ name, title, Icon, screen }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={screen}
          options={{
            title: t(`common.screens.${title}`),
            tabBarIcon: ({ color }) => <Icon size={24} color={color} />,
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
