import { getErrorCode } from '../core/AppError';
import { createRenderSettings } from '../core/editSettings';
import type { BitrateKbps, ExportRecord } from '../core/exportRecord';
import type { FileSharer, ShareOutcome } from '../device/FileSharer';
import { selectOpenProject, selectSettings } from './editorSelectors';
import { selectIsPro } from './entitlementSlice';
import {
  exportFailed,
  exportFinished,
  exportProgressed,
  exportReset,
  exportsLoaded,
  exportStarted,
} from './exportSlice';
import type { AppThunk } from './types';

export function loadExports(projectId: string): AppThunk<Promise<void>> {
  return async (dispatch, _, { exporter }) => {
    // A new export is still possible when the earlier ones cannot be listed.
    dispatch(
      exportsLoaded(await exporter.listExports(projectId).catch(() => [])),
    );
  };
}

/** Exports the open project. It has no effect while an export is running. */
export function startExport(
  baseName: string,
  bitrateKbps: BitrateKbps,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { exporter, player }) => {
    const state = getState();
    if (state.export.job.status === 'running') {
      return;
    }
    const project = selectOpenProject(state);
    const settings = selectSettings(state);
    const request = {
      project,
      settings: createRenderSettings(project, settings, selectIsPro(state)),
      normalize: settings.normalize,
      baseName,
      bitrateKbps,
    };
    player.pause();
    dispatch(exportStarted());
    try {
      const job = exporter.exportProject(request, progress =>
        dispatch(exportProgressed(progress)),
      );
      dispatch(exportFinished(await job.result));
    } catch (error) {
      const errorCode = getErrorCode(error);
      dispatch(
        errorCode === 'cancelled' ? exportReset() : exportFailed(errorCode),
      );
    }
  };
}

export function cancelExport(): AppThunk {
  return (_, __, { exporter }) => exporter.cancelExport();
}

/** Stops a running export, and frees the render that was kept for another bitrate or name. */
export function closeExport(): AppThunk<Promise<void>> {
  return (dispatch, _, { exporter }) => {
    exporter.cancelExport();
    dispatch(exportReset());
    return exporter.discardRender();
  };
}

export function sendExport(
  record: ExportRecord,
  method: keyof FileSharer,
): AppThunk<Promise<ShareOutcome>> {
  return (_, __, { device, exporter }) =>
    device.fileSharer[method](exporter.getExportPath(record));
}
