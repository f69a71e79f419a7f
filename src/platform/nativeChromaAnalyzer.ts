import type { ChromaAnalyzer } from '../device/ChromaAnalyzer';
import type { Spec } from '../specs/NativeChromaAnalyzer';
import { startNativeJob } from './nativeJob';

interface NativeChromagram {
  binsPerOctave: number;
  values: ArrayBuffer;
}

export function createNativeChromaAnalyzer(module: Spec): ChromaAnalyzer {
  return {
    measureChroma: source =>
      startNativeJob(module, async jobId => {
        const { binsPerOctave, values } = (await module.measureChroma(
          jobId,
          source.path,
          source.channels,
          source.frameCount,
        )) as NativeChromagram;
        return { binsPerOctave, values: new Float32Array(values) };
      }),
  };
}
