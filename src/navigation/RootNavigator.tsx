import {
  DarkTheme,
  NavigationContainer,
  type InitialState,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { colors } from '../constants/theme';
import { CompareScreen } from '../screens/CompareScreen';
import { CompsScreen } from '../screens/CompsScreen';
import { GarageItemScreen } from '../screens/GarageItemScreen';
import { HistoryScreen } from '../screens/HistoryScreen';
import { LegalScreen } from '../screens/LegalScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SuperCheckScreen } from '../screens/SuperCheckScreen';
import { VerdictScreen } from '../screens/VerdictScreen';
import type { StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: colors.background,
    primary: colors.accent,
  },
};

interface RootNavigatorProps {
  initialState?: InitialState;
}

export function RootNavigator({
  initialState,
}: RootNavigatorProps): ReactElement {
  return (
    <NavigationContainer theme={NAVIGATION_THEME} initialState={initialState}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Verdict" component={VerdictScreen} />
        <Stack.Screen name="Comps" component={CompsScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="Compare" component={CompareScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Legal" component={LegalScreen} />
        <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
          <Stack.Screen name="SuperCheck" component={SuperCheckScreen} />
          <Stack.Screen name="GarageItem" component={GarageItemScreen} />
          <Stack.Screen name="Paywall" component={PaywallScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
