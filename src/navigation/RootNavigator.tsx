import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { EditorScreen } from '../screens/EditorScreen';
import { GuideScreen } from '../screens/GuideScreen';
import { GuidesScreen } from '../screens/GuidesScreen';
import { LegalScreen } from '../screens/LegalScreen';
import { LibraryScreen } from '../screens/LibraryScreen';
import { LicensesScreen } from '../screens/LicensesScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SpeedMapScreen } from '../screens/SpeedMapScreen';
import { DARK_COLORS, LIGHT_COLORS, useIsDarkTheme } from '../theme';
import type { RouteParameters } from './routes';

const Stack = createNativeStackNavigator<RouteParameters>();

const LIGHT_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: LIGHT_COLORS.background },
};
const DARK_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: DARK_COLORS.background },
};

/** The first point lies near the left edge, where iOS starts its back swipe. */
const SPEED_MAP_OPTIONS = { gestureEnabled: false };

export function RootNavigator() {
  const theme = useIsDarkTheme() ? DARK_THEME : LIGHT_THEME;
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <NavigationContainer theme={theme}>
      {/* A back swipe from anywhere on the screen would compete with rulers and handles. */}
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation,
          fullScreenGestureEnabled: false,
        }}
      >
        <Stack.Screen name="Library" component={LibraryScreen} />
        <Stack.Screen name="Editor" component={EditorScreen} />
        <Stack.Screen
          name="SpeedMap"
          component={SpeedMapScreen}
          options={SPEED_MAP_OPTIONS}
        />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
        <Stack.Screen name="Guides" component={GuidesScreen} />
        <Stack.Screen name="Guide" component={GuideScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Legal" component={LegalScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
