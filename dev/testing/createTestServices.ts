import type { DeviceServices } from '../../src/device/DeviceServices';
import { FakeAudioOutput } from '../audio/FakeAudioOutput';
import { FakeAudioSession } from '../audio/FakeAudioSession';
import {
  createFakeBillingService,
  type FakeBillingState,
} from '../billing/FakeBillingService';
import { createMemoryPreferenceStorage } from '../device/memoryPreferenceStorage';
import { createStandInMediaPicker } from '../device/standInMediaPicker';
import { createStandInTranscoder } from '../device/standInTranscoder';
import { MemoryFileStorage } from '../storage/MemoryFileStorage';
import { openSqlJsDatabase } from '../storage/sqlJsDatabase';
import { createWasmChromaAnalyzer } from '../wasm/createWasmChromaAnalyzer';
import { createWasmRenderer } from '../wasm/createWasmRenderer';
import { readStageBytes } from '../wasm/readStageBytes';
import { FakeFileSharer } from './FakeFileSharer';
import { FakeSystemControls } from './FakeSystemControls';
import { wavCodec } from './wavCodec';

const stageBytes = readStageBytes();

/** An empty device. Its picker is dismissed unless a file is queued, and `openDatabase` always gives the same connection. */
export function createTestServices(billingState?: Partial<FakeBillingState>) {
  const files = new MemoryFileStorage();
  const database = openSqlJsDatabase();
  return {
    openDatabase: () => database,
    preferenceStorage: createMemoryPreferenceStorage(),
    files,
    mediaPicker: createStandInMediaPicker(files, async () => null),
    fileSharer: new FakeFileSharer(),
    transcoder: createStandInTranscoder(files, wavCodec),
    renderer: createWasmRenderer(stageBytes, files),
    chromaAnalyzer: createWasmChromaAnalyzer(stageBytes, files),
    audioOutput: new FakeAudioOutput(),
    audioSession: new FakeAudioSession(),
    billing: createFakeBillingService(billingState),
    system: new FakeSystemControls(),
  } satisfies DeviceServices;
}

export type TestServices = ReturnType<typeof createTestServices>;
