import type { Chromagram } from '../../src/core/chromagram';
import { BYTES_PER_SAMPLE, type PcmFile } from '../../src/core/pcm';
import type { ChromaAnalyzer } from '../../src/device/ChromaAnalyzer';
import { readSource, type FileStore } from './createWasmRenderer';
import { createJobSignals, type JobSignals } from './jobSignals';
import { WASI_IMPORTS } from './stageModule';

/** About 10 ms of work between two turns of the event loop. */
const WINDOWS_PER_BLOCK = 32;

/** The functions of ChromaExports.cpp, and the allocator of StageExports.cpp. */
interface ChromaExports {
  memory: WebAssembly.Memory;
  _initialize(): void;
  allocateBytes(byteCount: number): number;
  getChromaWindowFrameCount(): number;
  getChromaBinsPerOctave(): number;
  createChromaExtractor(channels: number): number;
  measureChromaWindow(
    extractor: number,
    samplesPointer: number,
    sampleCount: number,
    chromaPointer: number,
  ): void;
}

async function instantiateExports(
  module: WebAssembly.Module,
): Promise<ChromaExports> {
  const instance = await WebAssembly.instantiate(module, {
    wasi_snapshot_preview1: WASI_IMPORTS,
    // Only the stage calls this import.
    env: { readSourceFrames: () => {} },
  });
  const wasm = instance.exports as unknown as ChromaExports;
  wasm._initialize();
  return wasm;
}

/** The phone's chroma extractor as WebAssembly. `stageBytes` is the file of buildStage(). */
export function createWasmChromaAnalyzer(
  stageBytes: BufferSource,
  files: FileStore,
): ChromaAnalyzer {
  const modulePromise = WebAssembly.compile(stageBytes);

  async function measureWindows(
    source: PcmFile,
    signals: JobSignals,
  ): Promise<Chromagram> {
    const wasm = await instantiateExports(await modulePromise);
    const { samples, channels } = readSource(files, source);
    const binsPerOctave = wasm.getChromaBinsPerOctave();
    const sampleCount = wasm.getChromaWindowFrameCount() * channels;
    const extractor = wasm.createChromaExtractor(channels);
    const samplesPointer = wasm.allocateBytes(sampleCount * BYTES_PER_SAMPLE);
    const chromaPointer = wasm.allocateBytes(binsPerOctave * BYTES_PER_SAMPLE);
    // Nothing allocates after this point, so the memory does not grow and the views stay valid.
    const windowSamples = new Float32Array(
      wasm.memory.buffer,
      samplesPointer,
      sampleCount,
    );
    const chroma = new Float32Array(
      wasm.memory.buffer,
      chromaPointer,
      binsPerOctave,
    );

    const windowCount = Math.ceil(samples.length / sampleCount);
    const values = new Float32Array(windowCount * binsPerOctave);
    for (let index = 0; index < windowCount; index += 1) {
      const start = index * sampleCount;
      windowSamples.fill(0).set(samples.subarray(start, start + sampleCount));
      wasm.measureChromaWindow(
        extractor,
        samplesPointer,
        sampleCount,
        chromaPointer,
      );
      values.set(chroma, index * binsPerOctave);
      if (index % WINDOWS_PER_BLOCK === 0 || index === windowCount - 1) {
        await signals.waitForNextBlock();
      }
    }
    return { binsPerOctave, values };
  }

  return {
    measureChroma(source) {
      const signals = createJobSignals();
      return {
        result: measureWindows(source, signals),
        cancel: signals.cancel,
        setPaused: signals.setPaused,
      };
    },
  };
}
