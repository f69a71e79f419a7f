import { BYTES_PER_SAMPLE } from '../../src/core/pcm';
import type { StretchPlan } from '../../src/core/stretchPlan';
import type { StereoBlock } from '../../src/device/StretchRenderer';

/** The WASI error number of an unsupported call. */
const WASI_ERRNO_NOSYS = 52;

/** The functions of StageExports.cpp. */
interface StageExports {
  memory: WebAssembly.Memory;
  _initialize(): void;
  allocateBytes(byteCount: number): number;
  freeBytes(pointer: number): void;
  createPlan(resultFrameCount: number): number;
  appendPass(
    plan: number,
    leadingResampleRatio: number,
    trailingResampleRatio: number,
    formantFactor: number,
  ): void;
  appendTableEntry(plan: number, inputFrame: number, outputFrame: number): void;
  createStage(channels: number, plan: number, startFrame: number): number;
  readFrames(stage: number, pointer: number, sampleCount: number): number;
  readStereoFrames(stage: number, pointer: number, frameCount: number): number;
}

export interface SampleSource {
  /** Interleaved. */
  samples: Float32Array;
  channels: number;
}

/** The Stage of native/stage/Stage.h. */
export interface WasmStage {
  /** Fills `samples` with interleaved frames and returns their peak. */
  readFrames(samples: Float32Array): number;
  readStereoBlock(frameCount: number): StereoBlock;
}

/** libc links these calls for its abort message. The stage itself performs no I/O. */
export const WASI_IMPORTS = {
  fd_close: () => WASI_ERRNO_NOSYS,
  fd_seek: () => WASI_ERRNO_NOSYS,
  fd_write: () => WASI_ERRNO_NOSYS,
};

/** Frames outside `source` are silent. */
function copyFrames(
  source: SampleSource,
  firstFrame: number,
  destination: Float32Array,
): void {
  const firstIndex = firstFrame * source.channels;
  const startIndex = Math.max(firstIndex, 0);
  const endIndex = Math.max(firstIndex + destination.length, 0);
  const samples = source.samples.subarray(startIndex, endIndex);
  destination.fill(0);
  if (samples.length > 0) {
    destination.set(samples, startIndex - firstIndex);
  }
}

function uploadPlan(wasm: StageExports, plan: StretchPlan): number {
  const planPointer = wasm.createPlan(plan.resultFrameCount);
  for (const pass of plan.passes) {
    wasm.appendPass(
      planPointer,
      pass.leadingResampleRatio,
      pass.trailingResampleRatio,
      pass.formantFactor,
    );
    pass.inputFrames.forEach((inputFrame, index) =>
      wasm.appendTableEntry(planPointer, inputFrame, pass.outputFrames[index]),
    );
  }
  return planPointer;
}

/** Each stage has its own instance, so the garbage collector releases its memory. */
export async function openWasmStage(
  module: WebAssembly.Module,
  source: SampleSource,
  plan: StretchPlan,
  startFrame: number,
): Promise<WasmStage> {
  const instance = await WebAssembly.instantiate(module, {
    wasi_snapshot_preview1: WASI_IMPORTS,
    env: {
      readSourceFrames: (
        firstFrame: number,
        frameCount: number,
        pointer: number,
      ) =>
        copyFrames(
          source,
          firstFrame,
          viewSamples(pointer, frameCount * source.channels),
        ),
    },
  });
  const wasm = instance.exports as unknown as StageExports;

  /** The view is valid until the next call into `wasm`, which can grow the memory. */
  function viewSamples(pointer: number, sampleCount: number): Float32Array {
    return new Float32Array(wasm.memory.buffer, pointer, sampleCount);
  }

  function readSamples(
    samples: Float32Array,
    readIntoPointer: (pointer: number) => number,
  ): number {
    const pointer = wasm.allocateBytes(samples.length * BYTES_PER_SAMPLE);
    const peak = readIntoPointer(pointer);
    samples.set(viewSamples(pointer, samples.length));
    wasm.freeBytes(pointer);
    return peak;
  }

  wasm._initialize();
  const planPointer = uploadPlan(wasm, plan);
  const stage = wasm.createStage(source.channels, planPointer, startFrame);
  return {
    readFrames: samples =>
      readSamples(samples, pointer =>
        wasm.readFrames(stage, pointer, samples.length),
      ),
    readStereoBlock(frameCount) {
      const samples = new Float32Array(2 * frameCount);
      const peak = readSamples(samples, pointer =>
        wasm.readStereoFrames(stage, pointer, frameCount),
      );
      const left = samples.slice(0, frameCount);
      return { left, right: samples.slice(frameCount), peak };
    },
  };
}
