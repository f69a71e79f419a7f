import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_BITRATE_KBPS, type BitrateKbps } from '../core/exportRecord';
import type { GuideId } from '../core/guide';

export interface AppPrefs {
  defaultBitrateKbps: BitrateKbps;
  defaultNormalize: boolean;
  guidesSeen: GuideId[];
}

const initialState: AppPrefs = {
  defaultBitrateKbps: DEFAULT_BITRATE_KBPS,
  defaultNormalize: false,
  guidesSeen: [],
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    defaultBitrateChanged(state, action: PayloadAction<BitrateKbps>) {
      state.defaultBitrateKbps = action.payload;
    },
    defaultNormalizeChanged(state, action: PayloadAction<boolean>) {
      state.defaultNormalize = action.payload;
    },
    guideSeen(state, action: PayloadAction<GuideId>) {
      if (!state.guidesSeen.includes(action.payload)) {
        state.guidesSeen.push(action.payload);
      }
    },
  },
});

export const { defaultBitrateChanged, defaultNormalizeChanged, guideSeen } =
  preferencesSlice.actions;
