import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { joinSamples } from '../../../../dev/audio/testing/signals';
import { createMediaFile } from '../../../../dev/device/standInMediaPicker';
import { seedProjects } from '../../../../dev/device/seedProjects';
import { encodeWav } from '../../../../dev/media/wav';
import { createTestServices } from '../../../../dev/testing/createTestServices';
import {
  adjustSlider,
  enterValue,
  getInputText,
} from '../../../../dev/testing/editorInteractions';
import { generateTone } from '../../../../dev/testing/generateTrack';
import {
  openProject,
  pressButton,
  renderApp,
  renderEditor,
} from '../../../../dev/testing/renderApp';
import {
  dragPoint,
  HELD_MAP_SETTINGS,
  longPressGraph,
  openSpeedMap,
  startPointDrag,
  tapGraph,
} from '../../../../dev/testing/speedMapInteractions';
import { convertFramesToMs, convertMsToFrames } from '../../../core/pcm';

const PULL_FRAME_COUNT = 2048;
const PULL_INTERVAL_MS = 20;
const AUDIBLE_LEVEL = 0.01;

async function renderSpeedMap(settings = {}) {
  await renderEditor(
    { durationMs: 60_000, settings, keyEstimate: 'inconclusive' },
    createTestServices({ isPro: true }),
  );
  await openSpeedMap();
}

function findResult(description) {
  return screen.findByLabelText(`Result, ${description}`);
}

function findSelectedPoint(name, speedText) {
  return screen.findByRole('adjustable', { name, value: { text: speedText } });
}

/** A 60 s track that is silent after `toneMs`. */
function createToneBurstFile(toneMs) {
  const clip = generateTone({ durationMs: 60_000 });
  clip.samples.fill(0, convertMsToFrames(toneMs));
  return createMediaFile('Burst.wav', encodeWav(clip));
}

/** Pulls the left channel slowly enough for the player to refill its queue. */
async function recordOutput(audioOutput, durationMs) {
  await waitFor(() => expect(audioOutput.getQueueCount()).toBe(1));
  const parts = [];
  while (convertFramesToMs(parts.length * PULL_FRAME_COUNT) < durationMs) {
    await new Promise(resolve => setTimeout(resolve, PULL_INTERVAL_MS));
    parts.push(audioOutput.pullFrames(PULL_FRAME_COUNT).left);
  }
  return joinSamples(parts);
}

/** Counts audible samples, so that gaps from a slow machine add nothing. */
function measureToneMs(samples) {
  return convertFramesToMs(
    samples.filter(sample => Math.abs(sample) > AUDIBLE_LEVEL).length,
  );
}

test('acceptance check 9: dragging every point of a 60 s track up to 150% shows 40.0 s and plays faster', async () => {
  const services = createTestServices({ isPro: true });
  await seedProjects(services, [
    { file: createToneBurstFile(1500), keyEstimate: 'inconclusive' },
  ]);
  await renderApp(services);
  await openProject('Burst');
  await openSpeedMap();

  dragPoint([0, 100], [0, 150]);
  await findSelectedPoint(/^Point 1 of 2/, '150%');
  dragPoint([1, 100], [1, 150]);
  expect(await findResult('40 seconds')).toHaveTextContent(/40\.0 s/);

  await pressButton('Play');
  const toneMs = measureToneMs(await recordOutput(services.audioOutput, 3000));
  expect(toneMs).toBeGreaterThan(900);
  expect(toneMs).toBeLessThan(1100);
});

test('a new map starts flat at the current tempo', async () => {
  await renderSpeedMap({ tempoPercent: 120 });
  expect(await findResult('50 seconds')).toBeOnTheScreen();
  expect(getInputText('Point speed')).toBe('120%');
});

