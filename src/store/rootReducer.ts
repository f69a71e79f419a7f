import { combineReducers } from '@reduxjs/toolkit';
import { editorSlice } from './editorSlice';
import { editorViewSlice } from './editorViewSlice';
import { entitlementSlice } from './entitlementSlice';
import { exportSlice } from './exportSlice';
import { importSlice } from './importSlice';
import { noticeSlice } from './noticeSlice';
import { preferencesSlice } from './preferencesSlice';
import { projectsSlice } from './projectsSlice';
import { reduceSettingsHistory } from './settingsHistory';
import { reduceSpeedMapDraft } from './speedMapDraft';

export const rootReducer = combineReducers({
  editor: editorSlice.reducer,
  editorView: editorViewSlice.reducer,
  entitlement: entitlementSlice.reducer,
  export: exportSlice.reducer,
  import: importSlice.reducer,
  notice: noticeSlice.reducer,
  preferences: preferencesSlice.reducer,
  projects: projectsSlice.reducer,
  settingsHistory: reduceSettingsHistory,
  speedMapDraft: reduceSpeedMapDraft,
});
