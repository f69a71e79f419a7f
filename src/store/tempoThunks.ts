import { getFlatDurationMs } from '../core/editSettings';
import {
  createPercentTempo,
  createTargetTempo,
  isTargetInRange,
  isTempoInRange,
  stepTargetDuration,
  stepTempoPercent,
} from '../core/tempo';
import { settingsEdited } from './editorActions';
import { selectOpenProject, selectSettings } from './editorSelectors';
import { entryRejected } from './editorSlice';
import type { AppThunk } from './types';

export function setTargetDuration(
  targetDurationMs: number,
  group?: string,
): AppThunk {
  return (dispatch, getState) => {
    const { sourceDurationMs } = selectOpenProject(getState());
    dispatch(
      isTargetInRange(sourceDurationMs, targetDurationMs)
        ? settingsEdited(
            createTargetTempo(sourceDurationMs, targetDurationMs),
            group,
          )
        : entryRejected({ field: 'targetDurationMs', value: targetDurationMs }),
    );
  };
}

export function setTempoPercent(
  tempoPercent: number,
  group?: string,
): AppThunk {
  return dispatch => {
    dispatch(
      isTempoInRange(tempoPercent)
        ? settingsEdited(createPercentTempo(tempoPercent), group)
        : entryRejected({ field: 'tempoPercent', value: tempoPercent }),
    );
  };
}

export function changeTargetDuration(
  changeMs: number,
  group?: string,
): AppThunk {
  return (dispatch, getState) => {
    const project = selectOpenProject(getState());
    const currentMs = getFlatDurationMs(project, selectSettings(getState()));
    dispatch(
      setTargetDuration(
        stepTargetDuration(project.sourceDurationMs, currentMs, changeMs),
        group,
      ),
    );
  };
}

export function changeTempoPercent(
  changePercent: number,
  group?: string,
): AppThunk {
  return (dispatch, getState) => {
    dispatch(
      setTempoPercent(
        stepTempoPercent(
          selectSettings(getState()).tempoPercent,
          changePercent,
        ),
        group,
      ),
    );
  };
}

/** Turns the Speed Map off and keeps its points. */
export function restoreFlatTempo(): AppThunk {
  return (dispatch, getState) => {
    dispatch(
      settingsEdited({
        mode:
          selectSettings(getState()).targetDurationMs === null
            ? 'percent'
            : 'target',
      }),
    );
  };
}
