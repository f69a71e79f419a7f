import {
  createEntityAdapter,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { ErrorCode } from '../core/AppError';
import type { EditSettings } from '../core/editSettings';
import type { KeyEstimate, ProjectEntry } from '../core/project';
import type { RootState } from './types';

export type LibraryLoad =
  | { status: 'loading' }
  | { status: 'ready' }
  | { status: 'failed'; errorCode: ErrorCode };

const adapter = createEntityAdapter({
  selectId: (entry: ProjectEntry) => entry.project.id,
  sortComparer: (first, second) =>
    second.project.updatedAt - first.project.updatedAt,
});

export const projectsSlice = createSlice({
  name: 'projects',
  initialState: adapter.getInitialState({
    load: { status: 'loading' } as LibraryLoad,
    /** Projects whose settings here are newer than the database's, because a write failed. */
    isUnsavedById: {} as Record<string, boolean>,
  }),
  reducers: {
    libraryLoading(state) {
      state.load = { status: 'loading' };
    },
    libraryLoaded(state, action: PayloadAction<ProjectEntry[]>) {
      state.load = { status: 'ready' };
      adapter.setAll(state, action.payload);
    },
    libraryFailed(state, action: PayloadAction<ErrorCode>) {
      state.load = { status: 'failed', errorCode: action.payload };
    },
    projectAdded: adapter.addOne,
    projectRemoved: adapter.removeOne,
    projectRenamed(
      state,
      action: PayloadAction<{
        projectId: string;
        title: string;
        updatedAt: number;
      }>,
    ) {
      const { projectId, ...changes } = action.payload;
      const entry = state.entities[projectId];
      if (entry) {
        adapter.setOne(state, {
          ...entry,
          project: { ...entry.project, ...changes },
        });
      }
    },
    settingsSaved(
      state,
      action: PayloadAction<{
        projectId: string;
        settings: EditSettings;
        updatedAt: number;
      }>,
    ) {
      const { projectId, settings, updatedAt } = action.payload;
      const entry = state.entities[projectId];
      if (entry) {
        adapter.setOne(state, {
          project: { ...entry.project, updatedAt },
          settings,
        });
      }
      delete state.isUnsavedById[projectId];
    },
    settingsSaveFailed(state, action: PayloadAction<string>) {
      state.isUnsavedById[action.payload] = true;
    },
    keyEstimated(
      state,
      action: PayloadAction<{ projectId: string; keyEstimate: KeyEstimate }>,
    ) {
      const entry = state.entities[action.payload.projectId];
      if (entry) {
        entry.project.keyEstimate = action.payload.keyEstimate;
      }
    },
  },
});

export const {
  libraryLoading,
  libraryLoaded,
  libraryFailed,
  projectAdded,
  projectRemoved,
  projectRenamed,
  settingsSaved,
  settingsSaveFailed,
  keyEstimated,
} = projectsSlice.actions;

export const {
  selectAll: selectProjectEntries,
  selectById: selectProjectEntry,
} = adapter.getSelectors((state: RootState) => state.projects);
