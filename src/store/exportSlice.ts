import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ErrorCode } from '../core/AppError';
import type { ExportRecord } from '../core/exportRecord';
import type { TimedProgress } from '../export/runInForeground';
import { editorOpened } from './editorActions';

export type ExportJobState =
  | { status: 'idle' }
  | ({ status: 'running' } & TimedProgress)
  | { status: 'done'; record: ExportRecord }
  | { status: 'failed'; errorCode: ErrorCode };

interface ExportState {
  job: ExportJobState;
  /** The open project's finished exports, newest first. */
  records: ExportRecord[];
}

const initialState: ExportState = { job: { status: 'idle' }, records: [] };

function getWholePercent({ fraction }: TimedProgress): number {
  return Math.floor(fraction * 100);
}

export const exportSlice = createSlice({
  name: 'export',
  initialState,
  reducers: {
    exportsLoaded(state, action: PayloadAction<ExportRecord[]>) {
      state.records = action.payload;
    },
    exportStarted(state) {
      state.job = { status: 'running', fraction: 0, remainingMs: null };
    },
    exportProgressed(state, action: PayloadAction<TimedProgress>) {
      // One update for each percent bounds the renders and keeps the time left from flickering.
      if (
        state.job.status === 'running' &&
        getWholePercent(action.payload) > getWholePercent(state.job)
      ) {
        Object.assign(state.job, action.payload);
      }
    },
    exportFinished(state, action: PayloadAction<ExportRecord>) {
      state.job = { status: 'done', record: action.payload };
      state.records.unshift(action.payload);
    },
    exportFailed(state, action: PayloadAction<ErrorCode>) {
      state.job = { status: 'failed', errorCode: action.payload };
    },
    exportReset(state) {
      state.job = initialState.job;
    },
  },
  extraReducers: builder => builder.addCase(editorOpened, () => initialState),
});

export const {
  exportsLoaded,
  exportStarted,
  exportProgressed,
  exportFinished,
  exportFailed,
  exportReset,
} = exportSlice.actions;
