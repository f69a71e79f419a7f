import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import {
  adjustSlider,
  enterValue,
  pressSwitch,
  readStoredSettings,
} from '../../../../dev/testing/editorInteractions';
import {
  pressButton,
  renderEditor,
  waitUntilPlayable,
} from '../../../../dev/testing/renderApp';

const PROJECT = { durationMs: 40_000, keyEstimate: 'inconclusive' };
const LOOPED_PROJECT = {
  ...PROJECT,
  settings: { loopOn: true, loopStartMs: 10_000, loopEndMs: 15_000 },
};

async function renderReadyEditor(project) {
  const services = await renderEditor(project);
  await waitUntilPlayable();
  return services;
}

function waitForStoredLoop(services, loopStartMs, loopEndMs) {
  return waitFor(async () =>
    expect(await readStoredSettings(services)).toMatchObject({
      loopStartMs,
      loopEndMs,
    }),
  );
}

test('the first loop is 8 s from the playhead', async () => {
  const services = await renderReadyEditor(PROJECT);
  adjustSlider('Playback position', 'increment');
  await pressSwitch('Loop');
  await waitForStoredLoop(services, 5000, 13_000);
});

test('turning the loop off keeps its region', async () => {
  const services = await renderReadyEditor(LOOPED_PROJECT);
  await pressSwitch('Loop');
  await waitFor(async () =>
    expect(await readStoredSettings(services)).toMatchObject({
      loopOn: false,
      loopStartMs: 10_000,
      loopEndMs: 15_000,
    }),
  );
});

test('a handle dragged past the other stops 0.5 s from it', async () => {
  const services = await renderReadyEditor(LOOPED_PROJECT);
  const drag = createGestureController('loop-end-drag');
  drag.begin();
  drag.activate();
  drag.update({ translationX: -1000 });
  drag.end();
  await waitForStoredLoop(services, 10_000, 10_500);
});

test('the selected handle is nudged by 0.1 s', async () => {
  const services = await renderReadyEditor(LOOPED_PROJECT);
  await userEvent.press(screen.getByRole('radio', { name: /^Loop end/ }));
  await pressButton('Move loop end later');
  await waitForStoredLoop(services, 10_000, 15_100);
});

test('the selected handle is set to the playhead, also outside the region', async () => {
  const services = await renderReadyEditor(LOOPED_PROJECT);
  adjustSlider('Playback position', 'increment');
  await pressButton('Set loop start to playhead');
  await waitForStoredLoop(services, 5000, 15_000);
});

test('handle times are result time', async () => {
  await renderReadyEditor(LOOPED_PROJECT);
  await enterValue('Tempo percentage', '200');
  expect(
    screen.getByRole('radio', { name: 'Loop end, 7.5 seconds' }),
  ).toBeOnTheScreen();
});

test('a pinch zooms in, and offers the whole track again', async () => {
  await renderReadyEditor(LOOPED_PROJECT);
  const pinch = createGestureController('viewport-pinch');
  pinch.begin();
  pinch.activate({ scale: 1, focalX: 100 });
  pinch.update({ scale: 4, focalX: 100 });
  pinch.end();
  expect(
    await screen.findByRole('button', { name: 'Show whole track' }),
  ).toBeOnTheScreen();
});

test('a source under 0.5 s has Loop disabled', async () => {
  await renderEditor({ ...PROJECT, durationMs: 400 });
  expect(screen.getByRole('switch', { name: 'Loop' })).toBeDisabled();
});
