import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

/** `source` is a PcmFile of src/core/pcm.ts, and `plan` a StretchPlan of src/core/stretchPlan.ts. */
export interface Spec extends TurboModule {
  /** Resolves with `{ peak: number }`. */
  renderToFile(
    jobId: number,
    source: Object,
    plan: Object,
    outputPath: string,
    onProgress: (fraction: number) => void,
  ): Promise<Object>;
  cancel(jobId: number): void;
  setPaused(jobId: number, isPaused: boolean): void;

  /** `streamId` shares its range with job ids. The file is opened by the first read. */
  openStream(
    streamId: number,
    source: Object,
    plan: Object,
    startFrame: number,
  ): void;
  /** Resolves with `{ left: ArrayBuffer, right: ArrayBuffer, peak: number }`. */
  readBlock(streamId: number, frameCount: number): Promise<Object>;
  closeStream(streamId: number): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeStretchRenderer');
