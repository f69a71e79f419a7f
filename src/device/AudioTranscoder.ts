import type { PcmFile } from '../core/pcm';
import type { SourceKind } from '../core/project';
import type { AudioJob, ProgressListener } from './AudioJob';

export interface TranscodeRequest {
  /** The format is detected from the content, never from the extension. */
  inputPath: string;
  outputPath: string;
  /** A longer input fails with `duration_limit_exceeded`. */
  maxDurationMs: number;
}

export interface ExtractedAudio {
  sourceKind: SourceKind;
}

export interface DecodedAudio {
  frameCount: number;
  channels: number;
  /** The decoder's output rate, before resampling to SAMPLE_RATE_HZ. */
  sampleRate: number;
  /** Largest absolute sample, over all channels, of every FRAMES_PER_WAVEFORM_PEAK frames. */
  waveformPeaks: Float32Array;
}

export interface EncodeRequest {
  source: PcmFile;
  /** Linear factor applied to every sample before encoding. */
  gain: number;
  bitrateKbps: number;
  outputPath: string;
}

export interface EncodedAudio {
  /** Largest absolute sample of the written file after decoding it. */
  decodedPeak: number;
}

export interface AudioTranscoder {
  /** Copies an audio file, or only the first decodable audio track of a video, without loss. */
  extractAudio(
    request: TranscodeRequest,
    onProgress: ProgressListener,
  ): AudioJob<ExtractedAudio>;
  /** Writes a PcmFile. A truncated input gives the frames that decode. */
  decodeToPcm(
    request: TranscodeRequest,
    onProgress: ProgressListener,
  ): AudioJob<DecodedAudio>;
  /** Writes AAC in an .m4a container whose declared duration is that of `source`. */
  encodeAac(
    request: EncodeRequest,
    onProgress: ProgressListener,
  ): AudioJob<EncodedAudio>;
}
