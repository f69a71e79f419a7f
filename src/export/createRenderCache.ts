import type { RenderSettings } from '../core/editSettings';
import { convertMsToFrames, getPcmByteCount } from '../core/pcm';
import type { Project } from '../core/project';
import type { AudioJob, ProgressListener } from '../device/AudioJob';
import { createCompositeJob } from '../device/createCompositeJob';
import { createPhasedProgress } from '../device/createPhasedProgress';
import type { DeviceServices } from '../device/DeviceServices';
import type { RenderedAudio } from '../device/StretchRenderer';
import type { PcmCache } from '../projects/createPcmCache';
import { removeUnusedPaths } from '../projects/removeUnusedPaths';
import { createStoragePaths } from '../projects/storagePaths';

const DECODE_PROGRESS_SHARE = 0.2;

export interface ProjectRenderRequest {
  project: Project;
  settings: RenderSettings;
  /** Space that must remain free after the render. */
  reservedByteCount: number;
}

export interface RenderCache {
  /** The stage's float output, before gain. An unchanged request reuses the previous file. */
  renderProject(
    request: ProjectRenderRequest,
    onProgress: ProgressListener,
  ): AudioJob<RenderedAudio>;
  /** Removes the file. Never rejects. */
  discardRender(): Promise<void>;
}

/** Holds one render, so that a new bitrate or name needs only a new encode. */
export function createRenderCache(
  { files, renderer }: Pick<DeviceServices, 'files' | 'renderer'>,
  pcmCache: PcmCache,
): RenderCache {
  const { renderPath } = createStoragePaths(files);
  let cached: { key: string; rendered: RenderedAudio } | null = null;

  async function discardRender(): Promise<void> {
    cached = null;
    await removeUnusedPaths(files, [renderPath]);
  }

  function renderProject(
    { project, settings, reservedByteCount }: ProjectRenderRequest,
    onProgress: ProgressListener,
  ): AudioJob<RenderedAudio> {
    return createCompositeJob(async steps => {
      const key = JSON.stringify([project.id, settings]);
      const previous = cached;
      if (
        previous?.key === key &&
        (await files.getByteCount(renderPath)) !== null
      ) {
        await pcmCache.ensureFreeSpace(reservedByteCount);
        return previous.rendered;
      }

      await discardRender();
      const startPhase = createPhasedProgress(onProgress);
      const source = await steps.runJob(() =>
        pcmCache.preparePcm(project, startPhase(DECODE_PROGRESS_SHARE)),
      );
      const frameCount = convertMsToFrames(settings.timeMap.resultDurationMs);
      await pcmCache.ensureFreeSpace(
        getPcmByteCount(frameCount, source.channels) + reservedByteCount,
      );
      const rendered = await steps.runJob(() =>
        renderer.renderToFile(
          { source, settings, outputPath: renderPath },
          startPhase(1),
        ),
      );
      cached = { key, rendered };
      return rendered;
    });
  }

  return { renderProject, discardRender };
}
