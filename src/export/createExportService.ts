import type { ExportRecord } from '../core/exportRecord';
import type { AudioJob } from '../device/AudioJob';
import type { DeviceServices } from '../device/DeviceServices';
import type { ProjectService } from '../projects/createProjectService';
import { selectProjectExports } from '../projects/exportRepository';
import { createStoragePaths } from '../projects/storagePaths';
import { createRenderCache, type RenderCache } from './createRenderCache';
import type { ExportRequest } from './exportRequest';
import { runInForeground, type TimedProgress } from './runInForeground';
import { startExportJob } from './startExportJob';

export type ExportJob = Pick<AudioJob<ExportRecord>, 'result' | 'cancel'>;

export interface ExportService extends RenderCache {
  /**
   * Resolves with the done record. A job that fails or is cancelled leaves no file. One export
   * runs at a time: while one is running, this returns that job.
   */
  exportProject(
    request: ExportRequest,
    onProgress: (progress: TimedProgress) => void,
  ): ExportJob;
  /** Cancels the running export, if there is one. */
  cancelExport(): void;
  /** The project's exports whose files exist, newest first. */
  listExports(projectId: string): Promise<ExportRecord[]>;
  /** The absolute path of a done record's file. */
  getExportPath(record: ExportRecord): string;
}

export function createExportService(
  device: Pick<DeviceServices, 'files' | 'transcoder' | 'renderer' | 'system'>,
  projects: ProjectService,
): ExportService {
  const { database } = projects;
  const paths = createStoragePaths(device.files);
  const renderCache = createRenderCache(device, projects);
  let runningJob: ExportJob | null = null;

  function getExportPath(record: ExportRecord): string {
    return paths.resolveUri(record.fileUri);
  }

  function exportProject(
    request: ExportRequest,
    onProgress: (progress: TimedProgress) => void,
  ): ExportJob {
    if (!runningJob) {
      const { result, cancel } = runInForeground(
        device.system,
        onFraction =>
          startExportJob(
            { device, database, renderCache },
            request,
            onFraction,
          ),
        onProgress,
      );
      runningJob = {
        result: result.finally(() => {
          runningJob = null;
        }),
        cancel,
      };
    }
    return runningJob;
  }

  async function listExports(projectId: string): Promise<ExportRecord[]> {
    const records = await database.runTransaction(transaction =>
      selectProjectExports(transaction, projectId),
    );
    const doneRecords = records.filter(({ status }) => status === 'done');
    // A restored backup has the rows without the files.
    const byteCounts = await Promise.all(
      doneRecords.map(record =>
        device.files.getByteCount(getExportPath(record)),
      ),
    );
    return doneRecords.filter((_, index) => byteCounts[index] !== null);
  }

  return {
    ...renderCache,
    exportProject,
    cancelExport: () => runningJob?.cancel(),
    listExports,
    getExportPath,
  };
}
