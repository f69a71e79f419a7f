import type {
  AudioTranscoder,
  DecodedAudio,
  EncodedAudio,
  ExtractedAudio,
} from '../device/AudioTranscoder';
import type { Spec } from '../specs/NativeAudioTranscoder';
import { startNativeJob } from './nativeJob';

interface NativeDecodedAudio extends Omit<DecodedAudio, 'waveformPeaks'> {
  waveformPeaks: ArrayBuffer;
}

export function createNativeAudioTranscoder(module: Spec): AudioTranscoder {
  return {
    extractAudio: ({ inputPath, outputPath, maxDurationMs }, onProgress) =>
      startNativeJob(
        module,
        jobId =>
          module.extractAudio(
            jobId,
            inputPath,
            outputPath,
            maxDurationMs,
            onProgress,
          ) as Promise<ExtractedAudio>,
      ),

    decodeToPcm: ({ inputPath, outputPath, maxDurationMs }, onProgress) =>
      startNativeJob(module, async jobId => {
        const decoded = (await module.decodeToPcm(
          jobId,
          inputPath,
          outputPath,
          maxDurationMs,
          onProgress,
        )) as NativeDecodedAudio;
        return {
          ...decoded,
          waveformPeaks: new Float32Array(decoded.waveformPeaks),
        };
      }),

    encodeAac: ({ source, gain, bitrateKbps, outputPath }, onProgress) =>
      startNativeJob(
        module,
        jobId =>
          module.encodeAac(
            jobId,
            source.path,
            source.channels,
            source.frameCount,
            gain,
            bitrateKbps,
            outputPath,
            onProgress,
          ) as Promise<EncodedAudio>,
      ),
  };
}
