import { Platform } from 'react-native';
import {
  AudioManager,
  PlaybackNotificationManager,
  type PlaybackControlName,
} from 'react-native-audio-api';
import type { AudioSession } from '../device/AudioSession';
import NativeAudioRoute from '../specs/NativeAudioRoute';

const SUPPORTED_CONTROLS: PlaybackControlName[] = ['play', 'pause'];
const UNSUPPORTED_CONTROLS: PlaybackControlName[] = [
  'nextTrack',
  'previousTrack',
  'skipForward',
  'skipBackward',
  'seekTo',
];

/** The library starts with every control enabled on iOS, and with none on Android. */
async function configureControls(): Promise<void> {
  const isAndroid = Platform.OS === 'android';
  for (const control of isAndroid ? SUPPORTED_CONTROLS : UNSUPPORTED_CONTROLS) {
    await PlaybackNotificationManager.enableControl(control, isAndroid);
  }
}

export function createAudioApiSession(): AudioSession {
  let areControlsConfigured = false;

  return {
    async activate() {
      // The playback category ignores the silent switch and continues on the lock screen.
      AudioManager.setAudioSessionOptions({
        iosCategory: 'playback',
        iosMode: 'default',
      });
      // On Android, this requests audio focus.
      AudioManager.observeAudioInterruptions(true);
      await AudioManager.setAudioSessionActivity(true);
    },

    async showNowPlaying({ title, isPlaying }) {
      await PlaybackNotificationManager.show({
        title,
        state: isPlaying ? 'playing' : 'paused',
        // iOS chooses the play or pause button from the speed alone.
        speed: isPlaying ? 1 : 0,
      });
      if (!areControlsConfigured) {
        await configureControls();
        areControlsConfigured = true;
      }
    },

    async deactivate() {
      areControlsConfigured = false;
      AudioManager.observeAudioInterruptions(false);
      await PlaybackNotificationManager.hide();
      await AudioManager.setAudioSessionActivity(false);
    },

    onEvent(listener) {
      const subscriptions = [
        PlaybackNotificationManager.addEventListener(
          'playbackNotificationPlay',
          () => listener('playRequested'),
        ),
        PlaybackNotificationManager.addEventListener(
          'playbackNotificationPause',
          () => listener('pauseRequested'),
        ),
        AudioManager.addSystemEventListener('interruption', event => {
          if (event.type === 'began') {
            listener('interrupted');
          } else if (event.shouldResume) {
            listener('resumeAllowed');
          }
        }),
        // The library reports route changes on iOS only. NativeAudioRoute covers Android.
        AudioManager.addSystemEventListener('routeChange', event => {
          if (event.reason === 'OldDeviceUnavailable') {
            listener('outputDisconnected');
          }
        }),
        NativeAudioRoute?.onAudioBecomingNoisy(() =>
          listener('outputDisconnected'),
        ),
      ];
      return () =>
        subscriptions.forEach(subscription => subscription?.remove());
    },
  };
}
