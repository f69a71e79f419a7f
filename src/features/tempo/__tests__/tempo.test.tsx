import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import {
  adjustSlider,
  enterTargetDuration,
  enterValue,
  getInputText,
  getTargetDurationText,
  readStoredSettings,
} from '../../../../dev/testing/editorInteractions';
import {
  openProject,
  pressButton,
  renderEditor,
  restartApp,
  selectTab,
} from '../../../../dev/testing/renderApp';

const ONE_MINUTE = { durationMs: 60_000, keyEstimate: 'inconclusive' };
const THREE_MINUTES = { durationMs: 180_000, keyEstimate: 'inconclusive' };

test('acceptance check 5: a target of 0:20 on a 60 s track turns red and disables Export', async () => {
  await renderEditor(ONE_MINUTE);
  await enterTargetDuration('0', '20');
  expect(screen.getByLabelText('Target duration, seconds')).toHaveStyle({
    color: '#C8102E',
  });
  expect(screen.getByText(/Choose between 30.0 s and 2:00/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
});

test('an out-of-range target stays in the field and is not stored', async () => {
  const services = await renderEditor(ONE_MINUTE);
  await enterTargetDuration('0', '20');
  expect(getTargetDurationText()).toBe('0:20.0');
  expect(await readStoredSettings(services)).toMatchObject({
    targetDurationMs: null,
    tempoPercent: 100,
  });
});

test('a valid target after an invalid one enables Export again', async () => {
  await renderEditor(ONE_MINUTE);
  await enterTargetDuration('0', '20');
  await enterTargetDuration('0', '45');
  expect(screen.getByRole('button', { name: 'Export' })).toBeEnabled();
});

test('an out-of-range entry that commits as its tab closes leaves Export enabled', async () => {
  await renderEditor(ONE_MINUTE);
  fireEvent.changeText(screen.getByLabelText('Tempo percentage'), '900');
  await selectTab('Key');
  await screen.findByLabelText('Semitones');
  expect(screen.getByRole('button', { name: 'Export' })).toBeEnabled();
});

test('a percentage updates the target', async () => {
  await renderEditor(THREE_MINUTES);
  await enterValue('Tempo percentage', '75');
  expect(getTargetDurationText()).toBe('4:00');
});

test('an out-of-range percentage names the range', async () => {
  await renderEditor(ONE_MINUTE);
  await enterValue('Tempo percentage', '0');
  expect(screen.getByText(/too slow.*between 50% and 200%/)).toBeOnTheScreen();
});

test('0 minutes and 90 seconds commit as 1:30', async () => {
  await renderEditor(THREE_MINUTES);
  await enterTargetDuration('0', '90');
  expect(getTargetDurationText()).toBe('1:30');
});

test('a decimal comma in the seconds part reads as a point', async () => {
  await renderEditor(ONE_MINUTE);
  await enterTargetDuration('0', '42,7');
  expect(getTargetDurationText()).toBe('0:42.7');
});

test('typing commits after a pause, without the return key', async () => {
  await renderEditor(ONE_MINUTE);
  fireEvent.changeText(screen.getByLabelText('Tempo percentage'), '200');
  await waitFor(() => expect(getTargetDurationText()).toBe('0:30.0'));
});

test('an empty field reverts on blur', async () => {
  await renderEditor(ONE_MINUTE);
  fireEvent.changeText(screen.getByLabelText('Tempo percentage'), '');
  fireEvent(screen.getByLabelText('Tempo percentage'), 'blur');
  expect(getInputText('Tempo percentage')).toBe('100%');
});

test('submitting the shown 1:10 of a 1:10.4 source applies it', async () => {
  const services = await renderEditor({ ...ONE_MINUTE, durationMs: 70_400 });
  fireEvent(screen.getByLabelText('Target duration, seconds'), 'submitEditing');
  await waitFor(async () =>
    expect((await readStoredSettings(services)).targetDurationMs).toBe(70_000),
  );
});

test('−1 s shortens the target by a second', async () => {
  await renderEditor(THREE_MINUTES);
  await pressButton('One second shorter');
  expect(getTargetDurationText()).toBe('2:59');
});

test('−5% slows the tempo by five points', async () => {
  await renderEditor(ONE_MINUTE);
  await pressButton('Five percent slower');
  expect(getInputText('Tempo percentage')).toBe('95%');
});

test('Reset returns to the original duration', async () => {
  await renderEditor(THREE_MINUTES);
  await enterTargetDuration('2', '30');
  await pressButton('Reset tempo');
  expect(getTargetDurationText()).toBe('3:00');
});

test('dragging the ruler right by ten ticks shortens the target by ten seconds', async () => {
  await renderEditor(THREE_MINUTES);
  const drag = createGestureController('duration-ruler-drag');
  drag.begin();
  drag.activate();
  drag.update({ translationX: 70 });
  drag.end();
  await waitFor(() => expect(getTargetDurationText()).toBe('2:50'));
});

test('a screen reader adjusts the ruler by a second', async () => {
  await renderEditor(THREE_MINUTES);
  adjustSlider('Duration ruler', 'increment');
  expect(getTargetDurationText()).toBe('3:01');
});

test('a target survives a restart', async () => {
  const services = await renderEditor(THREE_MINUTES);
  await enterTargetDuration('2', '30');
  await restartApp(services);
  await openProject();
  expect(getTargetDurationText()).toBe('2:30');
});
