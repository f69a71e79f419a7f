-- A database as version 1 of the schema wrote it. Never edit this file.
CREATE TABLE projects (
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
);
CREATE TABLE waveforms (
  project_id TEXT PRIMARY KEY NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
  peaks BLOB NOT NULL
);
CREATE TABLE edit_settings (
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
);
CREATE TABLE speed_points (
  id TEXT NOT NULL,
  project_id TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
  source_time_ms INTEGER NOT NULL,
  speed_percent REAL NOT NULL,
  curve TEXT NOT NULL,
  PRIMARY KEY (project_id, source_time_ms)
);
CREATE TABLE export_records (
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
);
CREATE INDEX export_records_project_id ON export_records (project_id);
CREATE TABLE entitlements (
  product_id TEXT PRIMARY KEY NOT NULL,
  is_pro INTEGER NOT NULL,
  purchase_token TEXT NOT NULL,
  verified_at INTEGER NOT NULL
);
INSERT INTO projects VALUES ('p1', 'Autumn showcase', 'content://media/1', 'audio/p1', 'video', 180000, 7938000, 48000, 2, 0.75, X'0033FF', '{"tonic":1,"mode":"major"}', 1700000000000, 1700000060000);
INSERT INTO waveforms VALUES ('p1', X'FF3300');
INSERT INTO edit_settings VALUES ('p1', 'speedMap', 150000, 120, -2.5, 'percent', 1, '{"tonic":10,"mode":"minor"}', 1, 10000, 15000, 1);
INSERT INTO speed_points VALUES ('b', 'p1', 180000, 150, 'linear'), ('a', 'p1', 0, 80.5, 'hold');
INSERT INTO export_records VALUES ('e1', 'p1', 'exports/e1/Autumn showcase.m4a', 'Autumn showcase.m4a', 192, 150000, 3600000, 'done', NULL, 1700000120000);
INSERT INTO entitlements VALUES ('giusto.pro', 1, 'token-1', 1700000180000);
PRAGMA user_version = 1;
