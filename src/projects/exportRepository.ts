import type {
  BitrateKbps,
  ExportRecord,
  ExportStatus,
} from '../core/exportRecord';
import type { SqlExecutor, SqlRow } from '../device/SqlDatabase';
import { insertRows, updateRow } from './sqlRows';

function parseRecord(row: SqlRow): ExportRecord {
  return {
    id: row.id as string,
    projectId: row.project_id as string,
    fileUri: row.file_uri as string,
    fileName: row.file_name as string,
    bitrateKbps: row.bitrate_kbps as BitrateKbps,
    durationMs: row.duration_ms as number,
    byteCount: row.byte_count as number | null,
    status: row.status as ExportStatus,
    error: row.error as string | null,
    createdAt: row.created_at as number,
  };
}

/** Newest first, with every status. */
export async function selectProjectExports(
  executor: SqlExecutor,
  projectId: string,
): Promise<ExportRecord[]> {
  const rows = await executor.execute(
    'SELECT * FROM export_records WHERE project_id = ? ORDER BY created_at DESC, rowid DESC',
    [projectId],
  );
  return rows.map(parseRecord);
}

/** The exports of all projects that have a file. */
export async function selectFinishedExports(
  executor: SqlExecutor,
): Promise<ExportRecord[]> {
  const rows = await executor.execute(
    "SELECT * FROM export_records WHERE status = 'done'",
  );
  return rows.map(parseRecord);
}

export function insertExport(
  transaction: SqlExecutor,
  record: ExportRecord,
): Promise<void> {
  return insertRows(transaction, 'export_records', [
    {
      id: record.id,
      project_id: record.projectId,
      file_uri: record.fileUri,
      file_name: record.fileName,
      bitrate_kbps: record.bitrateKbps,
      duration_ms: record.durationMs,
      byte_count: record.byteCount,
      status: record.status,
      error: record.error,
      created_at: record.createdAt,
    },
  ]);
}

export function updateExportOutcome(
  transaction: SqlExecutor,
  record: ExportRecord,
): Promise<void> {
  return updateRow(transaction, 'export_records', record.id, {
    status: record.status,
    byte_count: record.byteCount,
    error: record.error,
  });
}

export async function failUnfinishedExports(
  transaction: SqlExecutor,
): Promise<void> {
  await transaction.execute(
    `UPDATE export_records SET status = 'failed', error = 'interrupted'
     WHERE status IN ('queued', 'rendering')`,
  );
}
