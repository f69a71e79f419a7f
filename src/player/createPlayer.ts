import areEqual from 'fast-deep-equal';
import { clamp } from '../core/clamp';
import { convertFramesToMs } from '../core/pcm';
import type { AudioSessionEvent } from '../device/AudioSession';
import type { DeviceServices } from '../device/DeviceServices';
import { createAudioDevice } from './audioDevice';
import { startPlayback, type Playback } from './playback';
import type {
  PlaybackSettings,
  PlaybackState,
  Player,
  PlayerTrack,
} from './Player';

/** A larger difference between the output clock and the wall clock triggers a resync. */
const MAXIMUM_DRIFT_MS = 50;

export function createPlayer({
  renderer,
  audioOutput,
  audioSession,
}: Pick<DeviceServices, 'renderer' | 'audioOutput' | 'audioSession'>): Player {
  const device = createAudioDevice(audioOutput, audioSession);
  const listeners = new Set<(state: PlaybackState) => void>();
  let loaded: {
    track: PlayerTrack;
    settings: PlaybackSettings;
    removeSessionListener(): void;
  } | null = null;
  /** Null while paused. */
  let playback: Playback | null = null;
  let pausedSourceMs = 0;
  /** Resolves once every earlier playback has faded out. */
  let lastFadeOut: Promise<unknown> = Promise.resolve();
  let isPausedByInterruption = false;
  let resyncClockOffsetMs = 0;

  function getClockOffsetMs(): number {
    return Date.now() - convertFramesToMs(audioOutput.getCurrentFrame());
  }

  function getPosition() {
    return playback?.getPosition() ?? { sourceMs: pausedSourceMs, delayMs: 0 };
  }

  function emitState(
    status: PlaybackState['status'] = playback ? 'playing' : 'paused',
  ): void {
    const { sourceMs, delayMs } = getPosition();
    const state = { status, sourceMs, timestampMs: Date.now() + delayMs };
    resyncClockOffsetMs = getClockOffsetMs();
    listeners.forEach(listener => listener(state));
  }

  function resyncIfDrifted(): void {
    if (Math.abs(getClockOffsetMs() - resyncClockOffsetMs) > MAXIMUM_DRIFT_MS) {
      emitState();
    }
  }

  function showNowPlaying(): void {
    if (loaded) {
      const { title } = loaded.track;
      device.showNowPlaying({ title, isPlaying: playback !== null });
    }
  }

  function pauseWithFade(sourceMs: number): void {
    const fadeOut = Promise.all([lastFadeOut, playback?.fadeOut()]);
    lastFadeOut = fadeOut;
    void fadeOut.then(() => {
      if (lastFadeOut === fadeOut && !playback) {
        device.suspend();
      }
    });
    enterPause(sourceMs, 'paused');
  }

  /** For an output that has stopped, or that must not play another frame. */
  function pauseAbruptly(status: 'paused' | 'failed'): void {
    device.suspend();
    if (playback) {
      playback.close();
      enterPause(getPosition().sourceMs, status);
    }
  }

  function enterPause(sourceMs: number, status: 'paused' | 'failed'): void {
    playback = null;
    pausedSourceMs = sourceMs;
    showNowPlaying();
    emitState(status);
  }

  function play(): void {
    if (!loaded || playback) {
      return;
    }
    const { track, settings } = loaded;
    const isAtEnd = pausedSourceMs >= settings.render.timeMap.sourceDurationMs;
    isPausedByInterruption = false;
    playback = startPlayback(
      renderer,
      audioOutput,
      {
        track,
        settings,
        sourceMs: isAtEnd ? 0 : pausedSourceMs,
        outputReady: Promise.all([device.start(), lastFadeOut]),
      },
      {
        onResync: () => emitState(),
        onBlockEnded: resyncIfDrifted,
        onEnded: () => pauseWithFade(0),
        onError(error) {
          console.warn('Playback failed', error);
          pauseAbruptly('failed');
        },
      },
    );
    showNowPlaying();
    emitState();
  }

  function pause(): void {
    isPausedByInterruption = false;
    if (playback) {
      pauseWithFade(getPosition().sourceMs);
    }
  }

  const sessionEventHandlers: Record<AudioSessionEvent, () => void> = {
    playRequested: play,
    pauseRequested: pause,
    interrupted() {
      isPausedByInterruption ||= playback !== null;
      pauseAbruptly('paused');
    },
    resumeAllowed() {
      if (isPausedByInterruption) {
        play();
      }
    },
    outputDisconnected() {
      isPausedByInterruption = false;
      pauseAbruptly('paused');
    },
  };

  function releaseTrack(): void {
    loaded?.removeSessionListener();
    loaded = null;
    playback?.close();
    playback = null;
    pausedSourceMs = 0;
    isPausedByInterruption = false;
    device.release();
  }

  return {
    play,
    pause,
    getSourceMs: () => getPosition().sourceMs,

    load(track, settings) {
      releaseTrack();
      const removeSessionListener = audioSession.onEvent(event =>
        sessionEventHandlers[event](),
      );
      loaded = { track, settings, removeSessionListener };
      emitState();
    },

    unload() {
      if (loaded) {
        releaseTrack();
        emitState();
      }
    },

    setTitle(title) {
      if (loaded && loaded.track.title !== title) {
        loaded.track = { ...loaded.track, title };
        showNowPlaying();
      }
    },

    updateSettings(settings) {
      if (loaded && !areEqual(loaded.settings, settings)) {
        loaded.settings = settings;
        playback?.updateSettings(settings);
        emitState();
      }
    },

    seek(sourceMs) {
      if (loaded) {
        const { sourceDurationMs } = loaded.settings.render.timeMap;
        pausedSourceMs = clamp(sourceMs, 0, sourceDurationMs);
        playback?.seek(pausedSourceMs);
        emitState();
      }
    },

    onStateChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
