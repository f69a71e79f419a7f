import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import {
  enterValue,
  getInputText,
  pressSwitch,
  readStoredSettings,
  waitForOutputTone,
} from '../../../../dev/testing/editorInteractions';
import {
  openProject,
  pressButton,
  renderEditor,
  restartApp,
  selectTab,
} from '../../../../dev/testing/renderApp';

const D_FLAT_MAJOR = { tonic: 1, mode: 'major' };

async function renderKeyTab(options = {}) {
  const services = await renderEditor({
    durationMs: 30_000,
    keyEstimate: D_FLAT_MAJOR,
    ...options,
  });
  await selectTab('Key');
  return services;
}

async function selectKey(name) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

test('acceptance check 4: +2 semitones shows 12.2%, and 5.9% shows 1.0 semitone', async () => {
  await renderKeyTab();
  await pressButton('One semitone up');
  await pressButton('One semitone up');
  expect(getInputText('Pitch percentage')).toBe('+12.2%');
  await enterValue('Pitch percentage', '5.9');
  expect(getInputText('Semitones')).toBe('+1.0');
});

test('a typed percentage stays as typed until blur', async () => {
  await renderKeyTab();
  fireEvent.changeText(screen.getByLabelText('Pitch percentage'), '6');
  await waitFor(() => expect(getInputText('Semitones')).toBe('+1.0'));
  expect(getInputText('Pitch percentage')).toBe('6');
  fireEvent(screen.getByLabelText('Pitch percentage'), 'blur');
  expect(getInputText('Pitch percentage')).toBe('+5.9%');
});

test('the interval is named in words', async () => {
  await renderKeyTab();
  await enterValue('Semitones', '2,3');
  expect(screen.getByText(/a whole step and 30 cents up/)).toBeOnTheScreen();
});

test.each([
  ['Semitones', '−13', /between −12 and \+12 semitones/],
  ['Pitch percentage', '-100', /between −50% and \+100%/],
])(
  'an out-of-range entry in %s turns red and names the range',
  async (label, text, message) => {
    await renderKeyTab();
    await enterValue(label, text);
    expect(screen.getByLabelText(label)).toHaveStyle({ color: '#C8102E' });
    expect(screen.getByText(message)).toBeOnTheScreen();
  },
);

test('Reset returns the key to 0', async () => {
  await renderKeyTab({ settings: { semitones: -3 } });
  await pressButton('Reset key');
  expect(getInputText('Semitones')).toBe('0.0');
});

test('the ruler snaps to a whole semitone with a haptic tick', async () => {
  const services = await renderKeyTab({ settings: { semitones: 0.3 } });
  const drag = createGestureController('semitone-ruler-drag');
  drag.begin();
  drag.activate();
  drag.update({ x: 0 });
  drag.end();
  await waitFor(() => expect(getInputText('Semitones')).toBe('−12.0'));
  expect(services.system.hapticTickCount).toBe(1);
});

test('the Library shows the shift in the unit last used', async () => {
  await renderKeyTab();
  await enterValue('Pitch percentage', '12.2');
  await pressButton('Back to Library');
  expect(await screen.findByText('+12.2%')).toBeOnTheScreen();
});

test('the song’s key shows where the shift takes it', async () => {
  await renderKeyTab({ settings: { semitones: 2 } });
  expect(
    screen.getByRole('button', { name: 'Key: D flat major to E flat major' }),
  ).toBeOnTheScreen();
});

test('a destination key sets the nearest shift', async () => {
  await renderKeyTab();
  await pressButton(/^Key: /);
  await selectKey('B flat major');
  expect(getInputText('Semitones')).toBe('−3.0');
});

test('a corrected original key survives a restart', async () => {
  const services = await renderKeyTab();
  await pressButton(/^Key: /);
  await pressButton('Change original key');
  await selectKey('Minor');
  await selectKey('F sharp minor');
  await restartApp(services);
  await openProject();
  expect(
    await screen.findByRole('button', { name: 'Key: F sharp minor' }),
  ).toBeOnTheScreen();
});

test('a silent track gets no guess', async () => {
  await renderKeyTab({ durationMs: 5000, peak: 0, keyEstimate: undefined });
  expect(
    await screen.findByRole('button', { name: 'Set key' }),
  ).toBeOnTheScreen();
});

test('Natural voice is off until it is turned on, and is then stored', async () => {
  const services = await renderKeyTab();
  expect(
    screen.getByRole('switch', { name: 'Natural voice' }),
  ).not.toBeChecked();
  await pressSwitch('Natural voice');
  await waitFor(async () =>
    expect((await readStoredSettings(services)).preserveFormants).toBe(true),
  );
});

test('a key edit during playback is heard', async () => {
  const services = await renderKeyTab();
  await pressButton('Play');
  await waitForOutputTone(services, 440);
  await enterValue('Semitones', '12');
  await waitForOutputTone(services, 880);
});

test('Original plays the unedited track, and switches back', async () => {
  const services = await renderKeyTab({ settings: { semitones: 12 } });
  await pressButton('Play');
  await pressSwitch('Original');
  await waitForOutputTone(services, 440);
  await pressSwitch('Original');
  await waitForOutputTone(services, 880);
});
