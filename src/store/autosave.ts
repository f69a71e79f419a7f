import { settingsEdited } from './editorActions';
import {
  selectHasOpenProject,
  selectOpenProject,
  selectSettings,
} from './editorSelectors';
import { noticeRaised } from './noticeSlice';
import {
  selectProjectEntry,
  settingsSaved,
  settingsSaveFailed,
} from './projectsSlice';
import type { AppThunk, StartListening } from './types';

/** A drag or a held stepper is written once it has rested this long. */
const GROUPED_EDIT_DELAY_MS = 250;

/** Writes the open project's settings if they differ from the saved ones, or if the last write failed. */
export function saveOpenSettings(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { projects }) => {
    const state = getState();
    if (!selectHasOpenProject(state)) {
      return;
    }
    const projectId = selectOpenProject(state).id;
    const settings = selectSettings(state);
    if (
      settings === selectProjectEntry(state, projectId).settings &&
      !state.projects.isUnsavedById[projectId]
    ) {
      return;
    }
    // Updating the store first keeps the edit for this run even when the write fails.
    dispatch(settingsSaved({ projectId, settings, updatedAt: Date.now() }));
    try {
      await projects.saveSettings(projectId, settings);
    } catch {
      dispatch(settingsSaveFailed(projectId));
      dispatch(noticeRaised('save_failed'));
    }
  };
}

export function startAutosave(startListening: StartListening): void {
  startListening({
    predicate: (_, state, previousState) =>
      selectSettings(state) !== selectSettings(previousState),
    async effect(action, { cancelActiveListeners, delay, dispatch }) {
      cancelActiveListeners();
      if (settingsEdited.match(action) && action.meta.group) {
        await delay(GROUPED_EDIT_DELAY_MS);
      }
      await dispatch(saveOpenSettings());
    },
  });
}
