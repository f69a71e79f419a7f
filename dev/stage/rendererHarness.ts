import type { RenderSettings } from '../../src/core/editSettings';
import { convertFramesToMs, type PcmFile } from '../../src/core/pcm';
import { createFlatTimeMap, type TimeMap } from '../../src/core/timeMap';
import type {
  RenderRequest,
  StretchRenderer,
} from '../../src/device/StretchRenderer';

/** A renderer and the files that it sees. Each test starts with an empty `directory`. */
export interface RendererEnvironment {
  renderer: StretchRenderer;
  directory: string;
  writeFile(path: string, bytes: Uint8Array): void;
  readFile(path: string): Uint8Array;
  hasFile(path: string): boolean;
}

export interface Edit {
  speed?: number;
  /** Overrides `speed`. */
  timeMap?: TimeMap;
  semitones?: number;
  preserveFormants?: boolean;
}

function createSettings(source: PcmFile, edit: Edit): RenderSettings {
  const { speed = 1, semitones = 0, preserveFormants = false } = edit;
  const sourceMs = convertFramesToMs(source.frameCount);
  const timeMap = edit.timeMap ?? createFlatTimeMap(sourceMs, sourceMs / speed);
  return { timeMap, semitones, preserveFormants };
}

export function createRendererHarness(environment: RendererEnvironment) {
  const { renderer, directory } = environment;

  /** Stores interleaved `samples` as the source. */
  function createRequest(
    samples: Float32Array,
    edit: Edit,
    channels = 1,
  ): RenderRequest {
    const path = `${directory}/source.pcm`;
    environment.writeFile(path, new Uint8Array(samples.buffer));
    const source = { path, channels, frameCount: samples.length / channels };
    const settings = createSettings(source, edit);
    return { source, settings, outputPath: `${directory}/result.pcm` };
  }

  function readSamples(path: string): Float32Array {
    return new Float32Array(new Uint8Array(environment.readFile(path)).buffer);
  }

  async function renderSamples(
    samples: Float32Array,
    edit: Edit,
    channels = 1,
  ): Promise<Float32Array> {
    const request = createRequest(samples, edit, channels);
    await renderer.renderToFile(request, () => {}).result;
    return readSamples(request.outputPath);
  }

  return { ...environment, createRequest, readSamples, renderSamples };
}

export type RendererHarness = ReturnType<typeof createRendererHarness>;
