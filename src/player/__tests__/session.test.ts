import { createWasmPlayerHarness } from '../../../dev/audio/testing/createWasmPlayerHarness';
import { generateCosine } from '../../../dev/audio/testing/signals';
import { measurePeak } from '../../../dev/media/samples';

const tone = generateCosine(5000, 220);

let harness;
let player;
let session;

beforeEach(async () => {
  harness = createWasmPlayerHarness();
  ({ player, audioSession: session } = harness);
  harness.loadTrack(tone);
  await harness.startPlaying();
  await harness.recordOutput(300);
});

afterEach(() => player.unload());

it('shows the title and the status on the lock screen', async () => {
  player.setTitle('Renamed');
  player.pause();
  await harness.waitUntilIdle();

  expect(session.nowPlaying).toEqual({ title: 'Renamed', isPlaying: false });
});

it.each([
  [['pauseRequested'], 'paused'],
  [['pauseRequested', 'playRequested'], 'playing'],
  [['interrupted', 'resumeAllowed'], 'playing'],
  [['interrupted', 'interrupted', 'resumeAllowed'], 'playing'],
  [['pauseRequested', 'interrupted', 'resumeAllowed'], 'paused'],
  [['interrupted', 'pauseRequested', 'resumeAllowed'], 'paused'],
  [['interrupted', 'outputDisconnected', 'resumeAllowed'], 'paused'],
])('after %j, is %s', async (events, status) => {
  events.forEach(event => session.emitEvent(event));
  await harness.recordOutput(200);

  expect(harness.getLastState().status).toBe(status);
  expect(measurePeak(await harness.recordOutput(50))).toBeCloseTo(
    status === 'playing' ? 0.5 : 0,
  );
});

it.each(['interrupted', 'outputDisconnected'])(
  'is silent at once and keeps its position when %s',
  async event => {
    const sourceMs = player.getSourceMs();

    session.emitEvent(event);

    expect(measurePeak(await harness.recordOutput(50))).toBe(0);
    expect(harness.getLastState()).toMatchObject({
      status: 'paused',
      sourceMs,
    });
  },
);

it('releases the output, the session and every stream on unload', async () => {
  player.unload();
  await harness.waitUntilIdle();

  expect(harness.audioOutput.state).toBe('closed');
  expect(session).toMatchObject({ isActive: false, nowPlaying: null });
  expect(harness.getOpenStreamCount()).toBe(0);
});
