import { AppError } from '../../src/core/AppError';
import { getPcmByteCount, type PcmFile } from '../../src/core/pcm';
import { createStretchPlan } from '../../src/core/stretchPlan';
import type { AudioJob, ProgressListener } from '../../src/device/AudioJob';
import type {
  RenderedAudio,
  RenderRequest,
  StreamRequest,
  StretchRenderer,
  StretchStream,
} from '../../src/device/StretchRenderer';
import type { MemoryFileStorage } from '../storage/MemoryFileStorage';
import { createJobSignals, type JobSignals } from './jobSignals';
import { openWasmStage, type SampleSource } from './stageModule';

/** About 10 ms of work between two turns of the event loop. */
const RENDER_BLOCK_FRAME_COUNT = 16384;

export type FileStore = Pick<MemoryFileStorage, 'readFile' | 'writeFile'>;

export function readSource(files: FileStore, source: PcmFile): SampleSource {
  const { path, channels, frameCount } = source;
  try {
    const bytes = files.readFile(path);
    if (bytes.byteLength < getPcmByteCount(frameCount, channels)) {
      throw new Error(`${path} has fewer frames than frameCount ${frameCount}`);
    }
    const { buffer, byteOffset } = bytes;
    const samples = new Float32Array(buffer, byteOffset, frameCount * channels);
    return { samples, channels };
  } catch (error) {
    throw new AppError('file_unavailable', (error as Error).message);
  }
}

/** The phone's stage as WebAssembly, on the JavaScript thread. `stageBytes` is the file of buildStage(). */
export function createWasmRenderer(
  stageBytes: BufferSource,
  files: FileStore,
): StretchRenderer {
  const modulePromise = WebAssembly.compile(stageBytes);

  async function renderSamples(
    { source, settings, outputPath }: RenderRequest,
    onProgress: ProgressListener,
    signals: JobSignals,
  ): Promise<RenderedAudio> {
    const plan = createStretchPlan(settings);
    const module = await modulePromise;
    const sampleSource = readSource(files, source);
    const stage = await openWasmStage(module, sampleSource, plan, 0);
    const { channels } = source;
    const samples = new Float32Array(plan.resultFrameCount * channels);
    const blockSampleCount = RENDER_BLOCK_FRAME_COUNT * channels;
    let peak = 0;
    await signals.waitForNextBlock();
    for (let start = 0; start < samples.length; start += blockSampleCount) {
      const block = samples.subarray(start, start + blockSampleCount);
      peak = Math.max(peak, stage.readFrames(block));
      onProgress((start + block.length) / samples.length);
      await signals.waitForNextBlock();
    }
    files.writeFile(outputPath, new Uint8Array(samples.buffer));
    const frameCount = plan.resultFrameCount;
    return { pcm: { path: outputPath, channels, frameCount }, peak };
  }

  function renderToFile(
    request: RenderRequest,
    onProgress: ProgressListener,
  ): AudioJob<RenderedAudio> {
    const signals = createJobSignals();
    return {
      result: renderSamples(request, onProgress, signals),
      cancel: signals.cancel,
      setPaused: signals.setPaused,
    };
  }

  function openStream(request: StreamRequest): StretchStream {
    const signals = createJobSignals();
    const stagePromise = modulePromise.then(module =>
      openWasmStage(
        module,
        readSource(files, request.source),
        createStretchPlan(request.settings),
        request.startFrame,
      ),
    );
    // A failure reaches the caller through the reads, so the queue itself never rejects.
    let queueEnd: Promise<unknown> = Promise.allSettled([stagePromise]);
    return {
      readBlock(frameCount) {
        const block = queueEnd
          .then(signals.waitForNextBlock)
          .then(async () => (await stagePromise).readStereoBlock(frameCount));
        queueEnd = Promise.allSettled([block]);
        return block;
      },
      close: signals.cancel,
    };
  }

  return { renderToFile, openStream };
}
