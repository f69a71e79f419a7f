import { getErrorCode } from '../core/AppError';
import { entitlementChanged } from './entitlementSlice';
import { noticeRaised } from './noticeSlice';
import {
  libraryFailed,
  libraryLoaded,
  libraryLoading,
  projectRenamed,
} from './projectsSlice';
import type { AppThunk } from './types';

export function loadLibrary(): AppThunk<Promise<void>> {
  return async (dispatch, _, { projects }) => {
    dispatch(libraryLoading());
    try {
      const entries = await projects.openLibrary();
      // Result durations depend on Pro, so the entitlement is applied first.
      dispatch(entitlementChanged(await projects.loadEntitlement()));
      dispatch(libraryLoaded(entries));
    } catch (error) {
      dispatch(libraryFailed(getErrorCode(error)));
    }
  };
}

/** `title` is a result of normalizeTitle. Resolves with false, after a notice, when it was not stored. */
export function renameProject(
  projectId: string,
  title: string,
): AppThunk<Promise<boolean>> {
  return async (dispatch, _, { projects }) => {
    try {
      await projects.renameProject(projectId, title);
    } catch {
      dispatch(noticeRaised('save_failed'));
      return false;
    }
    dispatch(projectRenamed({ projectId, title, updatedAt: Date.now() }));
    return true;
  };
}
