import type { AppThunk } from './types';

export function playHapticTick(): AppThunk {
  return (_, __, { device }) => device.system.playHapticTick();
}

export function openSubscriptionPage(): AppThunk<Promise<void>> {
  return (_, __, { device }) => device.system.openSubscriptionPage();
}

export function openAppSettings(): AppThunk<Promise<void>> {
  return (_, __, { device }) => device.system.openAppSettings();
}
