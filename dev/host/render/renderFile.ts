import { getErrorCode, type ErrorCode } from '../../../src/core/AppError';
import type { RenderSettings } from '../../../src/core/editSettings';
import { convertFramesToMs, convertMsToFrames } from '../../../src/core/pcm';
import type { Project } from '../../../src/core/project';
import type { HostServices } from '../createHostServices';
import { createRequestedSettings } from './createRequestedSettings';
import { copyToOutput, writeWavOutput } from './outputFile';
import type { RenderArguments } from './parseRenderArguments';
import { UsageError } from './UsageError';

/** The command's JSON line. A field is null when the failure came before it was known. */
export interface RenderReport {
  resultCode: 'ok' | ErrorCode;
  sourceDurationMs: number | null;
  sampleRate: number | null;
  channels: number | null;
  outputDurationMs: number | null;
  importElapsedMs: number | null;
  exportElapsedMs: number | null;
}

async function exportFile(
  { exportService }: HostServices,
  project: Project,
  settings: RenderSettings,
  { outputPath, outputFormat, normalize, bitrateKbps }: RenderArguments,
): Promise<void> {
  if (outputFormat === 'wav') {
    const request = { project, settings, reservedByteCount: 0 };
    const { pcm } = await exportService.renderProject(request, () => {}).result;
    await writeWavOutput(pcm, outputPath);
  } else {
    const request = {
      project,
      settings,
      normalize,
      bitrateKbps,
      baseName: project.title,
    };
    const record = await exportService.exportProject(request, () => {}).result;
    await copyToOutput(exportService.getExportPath(record), outputPath);
  }
}

/** Imports and exports one file. Only a UsageError rejects; other failures are in the report. */
export async function renderFile(
  services: HostServices,
  renderArguments: RenderArguments,
): Promise<RenderReport> {
  const report: RenderReport = {
    resultCode: 'ok',
    sourceDurationMs: null,
    sampleRate: null,
    channels: null,
    outputDurationMs: null,
    importElapsedMs: null,
    exportElapsedMs: null,
  };
  try {
    // The app opens its database at launch, not during an import.
    await services.projects.openLibrary();

    const importStartMs = performance.now();
    const entry = await services.importFile(renderArguments.inputPath);
    report.importElapsedMs = Math.round(performance.now() - importStartMs);
    report.sourceDurationMs = entry.project.sourceDurationMs;
    report.sampleRate = entry.project.sampleRate;
    report.channels = entry.project.channels;

    const settings = createRequestedSettings(entry, renderArguments);
    const exportStartMs = performance.now();
    await exportFile(services, entry.project, settings, renderArguments);
    report.exportElapsedMs = Math.round(performance.now() - exportStartMs);
    const outputFrameCount = convertMsToFrames(
      settings.timeMap.resultDurationMs,
    );
    report.outputDurationMs = Math.round(convertFramesToMs(outputFrameCount));
  } catch (error) {
    if (error instanceof UsageError) {
      throw error;
    }
    console.error(String(error));
    report.resultCode = getErrorCode(error);
  }
  return report;
}
