import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

/** Each method resolves with the result that src/device/AudioTranscoder.ts declares for it. */
export interface Spec extends TurboModule {
  extractAudio(
    jobId: number,
    inputPath: string,
    outputPath: string,
    maxDurationMs: number,
    onProgress: (fraction: number) => void,
  ): Promise<CodegenTypes.UnsafeObject>;
  /** `waveformPeaks` is an ArrayBuffer, for which codegen has no type. */
  decodeToPcm(
    jobId: number,
    inputPath: string,
    outputPath: string,
    maxDurationMs: number,
    onProgress: (fraction: number) => void,
  ): Promise<CodegenTypes.UnsafeObject>;
  encodeAac(
    jobId: number,
    pcmPath: string,
    channelCount: CodegenTypes.Int32,
    frameCount: number,
    gain: number,
    bitrateKbps: CodegenTypes.Int32,
    outputPath: string,
    onProgress: (fraction: number) => void,
  ): Promise<CodegenTypes.UnsafeObject>;
  cancel(jobId: number): void;
  setPaused(jobId: number, isPaused: boolean): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeAudioTranscoder');
