import {
  createDefaultRegion,
  createStoredLoop,
  getEdgeMs,
  moveEdge,
  setEdge,
  type LoopEdge,
  type LoopRegion,
} from '../core/loop';
import { mapToResultMs } from '../core/timeMap';
import { settingsEdited } from './editorActions';
import {
  selectLoopRegion,
  selectSettings,
  selectTimeMap,
} from './editorSelectors';
import type { AppThunk } from './types';

function getPlayheadResultMs(): AppThunk<number> {
  return (_, getState, { player }) =>
    mapToResultMs(selectTimeMap(getState()), player.getSourceMs());
}

function updateRegion(
  getNextRegion: (region: LoopRegion, trackDurationMs: number) => LoopRegion,
  group?: string,
): AppThunk {
  return (dispatch, getState) => {
    const region = selectLoopRegion(getState());
    const timeMap = selectTimeMap(getState());
    if (region) {
      dispatch(
        settingsEdited(
          createStoredLoop(
            getNextRegion(region, timeMap.resultDurationMs),
            timeMap,
          ),
          group,
        ),
      );
    }
  };
}

export function toggleLoop(): AppThunk {
  return (dispatch, getState) => {
    const { loopOn, loopStartMs } = selectSettings(getState());
    if (loopStartMs !== null) {
      dispatch(settingsEdited({ loopOn: !loopOn }));
      return;
    }
    const timeMap = selectTimeMap(getState());
    const region = createDefaultRegion(
      dispatch(getPlayheadResultMs()),
      timeMap.resultDurationMs,
    );
    dispatch(
      settingsEdited({ ...createStoredLoop(region, timeMap), loopOn: true }),
    );
  };
}

export function moveLoopEdge(
  edge: LoopEdge,
  resultMs: number,
  group?: string,
): AppThunk {
  return updateRegion(
    (region, trackDurationMs) =>
      moveEdge(region, edge, resultMs, trackDurationMs),
    group,
  );
}

export function nudgeLoopEdge(
  edge: LoopEdge,
  changeMs: number,
  group?: string,
): AppThunk {
  return updateRegion(
    (region, trackDurationMs) =>
      moveEdge(
        region,
        edge,
        getEdgeMs(region, edge) + changeMs,
        trackDurationMs,
      ),
    group,
  );
}

export function setLoopEdgeToPlayhead(edge: LoopEdge): AppThunk {
  return dispatch => {
    const playheadMs = dispatch(getPlayheadResultMs());
    dispatch(
      updateRegion((region, trackDurationMs) =>
        setEdge(region, edge, playheadMs, trackDurationMs),
      ),
    );
  };
}
