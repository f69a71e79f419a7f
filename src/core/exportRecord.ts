export const BITRATES_KBPS = [128, 192, 256] as const;
export type BitrateKbps = (typeof BITRATES_KBPS)[number];
export const DEFAULT_BITRATE_KBPS: BitrateKbps = 192;

export type ExportStatus =
  'queued' | 'rendering' | 'done' | 'failed' | 'cancelled';

export interface ExportRecord {
  id: string;
  projectId: string;
  /** Path of the file, relative to the documents directory. */
  fileUri: string;
  /** Includes the .m4a extension. */
  fileName: string;
  bitrateKbps: BitrateKbps;
  durationMs: number;
  /** Null until the file exists. */
  byteCount: number | null;
  status: ExportStatus;
  error: string | null;
  /** Milliseconds since the Unix epoch. */
  createdAt: number;
}
