import {
  convertPercentToSemitones,
  isPitchPercentInRange,
  isShiftInRange,
  roundSemitones,
  stepSemitones,
} from '../core/pitch';
import { settingsEdited } from './editorActions';
import { selectSettings } from './editorSelectors';
import { entryRejected } from './editorSlice';
import type { AppThunk } from './types';

export function setSemitones(value: number, group?: string): AppThunk {
  return dispatch => {
    const semitones = roundSemitones(value);
    dispatch(
      isShiftInRange(semitones)
        ? settingsEdited({ semitones, keyInputUnit: 'semitone' }, group)
        : entryRejected({ field: 'semitones', value }),
    );
  };
}

export function setPitchPercent(percent: number, group?: string): AppThunk {
  return dispatch => {
    dispatch(
      isPitchPercentInRange(percent)
        ? settingsEdited(
            {
              semitones: convertPercentToSemitones(percent),
              keyInputUnit: 'percent',
            },
            group,
          )
        : entryRejected({ field: 'pitchPercent', value: percent }),
    );
  };
}

export function changeSemitones(change: number, group?: string): AppThunk {
  return (dispatch, getState) => {
    dispatch(
      setSemitones(
        stepSemitones(selectSettings(getState()).semitones, change),
        group,
      ),
    );
  };
}
