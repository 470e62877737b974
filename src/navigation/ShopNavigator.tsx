import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import * as approvals from '@/screens/approvals';
import * as cutting from '@/screens/cutting';
import * as dispatch from '@/screens/dispatch';
import * as drawing from '@/screens/drawing';
import * as flow from '@/screens/flow';
import * as jobs from '@/screens/jobs';
import * as me from '@/screens/me';
import * as reports from '@/screens/reports';
import * as transfer from '@/screens/transfer';
import { navigationTheme } from '@/theme';
import { BottomTabs } from './BottomTabs';
import { guardScreen } from './ScreenGuard';
import type { Routes } from './types';

const Stack = createNativeStackNavigator<Routes>();
const screens = {
  ...jobs,
  ...drawing,
  ...transfer,
  ...dispatch,
  ...cutting,
  ...flow,
  ...approvals,
  ...reports,
  ...me,
};

export function ShopNavigator() {
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenLayout={guardScreen} screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={BottomTabs} />
        {Object.entries(screens).map(([name, screen]) => (
          <Stack.Screen
            key={name}
            name={name.replace(/Screen$/, '') as keyof Routes}
            component={screen as never}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
