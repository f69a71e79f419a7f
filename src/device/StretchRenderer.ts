import type { RenderSettings } from '../core/editSettings';
import type { PcmFile } from '../core/pcm';
import type { AudioJob, ProgressListener } from './AudioJob';

export interface RenderRequest {
  source: PcmFile;
  settings: RenderSettings;
  outputPath: string;
}

export interface RenderedAudio {
  /** Has the source's channels and convertMsToFrames(timeMap.resultDurationMs) frames. */
  pcm: PcmFile;
  /** Largest absolute sample. */
  peak: number;
}

export interface StreamRequest {
  source: PcmFile;
  settings: RenderSettings;
  /** First result frame to read. From 0, the samples equal those of renderToFile. */
  startFrame: number;
}

/** Mono is duplicated, and more than two channels are downmixed. */
export interface StereoBlock {
  left: Float32Array;
  right: Float32Array;
  /** Largest absolute sample of both channels. */
  peak: number;
}

export interface StretchStream {
  /** Resolves in call order with exactly `frameCount` frames, silent past the end of the result. */
  readBlock(frameCount: number): Promise<StereoBlock>;
  /** Releases the stream. Pending reads reject with `cancelled`. */
  close(): void;
}

/** The tempo and pitch stage, shared by preview and export. */
export interface StretchRenderer {
  renderToFile(
    request: RenderRequest,
    onProgress: ProgressListener,
  ): AudioJob<RenderedAudio>;
  /** Returns at once. A failure to open `source` rejects the first read. */
  openStream(request: StreamRequest): StretchStream;
}
