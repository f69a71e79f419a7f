import { mapToSourceMs } from '../core/timeMap';
import {
  selectHasOpenProject,
  selectOpenProject,
  selectPlaybackSettings,
  selectTimeMap,
} from './editorSelectors';
import type { AppThunk, StartListening } from './types';

export function togglePlayback(): AppThunk {
  return (_, getState, { player }) =>
    getState().editor.playback.status === 'playing'
      ? player.pause()
      : player.play();
}

export function seekToSourceMs(sourceMs: number): AppThunk {
  return (_, __, { player }) => player.seek(sourceMs);
}

export function seekToResultMs(resultMs: number): AppThunk {
  return (_, getState, { player }) =>
    player.seek(mapToSourceMs(selectTimeMap(getState()), resultMs));
}

/** Keeps the player's settings and lock-screen title equal to the store's. It ignores unchanged values. */
export function startPlayerSync(startListening: StartListening): void {
  startListening({
    predicate: (_, state) =>
      selectHasOpenProject(state) && state.editor.audio.status === 'ready',
    effect(_, { getState, extra: { player } }) {
      const state = getState();
      player.updateSettings(selectPlaybackSettings(state));
      player.setTitle(selectOpenProject(state).title);
    },
  });
}
