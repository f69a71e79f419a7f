import { AppState, Linking, Platform } from 'react-native';
import { installNativeModule } from './nativeModules';

const nativeKeepAwake = installNativeModule('ReactNativeKCKeepAwake', [
  'activate',
  'deactivate',
]);
const nativeHaptics = installNativeModule('RNHapticFeedback', ['trigger']);
const { phoneSystemControls } = require('../phoneSystemControls');

function getForegroundReports(appStates) {
  AppState.currentState = 'active';
  const reports = [];
  phoneSystemControls.onForegroundChange(value => reports.push(value));
  appStates.forEach(AppState.addEventListener.mock.lastCall[1]);
  return reports;
}

test('reports leaving and returning once each', () => {
  expect(
    getForegroundReports(['inactive', 'background', 'inactive', 'active']),
  ).toEqual([false, true]);
});

test('a system sheet over the app is not the background', () => {
  expect(getForegroundReports(['inactive', 'active'])).toEqual([]);
});

test.each([
  [true, 'activate'],
  [false, 'deactivate'],
])('setKeepAwake(%s) calls %s', (isEnabled, methodName) => {
  phoneSystemControls.setKeepAwake(isEnabled);

  expect(nativeKeepAwake[methodName]).toHaveBeenCalledTimes(1);
});

test("a tick respects the system's haptics setting", () => {
  phoneSystemControls.playHapticTick();

  expect(nativeHaptics.trigger).toHaveBeenCalledWith(
    'selection',
    expect.objectContaining({ ignoreAndroidSystemSettings: false }),
  );
});

test.each([
  ['ios', 'https://apps.apple.com/account/subscriptions'],
  [
    'android',
    'https://play.google.com/store/account/subscriptions?sku=giusto.pro&package=com.giusto.app',
  ],
])('opens the subscription page on %s', async (os, expectedUrl) => {
  const platform = jest.replaceProperty(Platform, 'OS', os);

  await phoneSystemControls.openSubscriptionPage();
  platform.restore();

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});
