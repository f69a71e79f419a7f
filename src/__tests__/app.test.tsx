import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Profiler } from 'react';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { createTestServices } from '../../dev/testing/createTestServices';
import { waitForOutputTone } from '../../dev/testing/editorInteractions';
import {
  addProject,
  openProject,
  pressButton,
  renderApp,
  waitUntilPlayable,
} from '../../dev/testing/renderApp';
import { App } from '../App';
import { convertMsToFrames } from '../core/pcm';

const FRAME_COUNT = 60;
const FRAME_DURATION_MS = 16;

test('after a crash, the error screen leads back to the Library with its projects', async () => {
  const services = createTestServices();
  await addProject(services, { durationMs: 2000 });
  await renderApp(services);
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  jest
    .spyOn(services.system, 'onForegroundChange')
    .mockImplementationOnce(() => {
      throw new Error('injected failure');
    });

  await userEvent.press(screen.getByText('Test track'));
  await screen.findByText('Something went wrong');
  await pressButton('Back to Library');

  expect(await screen.findByText('Test track')).toBeOnTheScreen();
  logError.mockRestore();
});

describe('React commits on fewer than a third of the frames', () => {
  let onRender;
  let services;

  beforeEach(async () => {
    onRender = jest.fn();
    services = createTestServices();
    await addProject(services, {
      durationMs: 120_000,
      keyEstimate: 'inconclusive',
      settings: { loopOn: true, loopStartMs: 10_000, loopEndMs: 100_000 },
    });
    render(
      <Profiler id="app" onRender={onRender}>
        <App services={services} />
      </Profiler>,
    );
    await openProject();
    await waitUntilPlayable();
  });

  afterEach(() => jest.useRealTimers());

  /** Fake timers make each frame last FRAME_DURATION_MS, however loaded the machine is. */
  async function countCommits(onFrame) {
    onRender.mockClear();
    for (let frame = 0; frame < FRAME_COUNT; frame += 1) {
      await act(async () => {
        onFrame(frame);
        await jest.advanceTimersByTimeAsync(FRAME_DURATION_MS);
      });
    }
    return onRender.mock.calls.length;
  }

  test.each(['duration-ruler-drag', 'loop-end-drag'])(
    'of a %s',
    async testId => {
      jest.useFakeTimers();
      const drag = createGestureController(testId);
      drag.begin();
      drag.activate();

      const commitCount = await countCommits(frame =>
        drag.update({ translationX: -7 * frame }),
      );

      drag.end();
      expect(commitCount).toBeGreaterThan(0);
      expect(commitCount).toBeLessThan(FRAME_COUNT / 3);
    },
  );

  test('of playback', async () => {
    await pressButton('Play');
    await waitForOutputTone(services, 440);
    jest.useFakeTimers();

    const commitCount = await countCommits(() =>
      services.audioOutput.pullFrames(convertMsToFrames(FRAME_DURATION_MS)),
    );

    expect(commitCount).toBeGreaterThan(0);
    expect(commitCount).toBeLessThan(FRAME_COUNT / 3);
  });
});
