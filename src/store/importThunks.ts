import { getErrorCode } from '../core/AppError';
import type { AudioJob } from '../device/AudioJob';
import {
  createCompositeJob,
  type StepRunner,
} from '../device/createCompositeJob';
import type { MediaLocation, PickedMedia } from '../device/MediaPicker';
import {
  importFailed,
  importProgressed,
  importReset,
  importStarted,
  pickerOpened,
} from './importSlice';
import { projectAdded } from './projectsSlice';
import type { AppThunk } from './types';

export interface ImportOutcome {
  /** Null when no project was created. */
  projectId: string | null;
  /** The pick, when there was one, for a retry. */
  media: PickedMedia | null;
}

function pickMedia(
  location: MediaLocation,
  steps: StepRunner,
): AppThunk<Promise<PickedMedia | null>> {
  return async (dispatch, _, { importer }) => {
    dispatch(pickerOpened(location));
    const pick = importer.pickMedia(location);
    try {
      return await steps.waitUnlessCancelled(pick);
    } catch (error) {
      // A picker that is still downloading delivers its copy after a cancel.
      pick.then(importer.discardPickedMedia, () => undefined);
      throw error;
    }
  };
}

function createProject(
  media: PickedMedia,
  steps: StepRunner,
): AppThunk<Promise<string>> {
  return async (dispatch, getState, { importer }) => {
    dispatch(importStarted(media.name));
    const request = {
      media,
      normalize: getState().preferences.defaultNormalize,
    };
    const entry = await steps.runJob(() =>
      importer.importMedia(request, fraction =>
        dispatch(importProgressed(fraction)),
      ),
    );
    dispatch(projectAdded(entry));
    return entry.project.id;
  };
}

/** Opens the picker, or imports `earlierMedia` again. The job never rejects: a failure goes to the store. */
export function startImport(
  location: MediaLocation,
  earlierMedia: PickedMedia | null,
): AppThunk<AudioJob<ImportOutcome>> {
  return dispatch =>
    createCompositeJob(async steps => {
      let media = earlierMedia;
      try {
        media ??= await dispatch(pickMedia(location, steps));
        if (media) {
          return {
            media,
            projectId: await dispatch(createProject(media, steps)),
          };
        }
        dispatch(importReset());
      } catch (error) {
        const errorCode = getErrorCode(error);
        dispatch(
          errorCode === 'cancelled' ? importReset() : importFailed(errorCode),
        );
      }
      return { media, projectId: null };
    });
}
