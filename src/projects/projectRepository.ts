import type { Project, ProjectEntry, SourceKind } from '../core/project';
import type { SqlExecutor, SqlRow } from '../device/SqlDatabase';
import { decodeKey, decodePeaks, encodeKey, encodePeaks } from './columnCodecs';
import {
  replaceSettings,
  selectSettingsByProjectId,
} from './settingsRepository';
import { insertRows } from './sqlRows';

function parseProject(row: SqlRow): Project {
  return {
    id: row.id as string,
    title: row.title as string,
    sourceUri: row.source_uri as string,
    audioUri: row.audio_uri as string,
    sourceKind: row.source_kind as SourceKind,
    sourceDurationMs: row.source_duration_ms as number,
    sourceFrameCount: row.source_frame_count as number,
    sampleRate: row.sample_rate as number,
    channels: row.channels as number,
    sourcePeak: row.source_peak as number,
    thumbnailPeaks: decodePeaks(row.thumbnail_peaks),
    keyEstimate: decodeKey(row.key_estimate),
    createdAt: row.created_at as number,
    updatedAt: row.updated_at as number,
  };
}

/** Most recently edited first. */
export async function selectEntries(
  transaction: SqlExecutor,
): Promise<ProjectEntry[]> {
  const rows = await transaction.execute(
    'SELECT * FROM projects ORDER BY updated_at DESC, rowid DESC',
  );
  const settingsByProjectId = await selectSettingsByProjectId(transaction);
  return rows
    .map(parseProject)
    .map(project => ({ project, settings: settingsByProjectId[project.id] }));
}

export async function selectProjectIds(
  executor: SqlExecutor,
): Promise<string[]> {
  const rows = await executor.execute('SELECT id FROM projects');
  return rows.map(row => row.id as string);
}

export async function selectWaveformPeaks(
  executor: SqlExecutor,
  projectId: string,
): Promise<number[]> {
  const [row] = await executor.execute(
    'SELECT peaks FROM waveforms WHERE project_id = ?',
    [projectId],
  );
  return row ? decodePeaks(row.peaks) : [];
}

export async function insertEntry(
  transaction: SqlExecutor,
  { project, settings }: ProjectEntry,
  waveformPeaks: readonly number[],
): Promise<void> {
  await insertRows(transaction, 'projects', [
    {
      id: project.id,
      title: project.title,
      source_uri: project.sourceUri,
      audio_uri: project.audioUri,
      source_kind: project.sourceKind,
      source_duration_ms: project.sourceDurationMs,
      source_frame_count: project.sourceFrameCount,
      sample_rate: project.sampleRate,
      channels: project.channels,
      source_peak: project.sourcePeak,
      thumbnail_peaks: encodePeaks(project.thumbnailPeaks),
      key_estimate: encodeKey(project.keyEstimate),
      created_at: project.createdAt,
      updated_at: project.updatedAt,
    },
  ]);
  await insertRows(transaction, 'waveforms', [
    { project_id: project.id, peaks: encodePeaks(waveformPeaks) },
  ]);
  await replaceSettings(transaction, project.id, settings);
}

/** The foreign keys remove the project's rows from every other table. */
export async function deleteEntry(
  transaction: SqlExecutor,
  projectId: string,
): Promise<void> {
  await transaction.execute('DELETE FROM projects WHERE id = ?', [projectId]);
}
