import type { AppThunk } from './types';

export function playHapticTick(): AppThunk {
  return (_, __, { device }) => device.system.playHapticTick();
}
