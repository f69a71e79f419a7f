import type { Spec as AudioTranscoderSpec } from '../../src/specs/NativeAudioTranscoder';
import type { Spec as ChromaAnalyzerSpec } from '../../src/specs/NativeChromaAnalyzer';
import type { Spec as StretchRendererSpec } from '../../src/specs/NativeStretchRenderer';
import { loadAddon } from './loadAddon';

const PENDING_JOB_POLL_INTERVAL_MS = 5;

/** The app's C++ TurboModules, as TurboModuleRegistry returns them on a phone. */
export interface NativeModules {
  audioTranscoder: AudioTranscoderSpec;
  chromaAnalyzer: ChromaAnalyzerSpec;
  stretchRenderer: StretchRendererSpec;
  getPendingJobCount(): number;
}

let nativeModules: NativeModules | undefined;

/** Node's event loop does not see worker threads, and would exit in the middle of a job. */
function delayExitWhileJobsRun(modules: NativeModules): void {
  process.on('beforeExit', () => {
    if (modules.getPendingJobCount() > 0) {
      setTimeout(() => {}, PENDING_JOB_POLL_INTERVAL_MS);
    }
  });
}

export function loadNativeModules(): NativeModules {
  if (nativeModules === undefined) {
    nativeModules = loadAddon<NativeModules>('giusto');
    delayExitWhileJobsRun(nativeModules);
  }
  return nativeModules;
}
