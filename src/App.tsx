import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { Notices } from './components/Notices';
import { createAppServices } from './createAppServices';
import type { DeviceServices } from './device/DeviceServices';
import { AppEffects } from './features/app/AppEffects';
import { RootNavigator } from './navigation/RootNavigator';
import { ErrorScreen } from './screens/ErrorScreen';
import { createAppStore } from './store/createAppStore';
import { createThemedStyles, useIsDarkTheme } from './theme';

export function App({ services }: { services: DeviceServices }) {
  const styles = useStyles();
  const [{ store, persistor }] = useState(() =>
    createAppStore(createAppServices(services)),
  );
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar
        barStyle={useIsDarkTheme() ? 'light-content' : 'dark-content'}
      />
      <SafeAreaProvider>
        <KeyboardProvider>
          <Provider store={store}>
            <PersistGate persistor={persistor}>
              <AppEffects />
              <ErrorBoundary FallbackComponent={ErrorScreen}>
                <RootNavigator />
              </ErrorBoundary>
              <Notices />
            </PersistGate>
          </Provider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles(colors => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
