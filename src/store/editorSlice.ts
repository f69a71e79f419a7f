import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { ErrorCode } from '../core/AppError';
import type { PlaybackState } from '../core/playhead';
import type { WaveformPyramid } from '../core/waveform';
import {
  editorOpened,
  editRedone,
  editUndone,
  settingsEdited,
} from './editorActions';
import { tabSelected } from './editorViewSlice';
import { draftEdited, draftEditRedone, draftEditUndone } from './speedMapDraft';

export type AudioLoad =
  | { status: 'opening' }
  | { status: 'rebuilding'; fraction: number }
  | { status: 'ready' }
  | { status: 'failed'; errorCode: ErrorCode };

/** A typed value outside its range. It stays in its field and is never stored. */
export interface InvalidEntry {
  field: 'targetDurationMs' | 'tempoPercent' | 'semitones' | 'pitchPercent';
  value: number;
}

interface EditorState {
  /** Stays set after the Editor closes, while its screen slides away. */
  projectId: string | null;
  audio: AudioLoad;
  waveform: WaveformPyramid | null;
  playback: PlaybackState;
  isOriginalPlaying: boolean;
  invalidEntry: InvalidEntry | null;
}

const isSettingsChange = isAnyOf(settingsEdited, editUndone, editRedone);
const isDraftChange = isAnyOf(draftEdited, draftEditUndone, draftEditRedone);

const initialState: EditorState = {
  projectId: null,
  audio: { status: 'opening' },
  waveform: null,
  playback: { status: 'paused', sourceMs: 0, timestampMs: 0 },
  isOriginalPlaying: false,
  invalidEntry: null,
};

export const editorSlice = createSlice({
  name: 'editor',
  initialState,
  reducers: {
    audioLoadChanged(state, action: PayloadAction<AudioLoad>) {
      state.audio = action.payload;
    },
    waveformLoaded(state, action: PayloadAction<WaveformPyramid>) {
      // Freezing the outer array stops Immer from visiting every peak.
      state.waveform = Object.freeze(action.payload) as WaveformPyramid;
    },
    playbackChanged(state, action: PayloadAction<PlaybackState>) {
      state.playback = action.payload;
    },
    originalToggled(state) {
      state.isOriginalPlaying = !state.isOriginalPlaying;
    },
    entryRejected(state, action: PayloadAction<InvalidEntry>) {
      state.invalidEntry = action.payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(editorOpened, (_, action) => ({
        ...initialState,
        projectId: action.payload.project.id,
      }))
      .addCase(tabSelected, state => {
        state.invalidEntry = null;
      })
      .addMatcher(isSettingsChange, state => {
        state.invalidEntry = null;
      })
      // The preview switches back from the original, so that a change is heard.
      .addMatcher(isAnyOf(isSettingsChange, isDraftChange), state => {
        state.isOriginalPlaying = false;
      }),
});

export const {
  audioLoadChanged,
  waveformLoaded,
  playbackChanged,
  originalToggled,
  entryRejected,
} = editorSlice.actions;
