import { v4 as createUuid } from 'uuid';
import { getErrorCode } from '../core/AppError';
import type { ExportRecord } from '../core/exportRecord';
import { createExportFileName } from '../core/fileName';
import type { AudioJob, ProgressListener } from '../device/AudioJob';
import {
  createCompositeJob,
  type StepRunner,
} from '../device/createCompositeJob';
import { createPhasedProgress } from '../device/createPhasedProgress';
import type { DeviceServices } from '../device/DeviceServices';
import type { LibraryDatabase } from '../projects/createLibraryDatabase';
import {
  insertExport,
  selectFinishedExports,
  updateExportOutcome,
} from '../projects/exportRepository';
import { removeUnusedPaths } from '../projects/removeUnusedPaths';
import { createStoragePaths, getExportUri } from '../projects/storagePaths';
import type { RenderCache } from './createRenderCache';
import { encodeAtLevel } from './encodeAtLevel';
import { estimateExportBytes, type ExportRequest } from './exportRequest';

const RENDER_PROGRESS_SHARE = 0.55;
const NORMALIZED_RENDER_PROGRESS_SHARE = 0.4;
/** Cannot collide with an export's name, which always has an extension. */
const PARTIAL_FILE_NAME = 'partial';

interface ExportDependencies {
  device: Pick<DeviceServices, 'files' | 'transcoder'>;
  database: LibraryDatabase;
  renderCache: RenderCache;
}

function queueRecord(
  database: LibraryDatabase,
  { project, settings, baseName, bitrateKbps }: ExportRequest,
): Promise<ExportRecord> {
  return database.runTransaction(async transaction => {
    const id = createUuid();
    const earlierRecords = await selectFinishedExports(transaction);
    const fileName = createExportFileName(
      baseName,
      earlierRecords.map(record => record.fileName),
    );
    const record: ExportRecord = {
      id,
      projectId: project.id,
      fileUri: getExportUri(id, fileName),
      fileName,
      bitrateKbps,
      durationMs: Math.round(settings.timeMap.resultDurationMs),
      byteCount: null,
      status: 'queued',
      error: null,
      createdAt: Date.now(),
    };
    await insertExport(transaction, record);
    return record;
  });
}

/** Takes one ExportRecord from queued, through rendering, to done, failed or cancelled. */
export function startExportJob(
  { device, database, renderCache }: ExportDependencies,
  request: ExportRequest,
  onProgress: ProgressListener,
): AudioJob<ExportRecord> {
  const { files } = device;
  const { project, settings, normalize, bitrateKbps } = request;
  const paths = createStoragePaths(files);
  const startPhase = createPhasedProgress(onProgress);

  async function saveRecord(record: ExportRecord): Promise<ExportRecord> {
    await database.runTransaction(transaction =>
      updateExportOutcome(transaction, record),
    );
    return record;
  }

  /** Resolves with the size of the finished file. */
  async function writeFile(record: ExportRecord, steps: StepRunner) {
    const directory = paths.getExportDirectory(record.id);
    const outputPath = `${directory}/${PARTIAL_FILE_NAME}`;
    const finalPath = paths.resolveUri(record.fileUri);
    const reservedByteCount = estimateExportBytes(
      record.durationMs,
      bitrateKbps,
    );
    const rendered = await steps.runJob(() =>
      renderCache.renderProject(
        { project, settings, reservedByteCount },
        startPhase(
          normalize ? NORMALIZED_RENDER_PROGRESS_SHARE : RENDER_PROGRESS_SHARE,
        ),
      ),
    );
    await files.createDirectory(directory);
    await steps.runJob(() =>
      encodeAtLevel(
        device,
        { rendered, normalize, bitrateKbps, outputPath },
        startPhase(1),
      ),
    );
    await files.moveFile(outputPath, finalPath);
    return files.getByteCount(finalPath);
  }

  async function abandonRecord(record: ExportRecord, error: unknown) {
    await renderCache.discardRender();
    await removeUnusedPaths(files, [paths.getExportDirectory(record.id)]);
    const code = getErrorCode(error);
    // If this write fails too, start-up recovery marks the record as failed.
    await saveRecord(
      code === 'cancelled'
        ? { ...record, status: 'cancelled' }
        : { ...record, status: 'failed', error: code },
    ).catch(() => undefined);
  }

  return createCompositeJob(async steps => {
    const record = await queueRecord(database, request);
    try {
      await saveRecord({ ...record, status: 'rendering' });
      const byteCount = await writeFile(record, steps);
      steps.throwIfCancelled();
      onProgress(1);
      return await saveRecord({ ...record, status: 'done', byteCount });
    } catch (error) {
      await abandonRecord(record, error);
      throw error;
    }
  });
}
