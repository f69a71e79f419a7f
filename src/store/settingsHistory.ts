import { createReducer, type UnknownAction } from '@reduxjs/toolkit';
import undoable, { newHistory, type StateWithHistory } from 'redux-undo';
import { createDefaultSettings, type EditSettings } from '../core/editSettings';
import {
  editorOpened,
  editRedone,
  editUndone,
  settingsEdited,
} from './editorActions';

const MAX_UNDO_STEP_COUNT = 200;

const reduceSettings = createReducer(createDefaultSettings(false), builder =>
  builder.addCase(settingsEdited, (settings, action) => {
    Object.assign(settings, action.payload);
  }),
);

const reduceHistory = undoable(reduceSettings, {
  limit: MAX_UNDO_STEP_COUNT,
  undoType: editUndone.type,
  redoType: editRedone.type,
  groupBy: action => (settingsEdited.match(action) ? action.meta.group : null),
});

/** The open project's settings, with undo and redo. */
export function reduceSettingsHistory(
  history: StateWithHistory<EditSettings> | undefined,
  action: UnknownAction,
): StateWithHistory<EditSettings> {
  return editorOpened.match(action)
    ? newHistory([], action.payload.settings, [])
    : reduceHistory(history, action);
}
