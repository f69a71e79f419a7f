import { createAction } from '@reduxjs/toolkit';
import type { EditSettings } from '../core/editSettings';
import type { ProjectEntry } from '../core/project';

export const editorOpened = createAction<ProjectEntry>('editor/opened');

/** Consecutive edits with the same `group` are one undo step. */
export const settingsEdited = createAction(
  'editor/settingsEdited',
  (changes: Partial<EditSettings>, group?: string) => ({
    payload: changes,
    meta: { group },
  }),
);

export const editUndone = createAction('editor/editUndone');
export const editRedone = createAction('editor/editRedone');
