import type { RenderSettings } from '../core/editSettings';
import type { BitrateKbps } from '../core/exportRecord';
import type { Project } from '../core/project';

export interface ExportRequest {
  project: Project;
  settings: RenderSettings;
  normalize: boolean;
  /** As typed, without an extension. It is made safe and unique. */
  baseName: string;
  bitrateKbps: BitrateKbps;
}

export function estimateExportBytes(
  durationMs: number,
  bitrateKbps: number,
): number {
  return Math.round((durationMs * bitrateKbps) / 8);
}
