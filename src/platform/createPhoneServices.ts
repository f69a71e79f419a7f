import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createStoreBillingService } from '../billing/storeBillingService';
import type { DeviceServices } from '../device/DeviceServices';
import NativeAudioTranscoder from '../specs/NativeAudioTranscoder';
import NativeChromaAnalyzer from '../specs/NativeChromaAnalyzer';
import NativeStretchRenderer from '../specs/NativeStretchRenderer';
import { createAudioApiOutput } from './audioApiOutput';
import { createAudioApiSession } from './audioApiSession';
import { createNativeAudioTranscoder } from './nativeAudioTranscoder';
import { createNativeChromaAnalyzer } from './nativeChromaAnalyzer';
import { nativeStoreClient } from './nativeStoreClient';
import { createNativeStretchRenderer } from './nativeStretchRenderer';
import { openPhoneDatabase } from './phoneDatabase';
import { phoneFileSharer } from './phoneFileSharer';
import { phoneFileStorage } from './phoneFileStorage';
import { createPhoneMediaPicker } from './phoneMediaPicker';
import { phoneSystemControls } from './phoneSystemControls';

const PREFERENCE_DATABASE_NAME = 'preferences';

export function createPhoneServices(): DeviceServices {
  return {
    openDatabase: () => openPhoneDatabase(phoneFileStorage),
    preferenceStorage: createAsyncStorage(PREFERENCE_DATABASE_NAME),
    files: phoneFileStorage,
    mediaPicker: createPhoneMediaPicker(phoneFileStorage),
    fileSharer: phoneFileSharer,
    transcoder: createNativeAudioTranscoder(NativeAudioTranscoder),
    renderer: createNativeStretchRenderer(NativeStretchRenderer),
    chromaAnalyzer: createNativeChromaAnalyzer(NativeChromaAnalyzer),
    audioOutput: createAudioApiOutput(),
    audioSession: createAudioApiSession(),
    billing: createStoreBillingService(nativeStoreClient, phoneSystemControls),
    system: phoneSystemControls,
  };
}
