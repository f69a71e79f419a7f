import type {
  EditSettings,
  KeyInputUnit,
  TempoMode,
} from '../core/editSettings';
import type { MusicalKey } from '../core/musicalKey';
import type { SpeedCurve, SpeedPoint } from '../core/timeMap';
import type { SqlExecutor, SqlRow } from '../device/SqlDatabase';
import { decodeKey, encodeKey } from './columnCodecs';
import { insertRows } from './sqlRows';

function parseSettings(row: SqlRow): EditSettings {
  return {
    mode: row.mode as TempoMode,
    targetDurationMs: row.target_duration_ms as number | null,
    tempoPercent: row.tempo_percent as number,
    speedPoints: [],
    semitones: row.semitones as number,
    keyInputUnit: row.key_input_unit as KeyInputUnit,
    preserveFormants: row.preserve_formants === 1,
    originalKey: decodeKey<MusicalKey>(row.original_key),
    normalize: row.normalize === 1,
    loopStartMs: row.loop_start_ms as number | null,
    loopEndMs: row.loop_end_ms as number | null,
    loopOn: row.loop_on === 1,
  };
}

function parseSpeedPoint(row: SqlRow): SpeedPoint {
  return {
    id: row.id as string,
    sourceTimeMs: row.source_time_ms as number,
    speedPercent: row.speed_percent as number,
    curve: row.curve as SpeedCurve,
  };
}

export async function selectSettingsByProjectId(
  executor: SqlExecutor,
): Promise<Record<string, EditSettings>> {
  const settingsRows = await executor.execute('SELECT * FROM edit_settings');
  const pointRows = await executor.execute(
    'SELECT * FROM speed_points ORDER BY source_time_ms',
  );
  const settingsByProjectId = Object.fromEntries(
    settingsRows.map(row => [row.project_id as string, parseSettings(row)]),
  );
  for (const row of pointRows) {
    settingsByProjectId[row.project_id as string].speedPoints.push(
      parseSpeedPoint(row),
    );
  }
  return settingsByProjectId;
}

export async function replaceSettings(
  transaction: SqlExecutor,
  projectId: string,
  settings: EditSettings,
): Promise<void> {
  await transaction.execute('DELETE FROM edit_settings WHERE project_id = ?', [
    projectId,
  ]);
  await transaction.execute('DELETE FROM speed_points WHERE project_id = ?', [
    projectId,
  ]);
  await insertRows(transaction, 'edit_settings', [
    {
      project_id: projectId,
      mode: settings.mode,
      target_duration_ms: settings.targetDurationMs,
      tempo_percent: settings.tempoPercent,
      semitones: settings.semitones,
      key_input_unit: settings.keyInputUnit,
      preserve_formants: Number(settings.preserveFormants),
      original_key: encodeKey(settings.originalKey),
      normalize: Number(settings.normalize),
      loop_start_ms: settings.loopStartMs,
      loop_end_ms: settings.loopEndMs,
      loop_on: Number(settings.loopOn),
    },
  ]);
  await insertRows(
    transaction,
    'speed_points',
    settings.speedPoints.map(point => ({
      id: point.id,
      project_id: projectId,
      source_time_ms: point.sourceTimeMs,
      speed_percent: point.speedPercent,
      curve: point.curve,
    })),
  );
}
