import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { createTestServices } from '../../../../dev/testing/createTestServices';
import {
  adjustSlider,
  enterValue,
  getInputText,
  getTargetDurationText,
  readStoredSettings,
  waitForOutputTone,
} from '../../../../dev/testing/editorInteractions';
import {
  addProject,
  openProject,
  pressButton,
  renderApp,
  renderEditor,
  restartApp,
  selectTab,
  waitUntilPlayable,
} from '../../../../dev/testing/renderApp';

const PROJECT = { durationMs: 80_000, keyEstimate: 'inconclusive' };

function dragDurationRuler(translations) {
  const drag = createGestureController('duration-ruler-drag');
  drag.begin();
  drag.activate();
  translations.forEach(translationX => drag.update({ translationX }));
  drag.end();
}

async function renameTo(title) {
  await pressButton(/^Rename/);
  fireEvent.changeText(screen.getByLabelText('Title'), title);
  fireEvent(screen.getByLabelText('Title'), 'blur');
}

describe('undo', () => {
  test('reverts the latest edit across tabs, and redo applies it again', async () => {
    await renderEditor(PROJECT);
    await enterValue('Tempo percentage', '80');
    await selectTab('Key');
    await pressButton('One semitone up');
    await pressButton('Undo');
    expect(screen.getByText('1:20 → 1:40 · Original key')).toBeOnTheScreen();
    await pressButton('Redo');
    expect(screen.getByText('1:20 → 1:40 · +1.0 st')).toBeOnTheScreen();
  });

  test('treats one drag as one step', async () => {
    await renderEditor(PROJECT);
    dragDurationRuler([7, 14, 70]);
    await waitFor(() => expect(getTargetDurationText()).toBe('1:10'));
    await pressButton('Undo');
    expect(getTargetDurationText()).toBe('1:20');
  });

  test('treats one held stepper as one step', async () => {
    await renderEditor(PROJECT);
    const stepper = screen.getByRole('button', { name: 'One second longer' });
    fireEvent(stepper, 'longPress');
    await waitFor(() =>
      expect(Number(getInputText('Target duration, seconds'))).toBeGreaterThan(
        22,
      ),
    );
    fireEvent(stepper, 'pressOut');
    await pressButton('Undo');
    expect(getTargetDurationText()).toBe('1:20');
  });

  test('is stored like any edit', async () => {
    const services = await renderEditor(PROJECT);
    await enterValue('Tempo percentage', '80');
    await pressButton('Undo');
    await waitFor(async () =>
      expect((await readStoredSettings(services)).tempoPercent).toBe(100),
    );
  });

  test('never reaches the edits of another project', async () => {
    const services = createTestServices();
    await addProject(services, { ...PROJECT, title: 'Other track' });
    await renderEditor(PROJECT, services);
    await enterValue('Tempo percentage', '80');
    await pressButton('Back to Library');
    await openProject('Other track');
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });
});

describe('saving', () => {
  test('a drag of 60 frames writes to the database once', async () => {
    const services = await renderEditor(PROJECT);
    await waitUntilPlayable();
    const runTransaction = jest.spyOn(
      await services.openDatabase(),
      'runTransaction',
    );
    dragDurationRuler(Array.from({ length: 60 }, (_, index) => index * 3));
    await waitFor(async () =>
      expect((await readStoredSettings(services)).targetDurationMs).toBe(
        55_000,
      ),
    );
    expect(runTransaction).toHaveBeenCalledTimes(1);
  });

  test('a failed save is shown, and the edit stays on screen', async () => {
    const services = await renderEditor(PROJECT);
    await waitUntilPlayable();
    jest
      .spyOn(await services.openDatabase(), 'runTransaction')
      .mockRejectedValueOnce(new Error('disk I/O error'));
    await enterValue('Tempo percentage', '80');
    expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
    expect(getInputText('Tempo percentage')).toBe('80%');
  });

  test('a failed save is repeated when the Editor closes', async () => {
    const services = await renderEditor(PROJECT);
    await waitUntilPlayable();
    jest
      .spyOn(await services.openDatabase(), 'runTransaction')
      .mockRejectedValueOnce(new Error('disk I/O error'));
    await enterValue('Tempo percentage', '80');
    await screen.findByText(/could not be saved/);
    await pressButton('Back to Library');
    await waitFor(async () =>
      expect((await readStoredSettings(services)).tempoPercent).toBe(80),
    );
  });
});

