import { getErrorCode } from '../core/AppError';
import { estimateKey } from '../core/keyEstimation';
import type { PcmFile } from '../core/pcm';
import type { Project } from '../core/project';
import { createWaveformPyramid } from '../core/waveform';
import type { AudioJob } from '../device/AudioJob';
import { saveOpenSettings } from './autosave';
import { editorOpened } from './editorActions';
import { selectOpenProject, selectPlaybackSettings } from './editorSelectors';
import {
  audioLoadChanged,
  playbackChanged,
  waveformLoaded,
} from './editorSlice';
import { noticeRaised } from './noticeSlice';
import { keyEstimated, selectProjectEntry } from './projectsSlice';
import type { AppThunk } from './types';

function awaitJob<Result>(
  job: AudioJob<Result>,
  signal: AbortSignal,
): Promise<Result> {
  signal.addEventListener('abort', () => job.cancel());
  return job.result;
}

function detectKey(
  projectId: string,
  source: PcmFile,
  signal: AbortSignal,
): AppThunk<Promise<void>> {
  return async (dispatch, _, { device, projects }) => {
    // After a failed analysis the user can set the key, and the next app start tries again.
    const chromagram = await awaitJob(
      device.chromaAnalyzer.measureChroma(source),
      signal,
    ).catch(() => null);
    if (signal.aborted) {
      return;
    }
    const keyEstimate = chromagram ? estimateKey(chromagram) : 'inconclusive';
    dispatch(keyEstimated({ projectId, keyEstimate }));
    if (chromagram) {
      await projects
        .saveKeyEstimate(projectId, keyEstimate)
        .catch(() => undefined);
    }
  };
}

function loadAudio(
  project: Project,
  signal: AbortSignal,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { projects, player }) => {
    try {
      const peaks = await projects.loadWaveformPeaks(project.id);
      if (signal.aborted) {
        return;
      }
      dispatch(waveformLoaded(createWaveformPyramid(peaks)));
      const job = projects.preparePcm(project, fraction => {
        if (!signal.aborted) {
          dispatch(audioLoadChanged({ status: 'rebuilding', fraction }));
        }
      });
      const source = await awaitJob(job, signal);
      if (signal.aborted) {
        return;
      }
      const { title, sourcePeak } = selectOpenProject(getState());
      player.load(
        { source, title, sourcePeak },
        selectPlaybackSettings(getState()),
      );
      dispatch(audioLoadChanged({ status: 'ready' }));
      if (project.keyEstimate === null) {
        await dispatch(detectKey(project.id, source, signal));
      }
    } catch (error) {
      if (!signal.aborted) {
        dispatch(
          audioLoadChanged({
            status: 'failed',
            errorCode: getErrorCode(error),
          }),
        );
      }
    }
  };
}

/** Opens a project for editing. Returns the function that saves it and releases its resources. */
export function openEditor(projectId: string): AppThunk<() => void> {
  return (dispatch, getState, { device, player }) => {
    const entry = selectProjectEntry(getState(), projectId);
    const abortController = new AbortController();
    dispatch(editorOpened(entry));
    void dispatch(loadAudio(entry.project, abortController.signal));

    const removePlayerListener = player.onStateChange(playback => {
      dispatch(playbackChanged(playback));
      if (playback.status === 'failed') {
        dispatch(noticeRaised('playback_failed'));
      }
    });
    // Timers stop in the background, so a delayed save would not run.
    const removeForegroundListener = device.system.onForegroundChange(() =>
      dispatch(saveOpenSettings()),
    );

    return () => {
      abortController.abort();
      removeForegroundListener();
      player.unload();
      removePlayerListener();
      void dispatch(saveOpenSettings());
    };
  };
}