describe('on a map of three points', () => {
  beforeEach(() => renderSpeedMap(HELD_MAP_SETTINGS));

  test('a tap adds a point and selects it', async () => {
    tapGraph([0.25, 75]);
    expect(
      await findSelectedPoint('Point 2 of 4, at 15 seconds', '75%'),
    ).toBeOnTheScreen();
  });

  test('a tap on a point selects it and adds none', async () => {
    tapGraph([0.51, 197]);
    expect(await findSelectedPoint(/^Point 2 of 3/, '200%')).toBeOnTheScreen();
  });

  test('a tap on the time axis moves the playhead', async () => {
    await screen.findAllByRole('button', { name: 'Play', disabled: false });
    tapGraph([0.75, 40]);
    expect(await screen.findByText('37.5 s')).toBeOnTheScreen();
  });

  test('a long press deletes a point', async () => {
    longPressGraph([0.5, 200]);
    expect(await screen.findByText('2 of 64 points')).toBeOnTheScreen();
  });

  test('a long press on an end point says why it stays', async () => {
    longPressGraph([1, 100]);
    expect(
      await screen.findByText(/^The first and last points stay/),
    ).toBeOnTheScreen();
  });

  test('an end point moves vertically only', async () => {
    dragPoint([0, 100], [0.3, 60]);
    expect(
      await findSelectedPoint('Point 1 of 3, at 0 seconds', '60%'),
    ).toBeOnTheScreen();
  });

  test('the result follows a finger that has not been lifted', async () => {
    startPointDrag([0, 100], [0, 120], [0, 150]);
    expect(await findResult('35 seconds')).toBeOnTheScreen();
  });

  test('a whole drag is one undo step, which redo repeats', async () => {
    startPointDrag([0, 100], [0, 120], [0, 150])();
    await findResult('35 seconds');
    await pressButton('Undo');
    expect(await findResult('45 seconds')).toBeOnTheScreen();
    await pressButton('Redo');
    expect(await findResult('35 seconds')).toBeOnTheScreen();
  });

  test('Linear turns a held segment into a ramp', async () => {
    await userEvent.press(screen.getByRole('radio', { name: 'Linear' }));
    expect(await findResult('35.8 seconds')).toBeOnTheScreen();
  });

  test('a screen reader adds, moves and deletes a point without gestures', async () => {
    await pressButton('Add point');
    await enterValue('Point time, seconds', '10');
    await findSelectedPoint('Point 2 of 4, at 10 seconds', '100%');
    adjustSlider('Point 2 of 4, at 10 seconds', 'increment');
    await findSelectedPoint(/^Point 2 of 4/, '105%');
    await pressButton('Next point');
    await pressButton('Delete point');
    expect(
      await findSelectedPoint('Point 2 of 3, at 10 seconds', '105%'),
    ).toBeOnTheScreen();
  });

  test('a typed speed out of range stays in its field and changes nothing', async () => {
    await enterValue('Point speed', '250');
    expect(
      await screen.findByText('Choose between 50% and 200%.'),
    ).toBeOnTheScreen();
    expect(getInputText('Point speed')).toBe('250%');
    expect(await findResult('45 seconds')).toBeOnTheScreen();
  });

  test('a typed time beyond a neighbour shows the allowed times', async () => {
    await pressButton('Next point');
    await enterValue('Point time, minutes', '2');
    expect(
      await screen.findByText('Choose between 0.1 s and 59.9 s.'),
    ).toBeOnTheScreen();
  });

  test('speed that is still being typed goes to its own point when another is selected', async () => {
    fireEvent.changeText(screen.getByLabelText('Point speed'), '150');
    await pressButton('Next point');
    await findResult('35 seconds');
    expect(getInputText('Point speed')).toBe('200%');
  });

  test('Fit to target reaches a target that is still being typed', async () => {
    fireEvent.changeText(screen.getByLabelText('Fit target, seconds'), '52,5');
    await pressButton('Fit to target');
    expect(await findResult('52.5 seconds')).toBeOnTheScreen();
  });

  test('Fit to target gives the reachable range for a target outside it', async () => {
    await enterValue('Fit target, seconds', '20');
    await pressButton('Fit to target');
    expect(
      await screen.findByText('This map can last between 30.0 s and 2:00.'),
    ).toBeOnTheScreen();
    expect(await findResult('45 seconds')).toBeOnTheScreen();
  });

  test('zooming to a point offers the whole track again', async () => {
    await pressButton('Zoom to point');
    expect(
      await screen.findByRole('button', { name: 'Show whole track' }),
    ).toBeOnTheScreen();
  });
});
