import fc from 'fast-check';
import { createWasmPlayerHarness } from '../../../dev/audio/testing/createWasmPlayerHarness';
import {
  generateCosine,
  generateSignal,
} from '../../../dev/audio/testing/signals';
import { measurePeak } from '../../../dev/media/samples';

describe('a failure', () => {
  const tone = generateCosine(5000, 220);
  let harness;

  beforeEach(() => {
    harness = createWasmPlayerHarness();
    jest.spyOn(console, 'warn').mockImplementation(() => {});
  });

  afterEach(() => {
    harness.player.unload();
    jest.restoreAllMocks();
  });

  it('to read the source is reported, and leaves nothing running', async () => {
    const source = harness.loadTrack(tone);
    await harness.startPlaying();
    await harness.files.removePath(source.path);

    harness.player.seek(2000);
    await harness.recordOutput(50);

    expect(harness.getLastState()).toMatchObject({
      status: 'failed',
      sourceMs: 2000,
    });
    expect(harness.getOpenStreamCount()).toBe(0);
    expect(harness.audioOutput.state).toBe('suspended');
  });

  it.each([
    ['audioSession', 'activate'],
    ['audioOutput', 'resume'],
  ])('of %s.%s is reported, and play retries', async (device, method) => {
    jest
      .spyOn(harness[device], method)
      .mockRejectedValueOnce(new Error('The device is busy'));
    harness.loadTrack(tone);

    harness.player.play();
    await harness.waitUntilIdle();
    expect(harness.getLastState().status).toBe('failed');

    harness.player.play();
    expect(measurePeak(await harness.recordOutput(100))).toBeCloseTo(0.5);
  });

  it('of the lock-screen controls does not stop playback', async () => {
    jest
      .spyOn(harness.audioSession, 'showNowPlaying')
      .mockRejectedValue(new Error('Not permitted'));
    harness.loadTrack(tone);

    harness.player.play();

    expect(measurePeak(await harness.recordOutput(100))).toBeCloseTo(0.5);
  });
});

it('never doubles the sound, stalls or leaks under rapid commands', async () => {
  // Two queues at full gain would sum to twice this constant level.
  const LEVEL = 0.25;
  const track = generateSignal(3000, () => LEVEL);
  const loop = { startMs: 500, endMs: 1000 };
  const commands = {
    play: ({ player }) => player.play(),
    pause: ({ player }) => player.pause(),
    seekToStart: ({ player }) => player.seek(0),
    seekNearEnd: ({ player }) => player.seek(2970),
    loopOn: harness => harness.applyEdit({ loop }),
    loopOff: harness => harness.applyEdit({}),
    reload: harness => harness.loadTrack(track),
    interrupt: ({ audioSession }) => audioSession.emitEvent('interrupted'),
    resume: ({ audioSession }) => audioSession.emitEvent('resumeAllowed'),
  };
  const step = fc.record({
    name: fc.constantFrom('play', ...Object.keys(commands)),
    turnCount: fc.nat(4),
    quantumCount: fc.nat(8),
  });

  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 10, maxLength: 30 }),
      async steps => {
        const harness = createWasmPlayerHarness();
        const { player, audioOutput } = harness;
        harness.loadTrack(track);
        for (const { name, turnCount, quantumCount } of steps) {
          commands[name](harness);
          for (let turn = 0; turn < turnCount; turn += 1) {
            await new Promise(resolve => setImmediate(resolve));
          }
          expect(
            measurePeak(audioOutput.pullFrames(128 * quantumCount).left),
          ).toBeLessThan(LEVEL + 1e-6);
        }

        harness.applyEdit({ loop });
        player.seek(loop.startMs);
        player.play();
        await harness.recordOutput(300);
        expect(new Set(await harness.recordOutput(50))).toEqual(
          new Set([LEVEL]),
        );

        player.pause();
        await harness.recordOutput(100);
        expect([
          harness.getOpenStreamCount(),
          audioOutput.getQueueCount(),
          audioOutput.state,
        ]).toEqual([0, 0, 'suspended']);
      },
    ),
    { seed: 5, numRuns: 60 },
  );
});
