import type { DeviceServices } from '../../src/device/DeviceServices';
import { FakeAudioSession } from '../audio/FakeAudioSession';
import { WebAudioOutput } from '../audio/WebAudioOutput';
import { createFakeBillingService } from '../billing/FakeBillingService';
import { seedProjects } from '../device/seedProjects';
import { createStandInMediaPicker } from '../device/standInMediaPicker';
import { createStandInTranscoder } from '../device/standInTranscoder';
import { createWasmChromaAnalyzer } from '../wasm/createWasmChromaAnalyzer';
import { createWasmRenderer } from '../wasm/createWasmRenderer';
import { browserCodec } from './browserCodec';
import {
  createTemporaryStorage,
  openPersistentStorage,
} from './browserStorage';
import { browserSystemControls, createDownloadSharer } from './browserSystem';
import { chooseFile } from './chooseFile';
import type { PreviewOptions } from './previewOptions';
import { createSampleSong } from './sampleMedia';

const STORE_ACCOUNT_KEY = 'isPro';
/** Long enough to see the loading and pending states. */
const STORE_DELAY_MS = 700;

/** The store account outlives a reload, as a real one outlives the app. */
function createPersistentBilling() {
  const billing = createFakeBillingService({
    isPro: localStorage.getItem(STORE_ACCOUNT_KEY) === 'true',
    delayMs: STORE_DELAY_MS,
  });
  window.addEventListener('pagehide', () =>
    localStorage.setItem(STORE_ACCOUNT_KEY, `${billing.getState().isPro}`),
  );
  return billing;
}

export async function createPreviewServices(options: PreviewOptions) {
  const isTemporary = options.projects !== undefined;
  const storage = isTemporary
    ? createTemporaryStorage()
    : await openPersistentStorage();
  const { files } = storage;
  const stageBytes = await (await fetch('/stage.wasm')).arrayBuffer();
  const services = {
    ...storage,
    mediaPicker: createStandInMediaPicker(files, chooseFile),
    fileSharer: createDownloadSharer(files),
    transcoder: createStandInTranscoder(files, browserCodec),
    renderer: createWasmRenderer(stageBytes, files),
    chromaAnalyzer: createWasmChromaAnalyzer(stageBytes, files),
    audioOutput: new WebAudioOutput(),
    audioSession: new FakeAudioSession(),
    billing: isTemporary
      ? createFakeBillingService(options.billing)
      : createPersistentBilling(),
    system: browserSystemControls,
  } satisfies DeviceServices;

  await seedProjects(
    services,
    (options.projects ?? []).map(seed => ({
      ...seed,
      file: createSampleSong(seed.title, seed.durationMs),
    })),
  );
  return services;
}

export type PreviewServices = Awaited<ReturnType<typeof createPreviewServices>>;

declare global {
  interface Window {
    /** The stand-ins, for the panel and for Playwright. Set just before the app mounts. */
    previewServices: PreviewServices;
  }
}
