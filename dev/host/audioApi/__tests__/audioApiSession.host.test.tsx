import { Platform } from 'react-native';
import { generateCosine } from '../../../audio/testing/signals';
import { measurePeak } from '../../../media/samples';
import { createHostPlayerHarness } from '../hostPlayerHarness';
import {
  audioApiAddon,
  becomingNoisyListeners,
  platformModule,
} from '../installAudioApi';

let harness;

async function startTrack() {
  harness.loadTrack(generateCosine(5000, 220));
  await harness.startPlaying();
  await harness.recordOutput(200);
}

function getNotificationUpdates() {
  return platformModule.showNotification.mock.calls.map(
    ([, , options]) => options,
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  harness = createHostPlayerHarness();
});

afterEach(() => harness.dispose());

it.each([
  ['iOS', () => audioApiAddon.emitRouteChange('OldDeviceUnavailable')],
  ['Android', () => becomingNoisyListeners.forEach(listener => listener())],
])(
  'pauses without another audible frame when headphones are removed on %s',
  async (_, removeHeadphones) => {
    await startTrack();

    removeHeadphones();

    expect(measurePeak(await harness.recordOutput(100))).toBe(0);
    expect(harness.getLastState().status).toBe('paused');
  },
);

it('keeps playing when headphones are connected', async () => {
  await startTrack();

  audioApiAddon.emitRouteChange('NewDeviceAvailable');

  expect(measurePeak(await harness.recordOutput(100))).toBeCloseTo(0.5);
});

it.each([
  [true, 0.5],
  [false, 0],
])(
  'pauses for a call, and follows shouldResume: %s after it',
  async (shouldResume, expectedPeak) => {
    await startTrack();

    audioApiAddon.emitInterruption('began', false);
    const duringCall = await harness.recordOutput(100);
    audioApiAddon.emitInterruption('ended', shouldResume);
    const afterCall = await harness.recordOutput(100);

    expect(measurePeak(duringCall)).toBe(0);
    expect(measurePeak(afterCall)).toBeCloseTo(expectedPeak);
  },
);

it('pauses and plays from the lock screen', async () => {
  await startTrack();

  audioApiAddon.emitRemotePause();
  await harness.recordOutput(100);
  expect(getNotificationUpdates().at(-1)).toEqual({
    title: 'Test track',
    state: 'paused',
    speed: 0,
  });

  audioApiAddon.emitRemotePlay();
  expect(measurePeak(await harness.recordOutput(100))).toBeCloseTo(0.5);
  expect(getNotificationUpdates().at(-1)).toEqual({
    title: 'Test track',
    state: 'playing',
    speed: 1,
  });
});

it.each([
  ['android', true, ['play', 'pause']],
  [
    'ios',
    false,
    ['nextTrack', 'previousTrack', 'skipForward', 'skipBackward', 'seekTo'],
  ],
])('offers only play and pause on %s', async (os, enabled, controls) => {
  const replacedOs = jest.replaceProperty(Platform, 'OS', os);

  await startTrack();
  replacedOs.restore();

  expect(getNotificationUpdates().filter(update => update.control)).toEqual(
    controls.map(control => ({ control, enabled })),
  );
});

it('uses the playback category, which ignores the silent switch', async () => {
  await startTrack();

  expect(platformModule.setAudioSessionOptions.mock.lastCall[0]).toBe(
    'playback',
  );
});

it('releases the driver, the session, the controls and its listeners on unload', async () => {
  await startTrack();

  harness.player.unload();
  await harness.waitUntilIdle();

  expect(audioApiAddon.getDriverState()).toBeNull();
  expect(platformModule.setAudioSessionActivity).toHaveBeenLastCalledWith(
    false,
  );
  expect(platformModule.observeAudioInterruptions).toHaveBeenLastCalledWith(
    'gain',
    false,
  );
  expect(platformModule.hideNotification).toHaveBeenCalledTimes(1);
  expect(becomingNoisyListeners.size).toBe(0);
});
