import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ErrorCode } from '../core/AppError';
import type { MediaLocation } from '../device/MediaPicker';

export type ImportState =
  | { status: 'idle' }
  | { status: 'picking'; location: MediaLocation }
  /** `fraction` is null while the file is being downloaded or copied. */
  | { status: 'importing'; fileName: string; fraction: number | null }
  /** `fileName` is empty when the picker itself failed. */
  | { status: 'failed'; fileName: string; errorCode: ErrorCode };

export const importSlice = createSlice({
  name: 'import',
  initialState: { status: 'idle' } as ImportState,
  reducers: {
    pickerOpened: (_, action: PayloadAction<MediaLocation>) => ({
      status: 'picking',
      location: action.payload,
    }),
    importStarted: (_, action: PayloadAction<string>) => ({
      status: 'importing',
      fileName: action.payload,
      fraction: null,
    }),
    importProgressed(state, action: PayloadAction<number>) {
      if (state.status === 'importing') {
        state.fraction = action.payload;
      }
    },
    importFailed: (state, action: PayloadAction<ErrorCode>) => ({
      status: 'failed',
      fileName: state.status === 'importing' ? state.fileName : '',
      errorCode: action.payload,
    }),
    importReset: (): ImportState => ({ status: 'idle' }),
  },
});

export const {
  pickerOpened,
  importStarted,
  importProgressed,
  importFailed,
  importReset,
} = importSlice.actions;
