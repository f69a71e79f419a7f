import { projectRemoved } from './projectsSlice';
import type { AppThunk } from './types';

/** Rejects, and keeps the project, when its rows could not be deleted. */
export function deleteProject(projectId: string): AppThunk<Promise<void>> {
  return async (dispatch, _, { projects }) => {
    await projects.deleteProject(projectId);
    dispatch(projectRemoved(projectId));
  };
}
