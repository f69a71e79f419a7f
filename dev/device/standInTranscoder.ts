import { AppError, type ErrorCode } from '../../src/core/AppError';
import {
  convertFramesToMs,
  FRAMES_PER_WAVEFORM_PEAK,
  SAMPLE_RATE_HZ,
} from '../../src/core/pcm';
import type { SourceKind } from '../../src/core/project';
import type { AudioJob, ProgressListener } from '../../src/device/AudioJob';
import type {
  AudioTranscoder,
  EncodeRequest,
} from '../../src/device/AudioTranscoder';
import { applyGain, measurePeak } from '../media/samples';
import type { AudioClip } from '../media/wav';
import type { MemoryFileStorage } from '../storage/MemoryFileStorage';
import { createJobSignals } from '../wasm/jobSignals';

/** The progress that a held job has reported. */
export const HELD_FRACTION = 0.4;

/** Reports `fraction`, waits while the job is paused, and rejects once it is cancelled. */
export type Checkpoint = (fraction: number) => Promise<void>;

/** The format-specific work. Every method rejects with an AppError for an unusable input. */
export interface AudioCodec {
  extractAudio(
    bytes: Uint8Array,
    maxDurationMs: number,
  ): Promise<{ audioBytes: Uint8Array; sourceKind: SourceKind }>;
  /** `samples` are at SAMPLE_RATE_HZ; `sampleRate` is the rate of the file. */
  decode(bytes: Uint8Array): Promise<AudioClip>;
  encode(
    clip: AudioClip,
    bitrateKbps: number,
    checkpoint: Checkpoint,
  ): Promise<Uint8Array>;
}

export type TranscoderOperation = keyof AudioTranscoder;

export interface StandInTranscoder extends AudioTranscoder {
  /** Every request that encodeAac has received. */
  encodeRequests: EncodeRequest[];
  failNextJob(operation: TranscoderOperation, code: ErrorCode): void;
  /** Stops the next job at HELD_FRACTION, with a partial file, until the returned function is called. */
  holdNextJob(operation: TranscoderOperation): () => void;
}

export function assertDurationAllowed(
  durationMs: number,
  maxDurationMs: number,
): void {
  if (durationMs > maxDurationMs) {
    throw new AppError(
      'duration_limit_exceeded',
      `durationMs ${durationMs} exceeds maxDurationMs ${maxDurationMs}`,
    );
  }
}

function measureWaveformPeaks({ samples, channels }: AudioClip): Float32Array {
  const samplesPerPeak = FRAMES_PER_WAVEFORM_PEAK * channels;
  const peaks = new Float32Array(Math.ceil(samples.length / samplesPerPeak));
  return peaks.map((_, index) =>
    measurePeak(
      samples.subarray(index * samplesPerPeak, (index + 1) * samplesPerPeak),
    ),
  );
}

export function createStandInTranscoder(
  files: MemoryFileStorage,
  codec: AudioCodec,
): StandInTranscoder {
  const nextErrorCodes = new Map<TranscoderOperation, ErrorCode>();
  const nextHolds = new Map<TranscoderOperation, Promise<void>>();
  const encodeRequests: EncodeRequest[] = [];

  function startWritingJob<Result>(
    operation: TranscoderOperation,
    outputPath: string,
    onProgress: ProgressListener,
    createOutput: (checkpoint: Checkpoint) => Promise<[Uint8Array, Result]>,
  ): AudioJob<Result> {
    const errorCode = nextErrorCodes.get(operation);
    const hold = nextHolds.get(operation);
    nextErrorCodes.delete(operation);
    nextHolds.delete(operation);
    const signals = createJobSignals();
    let reportedFraction = 0;
    let endHold = () => {};
    const cancellation = new Promise<void>(resolve => {
      endHold = resolve;
    });

    async function checkpoint(fraction: number): Promise<void> {
      await signals.waitForNextBlock();
      reportedFraction = Math.max(reportedFraction, fraction);
      onProgress(reportedFraction);
    }

    async function writeOutput(): Promise<Result> {
      files.writeFile(outputPath, new Uint8Array());
      await checkpoint(hold ? HELD_FRACTION : 0);
      await Promise.race([hold, cancellation]);
      if (errorCode) {
        throw new AppError(errorCode, `failNextJob made ${operation} fail`);
      }
      const [bytes, result] = await createOutput(checkpoint);
      await checkpoint(1);
      files.writeFile(outputPath, bytes);
      return result;
    }

    return {
      result: writeOutput().catch(async error => {
        await files.removePath(outputPath);
        throw error;
      }),
      cancel() {
        signals.cancel();
        endHold();
      },
      setPaused: signals.setPaused,
    };
  }

  return {
    extractAudio: ({ inputPath, outputPath, maxDurationMs }, onProgress) =>
      startWritingJob('extractAudio', outputPath, onProgress, async () => {
        const { audioBytes, sourceKind } = await codec.extractAudio(
          files.readFile(inputPath),
          maxDurationMs,
        );
        return [audioBytes, { sourceKind }];
      }),

    decodeToPcm: ({ inputPath, outputPath, maxDurationMs }, onProgress) =>
      startWritingJob('decodeToPcm', outputPath, onProgress, async () => {
        const clip = await codec.decode(files.readFile(inputPath));
        const { samples, channels, sampleRate } = clip;
        const frameCount = samples.length / channels;
        assertDurationAllowed(convertFramesToMs(frameCount), maxDurationMs);
        const waveformPeaks = measureWaveformPeaks(clip);
        return [
          new Uint8Array(samples.slice().buffer),
          { frameCount, channels, sampleRate, waveformPeaks },
        ];
      }),

    encodeAac(request, onProgress) {
      encodeRequests.push(request);
      const { source, gain, bitrateKbps, outputPath } = request;
      return startWritingJob(
        'encodeAac',
        outputPath,
        onProgress,
        async checkpoint => {
          const { buffer, byteOffset } = files.readFile(source.path);
          const sampleCount = source.frameCount * source.channels;
          const samples = new Float32Array(buffer, byteOffset, sampleCount);
          const clip = {
            samples: applyGain(samples, gain),
            channels: source.channels,
            sampleRate: SAMPLE_RATE_HZ,
          };
          const bytes = await codec.encode(clip, bitrateKbps, checkpoint);
          const decoded = await codec.decode(bytes);
          return [bytes, { decodedPeak: measurePeak(decoded.samples) }];
        },
      );
    },

    encodeRequests,

    failNextJob(operation, code) {
      nextErrorCodes.set(operation, code);
    },

    holdNextJob(operation) {
      let releaseJob = () => {};
      const hold = new Promise<void>(resolve => {
        releaseJob = resolve;
      });
      nextHolds.set(operation, hold);
      return releaseJob;
    },
  };
}
