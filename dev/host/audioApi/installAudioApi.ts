// Import this before any module that imports react-native-audio-api.
import { NativeModules } from 'react-native';
import { addonGlobal, loadAddon } from '../loadAddon';

// Each context asks for a worklet runtime, which Jest lacks and the app does not use.
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  createWorkletRuntime: () => null,
}));

/** The globals through which the library's TypeScript reaches its C++. */
const BINDING_NAMES = [
  'AudioEventEmitter',
  'createAudioBuffer',
  'createAudioContext',
  'createAudioDecoder',
  'createAudioFileUtils',
  'createAudioRecorder',
  'createOfflineAudioContext',
];
/** The rate of most phones, which differs from the app's. */
const DEVICE_SAMPLE_RATE_HZ = 48000;

interface AudioApiAddon {
  /** Fills two buffers of 32-bit floats with what the speaker would get. */
  renderFrames(left: ArrayBuffer, right: ArrayBuffer): void;
  /** Null while no context is open. */
  getDriverState(): { isRunning: boolean; sampleRate: number } | null;
  emitRouteChange(reason: string): void;
  emitInterruption(type: 'began' | 'ended', shouldResume: boolean): void;
  emitRemotePlay(): void;
  emitRemotePause(): void;
  emitDuck(): void;
}

export const audioApiAddon = loadAddon<AudioApiAddon>('audioApi');

/** Stands in for the library's Objective-C and Kotlin module. */
export const platformModule = {
  getDevicePreferredSampleRate: () => DEVICE_SAMPLE_RATE_HZ,
  setAudioSessionOptions: jest.fn(),
  observeAudioInterruptions: jest.fn(),
  setAudioSessionActivity: jest.fn(async () => {}),
  showNotification: jest.fn(async () => ({ success: true })),
  hideNotification: jest.fn(async () => ({ success: true })),
};

/** The listeners of the app's Android module. */
export const becomingNoisyListeners = new Set<() => void>();

NativeModules.AudioAPIModule = platformModule;
NativeModules.NativeAudioRoute = {
  onAudioBecomingNoisy(listener: () => void) {
    becomingNoisyListeners.add(listener);
    return { remove: () => becomingNoisyListeners.delete(listener) };
  },
};
BINDING_NAMES.forEach(name =>
  Reflect.set(globalThis, name, Reflect.get(addonGlobal, name)),
);
