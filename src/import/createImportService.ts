import { v4 as createUuid } from 'uuid';
import { createDefaultSettings } from '../core/editSettings';
import type { ProjectEntry } from '../core/project';
import type { AudioJob, ProgressListener } from '../device/AudioJob';
import {
  createCompositeJob,
  type StepRunner,
} from '../device/createCompositeJob';
import { createPhasedProgress } from '../device/createPhasedProgress';
import type { DeviceServices } from '../device/DeviceServices';
import type { MediaLocation, PickedMedia } from '../device/MediaPicker';
import { MAX_SOURCE_DURATION_MS } from '../projects/createPcmCache';
import type { ProjectService } from '../projects/createProjectService';
import { insertEntry } from '../projects/projectRepository';
import { removeUnusedPaths } from '../projects/removeUnusedPaths';
import { createStoragePaths, getAudioUri } from '../projects/storagePaths';
import { createImportedProject } from './createImportedProject';
import { createTemporaryCopyTracker } from './createTemporaryCopyTracker';

const EXTRACT_PROGRESS_SHARE = 0.25;
/** A large file is usually a video, of which only the audio track is stored. */
const MAX_ESTIMATED_AUDIO_BYTES = 50_000_000;

export interface ImportRequest {
  media: PickedMedia;
  /** The new project's Normalize setting. */
  normalize: boolean;
}

export interface ImportService {
  /** Null when the user dismisses the picker. Rejects with `gallery_access_denied`. */
  pickMedia(location: MediaLocation): Promise<PickedMedia | null>;
  /** Removes the copy of a pick that will not be imported. Never rejects. */
  discardPickedMedia(): Promise<void>;
  /**
   * Reports no progress until the picked file is on the device. A job that fails or is cancelled
   * leaves no file and no row; after `file_unavailable`, the same request can be tried again.
   */
  importMedia(
    request: ImportRequest,
    onProgress: ProgressListener,
  ): AudioJob<ProjectEntry>;
}

function estimateRequiredBytes(media: PickedMedia): number {
  const byteCount = media.byteCount ?? 0;
  const copyByteCount = media.requiresCopy ? byteCount : 0;
  return copyByteCount + Math.min(byteCount, MAX_ESTIMATED_AUDIO_BYTES);
}

export function createImportService(
  {
    files,
    mediaPicker,
    transcoder,
  }: Pick<DeviceServices, 'files' | 'mediaPicker' | 'transcoder'>,
  projects: ProjectService,
): ImportService {
  const paths = createStoragePaths(files);
  const copies = createTemporaryCopyTracker(mediaPicker);

  async function pickMedia(location: MediaLocation) {
    let media: PickedMedia | null = null;
    try {
      media = await copies.retainDuring(() => mediaPicker.pickMedia(location));
      return media;
    } finally {
      if (!media) {
        await copies.removeIfUnused();
      }
    }
  }

  async function fetchMedia(media: PickedMedia): Promise<string> {
    try {
      return await copies.retainDuring(() => media.getLocalPath());
    } finally {
      // Takes effect only if the import was cancelled in the meantime.
      await copies.removeIfUnused();
    }
  }

  async function createProject(
    id: string,
    request: ImportRequest,
    steps: StepRunner,
    onProgress: ProgressListener,
  ): Promise<ProjectEntry> {
    const { media, normalize } = request;
    const startPhase = createPhasedProgress(onProgress);
    const audioUri = getAudioUri(id);

    // Opening runs start-up recovery, which would remove this import's files.
    await projects.database.open();
    await projects.ensureFreeSpace(estimateRequiredBytes(media));
    await files.createDirectory(paths.audioDirectory);
    steps.throwIfCancelled();
    const inputPath = await steps.waitUnlessCancelled(fetchMedia(media));
    const { sourceKind } = await steps.runJob(() =>
      transcoder.extractAudio(
        {
          inputPath,
          outputPath: paths.resolveUri(audioUri),
          maxDurationMs: MAX_SOURCE_DURATION_MS,
        },
        startPhase(EXTRACT_PROGRESS_SHARE),
      ),
    );
    const decoded = await steps.runJob(() =>
      projects.decodeProject({ id, audioUri }, startPhase(1)),
    );
    steps.throwIfCancelled();

    const { project, waveformPeaks } = createImportedProject({
      id,
      audioUri,
      media,
      sourceKind,
      decoded,
    });
    const entry = { project, settings: createDefaultSettings(normalize) };
    await projects.database.runTransaction(transaction =>
      insertEntry(transaction, entry, waveformPeaks),
    );
    return entry;
  }

  function importMedia(request: ImportRequest, onProgress: ProgressListener) {
    return createCompositeJob(async steps => {
      const id = createUuid();
      try {
        return await copies.retainDuring(() =>
          createProject(id, request, steps, onProgress),
        );
      } catch (error) {
        await removeUnusedPaths(files, paths.getProjectPaths(id));
        throw error;
      } finally {
        await copies.removeIfUnused();
      }
    });
  }

  return { pickMedia, discardPickedMedia: copies.removeIfUnused, importMedia };
}
