import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { AppState, Linking, Platform, type AppStateStatus } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import { PRO_PRODUCT_ID } from '../billing/BillingService';
import type { SystemControls } from '../device/SystemControls';

const APP_STORE_SUBSCRIPTIONS_URL =
  'https://apps.apple.com/account/subscriptions';
const PLAY_SUBSCRIPTION_URL = `https://play.google.com/store/account/subscriptions?sku=${PRO_PRODUCT_ID}&package=com.giusto.app`;

/** iOS reports `inactive` beneath Control Center and system sheets, while the app keeps running. */
function isForegroundState(state: AppStateStatus): boolean {
  return state !== 'background';
}

export const phoneSystemControls: SystemControls = {
  isInForeground: () => isForegroundState(AppState.currentState),
  onForegroundChange(listener) {
    let wasInForeground = isForegroundState(AppState.currentState);
    const subscription = AppState.addEventListener('change', state => {
      const isInForeground = isForegroundState(state);
      if (isInForeground !== wasInForeground) {
        wasInForeground = isInForeground;
        listener(isInForeground);
      }
    });
    return () => subscription.remove();
  },
  setKeepAwake: isEnabled =>
    isEnabled ? activateKeepAwake() : deactivateKeepAwake(),
  playHapticTick: () => trigger('selection'),
  openAppSettings: () => Linking.openSettings(),
  openSubscriptionPage: () =>
    Linking.openURL(
      Platform.OS === 'ios'
        ? APP_STORE_SUBSCRIPTIONS_URL
        : PLAY_SUBSCRIPTION_URL,
    ),
};
