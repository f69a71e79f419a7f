import { AppError } from '../core/AppError';
import type { SqlDatabase } from '../device/SqlDatabase';

/** Entry N upgrades user_version N to N + 1. A released entry never changes; append a new one. */
const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE projects (
      id TEXT PRIMARY KEY NOT NULL,
      title TEXT NOT NULL,
      source_uri TEXT NOT NULL,
      audio_uri TEXT NOT NULL,
      source_kind TEXT NOT NULL,
      source_duration_ms INTEGER NOT NULL,
      source_frame_count INTEGER NOT NULL,
      sample_rate INTEGER NOT NULL,
      channels INTEGER NOT NULL,
      source_peak REAL NOT NULL,
      thumbnail_peaks BLOB NOT NULL,
      key_estimate TEXT,
      created_at INTEGER NOT NULL,
      updated_at INTEGER NOT NULL
    )`,
    `CREATE TABLE waveforms (
      project_id TEXT PRIMARY KEY NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
      peaks BLOB NOT NULL
    )`,
    `CREATE TABLE edit_settings (
      project_id TEXT PRIMARY KEY NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
      mode TEXT NOT NULL,
      target_duration_ms INTEGER,
      tempo_percent REAL NOT NULL,
      semitones REAL NOT NULL,
      key_input_unit TEXT NOT NULL,
      preserve_formants INTEGER NOT NULL,
      original_key TEXT,
      normalize INTEGER NOT NULL,
      loop_start_ms INTEGER,
      loop_end_ms INTEGER,
      loop_on INTEGER NOT NULL
    )`,
    `CREATE TABLE speed_points (
      id TEXT NOT NULL,
      project_id TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
      source_time_ms INTEGER NOT NULL,
      speed_percent REAL NOT NULL,
      curve TEXT NOT NULL,
      PRIMARY KEY (project_id, source_time_ms)
    )`,
    `CREATE TABLE export_records (
      id TEXT PRIMARY KEY NOT NULL,
      project_id TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
      file_uri TEXT NOT NULL,
      file_name TEXT NOT NULL,
      bitrate_kbps INTEGER NOT NULL,
      duration_ms INTEGER NOT NULL,
      byte_count INTEGER,
      status TEXT NOT NULL,
      error TEXT,
      created_at INTEGER NOT NULL
    )`,
    'CREATE INDEX export_records_project_id ON export_records (project_id)',
    `CREATE TABLE entitlements (
      product_id TEXT PRIMARY KEY NOT NULL,
      is_pro INTEGER NOT NULL,
      purchase_token TEXT NOT NULL,
      verified_at INTEGER NOT NULL
    )`,
  ],
];

/** Applies all pending migrations in one transaction. A newer database is left untouched. */
export async function migrateDatabase(database: SqlDatabase): Promise<void> {
  const [row] = await database.execute('PRAGMA user_version');
  const version = Number(row.user_version);
  if (version > MIGRATIONS.length) {
    throw new AppError(
      'newer_database',
      `user_version ${version} exceeds the supported version ${MIGRATIONS.length}.`,
    );
  }
  if (version < MIGRATIONS.length) {
    await database.runTransaction(async transaction => {
      for (const statement of MIGRATIONS.slice(version).flat()) {
        await transaction.execute(statement);
      }
      await transaction.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
    });
  }
}
