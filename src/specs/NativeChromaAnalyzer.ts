import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** Resolves with `binsPerOctave` and `values`, an ArrayBuffer, for which codegen has no type. */
  measureChroma(
    jobId: number,
    pcmPath: string,
    channelCount: CodegenTypes.Int32,
    frameCount: number,
  ): Promise<CodegenTypes.UnsafeObject>;
  cancel(jobId: number): void;
  setPaused(jobId: number, isPaused: boolean): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeChromaAnalyzer');