describe('title', () => {
  test('a new title survives a restart', async () => {
    const services = await renderEditor(PROJECT);
    await renameTo('Finale');
    await screen.findByRole('button', { name: 'Rename Finale' });
    await restartApp(services);
    expect(screen.getByText('Finale')).toBeOnTheScreen();
  });

  test('a typed title is saved when the Editor closes without a blur event', async () => {
    await renderEditor(PROJECT);
    await pressButton(/^Rename/);
    fireEvent.changeText(screen.getByLabelText('Title'), 'Finale');
    await pressButton('Back to Library');
    expect(await screen.findByText('Finale')).toBeOnTheScreen();
  });

  test('a blank title reverts', async () => {
    await renderEditor(PROJECT);
    await renameTo('  ');
    expect(
      await screen.findByRole('button', { name: 'Rename Test track' }),
    ).toBeOnTheScreen();
  });
});

describe('playback', () => {
  test('a screen reader seeks in steps of five seconds', async () => {
    await renderEditor(PROJECT);
    await waitUntilPlayable();
    adjustSlider('Playback position', 'increment');
    await waitFor(() =>
      expect(screen.getByTestId('position')).toHaveTextContent('5.0 s'),
    );
  });

  test('a tap on the waveform seeks', async () => {
    await renderEditor(PROJECT);
    await waitUntilPlayable();
    const tap = createGestureController('waveform-tap');
    tap.begin();
    tap.activate({ x: 10_000 });
    tap.end();
    await waitFor(() =>
      expect(screen.getByTestId('position')).toHaveTextContent('1:20'),
    );
  });

  test('a drag that a pinch cancels does not seek', async () => {
    await renderEditor(PROJECT);
    await waitUntilPlayable();
    const drag = createGestureController('waveform-drag');
    drag.begin({ x: 0 });
    drag.activate({ x: 0 });
    drag.update({ x: 10_000 });
    await waitFor(() =>
      expect(screen.getByTestId('position')).toHaveTextContent('1:20'),
    );
    drag.cancel();
    await waitFor(() =>
      expect(screen.getByTestId('position')).toHaveTextContent(/^0.0 s$/),
    );
  });

  test('leaving the Editor closes the audio output', async () => {
    const services = await renderEditor(PROJECT);
    await pressButton('Play');
    await waitForOutputTone(services, 440);
    await pressButton('Back to Library');
    await waitFor(() => expect(services.audioOutput.state).toBe('closed'));
  });
});

describe('stored audio', () => {
  async function renderWithout(getDirectories) {
    const services = createTestServices();
    await addProject(services, PROJECT);
    await Promise.all(
      getDirectories(services.files).map(path =>
        services.files.removePath(path),
      ),
    );
    return renderApp(services);
  }

  test('a purged cache is rebuilt, and the track plays', async () => {
    const services = await renderWithout(files => [files.cacheDirectory]);
    await openProject();
    await pressButton('Play');
    await waitForOutputTone(services, 440);
  });

  test('a project whose audio is missing says so and can be deleted', async () => {
    await renderWithout(files => [
      files.cacheDirectory,
      files.documentsDirectory,
    ]);
    await userEvent.press(screen.getByText('Test track'));
    expect(await screen.findByText('The audio is missing')).toBeOnTheScreen();
    await pressButton('Delete project');
    await pressButton('Delete');
    expect(await screen.findByText('Import a song to start')).toBeOnTheScreen();
  });
});
