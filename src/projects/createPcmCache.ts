import { AppError } from '../core/AppError';
import { getPcmByteCount, type PcmFile } from '../core/pcm';
import type { Project } from '../core/project';
import type { AudioJob, ProgressListener } from '../device/AudioJob';
import type { DecodedAudio } from '../device/AudioTranscoder';
import { createCompositeJob } from '../device/createCompositeJob';
import type { DeviceServices } from '../device/DeviceServices';
import { removeUnusedPaths } from './removeUnusedPaths';
import { shareJob, type SharedJob } from './shareJob';
import { createStoragePaths } from './storagePaths';

/** 20:00 and up to 0.5 s of codec padding. */
export const MAX_SOURCE_DURATION_MS = 1_200_500;

const MAX_CACHE_BYTES = 500_000_000;
/** Left free for the database and the system. */
const FREE_SPACE_MARGIN_BYTES = 20_000_000;

export interface PcmCache {
  /** Decodes the stored audio into the cache, then evicts other projects down to the cap. */
  decodeProject(
    project: Pick<Project, 'id' | 'audioUri'>,
    onProgress: ProgressListener,
  ): AudioJob<DecodedAudio>;
  /**
   * Rebuilds a missing file, with progress, and exempts the project from eviction until another
   * one is prepared. Concurrent calls share one rebuild. Rejects with `audio_missing`.
   */
  preparePcm(project: Project, onProgress: ProgressListener): AudioJob<PcmFile>;
  /** Evicts other projects if that is necessary to write `byteCount`. Rejects with `storage_full`. */
  ensureFreeSpace(byteCount: number): Promise<void>;
}

export function createPcmCache({
  files,
  transcoder,
}: Pick<DeviceServices, 'files' | 'transcoder'>): PcmCache {
  const paths = createStoragePaths(files);
  const preparations = new Map<string, SharedJob<PcmFile>>();
  let openProjectId: string | null = null;

  /** Removes the least recently used files first. */
  async function evictDownTo(
    maxByteCount: number,
    exemptIds: (string | null)[],
  ): Promise<void> {
    const entries = await files.listDirectory(paths.pcmDirectory);
    let totalByteCount = entries.reduce((sum, file) => sum + file.byteCount, 0);
    const oldestFirst = entries.sort((a, b) => a.modifiedAt - b.modifiedAt);
    for (const { name, byteCount } of oldestFirst) {
      if (totalByteCount > maxByteCount && !exemptIds.includes(name)) {
        await removeUnusedPaths(files, [paths.getPcmPath(name)]);
        totalByteCount -= byteCount;
      }
    }
  }

  async function ensureFreeSpace(byteCount: number): Promise<void> {
    const requiredByteCount = byteCount + FREE_SPACE_MARGIN_BYTES;
    if ((await files.getFreeByteCount()) >= requiredByteCount) {
      return;
    }
    await evictDownTo(0, [openProjectId]);
    const freeByteCount = await files.getFreeByteCount();
    if (freeByteCount < requiredByteCount) {
      throw new AppError(
        'storage_full',
        `${requiredByteCount} bytes are required and ${freeByteCount} are free.`,
      );
    }
  }

  function decodeProject(
    project: Pick<Project, 'id' | 'audioUri'>,
    onProgress: ProgressListener,
  ): AudioJob<DecodedAudio> {
    return createCompositeJob(async steps => {
      await files.createDirectory(paths.pcmDirectory);
      const request = {
        inputPath: paths.resolveUri(project.audioUri),
        outputPath: paths.getPcmPath(project.id),
        maxDurationMs: MAX_SOURCE_DURATION_MS,
      };
      const decoded = await steps.runJob(() =>
        transcoder.decodeToPcm(request, onProgress),
      );
      await evictDownTo(MAX_CACHE_BYTES, [openProjectId, project.id]);
      return decoded;
    });
  }

  function loadOrRebuild(
    project: Project,
    previousPreparation: Promise<unknown> | undefined,
    onProgress: ProgressListener,
  ): AudioJob<PcmFile> {
    return createCompositeJob(async steps => {
      // A cancelled rebuild removes its output, so it must end before the path is used again.
      await previousPreparation;
      const audioPath = paths.resolveUri(project.audioUri);
      if ((await files.getByteCount(audioPath)) === null) {
        throw new AppError('audio_missing', `${audioPath} does not exist.`);
      }

      const { channels, sourceFrameCount } = project;
      const path = paths.getPcmPath(project.id);
      const byteCount = getPcmByteCount(sourceFrameCount, channels);
      // A file that a killed app left unfinished is shorter than `byteCount`.
      if ((await files.getByteCount(path)) === byteCount) {
        await files.touchFile(path);
        return { path, channels, frameCount: sourceFrameCount };
      }

      await files.removePath(path);
      await ensureFreeSpace(byteCount);
      const { frameCount } = await steps.runJob(() =>
        decodeProject(project, onProgress),
      );
      return { path, channels, frameCount };
    });
  }

  function preparePcm(
    project: Project,
    onProgress: ProgressListener,
  ): AudioJob<PcmFile> {
    openProjectId = project.id;
    const running = preparations.get(project.id);
    if (running?.hasSubscribers()) {
      return running.subscribe(onProgress);
    }
    const preparation = shareJob(reportProgress =>
      loadOrRebuild(project, running?.completion, reportProgress),
    );
    preparations.set(project.id, preparation);
    void preparation.completion.then(() => {
      if (preparations.get(project.id) === preparation) {
        preparations.delete(project.id);
      }
    });
    return preparation.subscribe(onProgress);
  }

  return { decodeProject, preparePcm, ensureFreeSpace };
}
