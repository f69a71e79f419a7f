import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { measureFrequencyHz } from '../../../../dev/media/samples';
import { decodeWav } from '../../../../dev/media/wav';
import {
  openProject,
  pressButton,
  renderEditor,
  restartApp,
} from '../../../../dev/testing/renderApp';
import { SAMPLE_RATE_HZ } from '../../../core/pcm';

const LONG_EXPORT_TIMEOUT_MS = 300_000;

let services;

async function openSheet(settings = {}) {
  services = await renderEditor({ title: 'Solo', durationMs: 1200, settings });
  await pressButton('Export');
}

async function finishExport() {
  await pressButton('Start export');
  await screen.findByText('Ready');
}

async function startHeldExport() {
  const release = services.transcoder.holdNextJob('encodeAac');
  await pressButton('Start export');
  await screen.findByRole('progressbar', { value: { now: 72 } });
  return release;
}

async function queryStatuses() {
  const database = await services.openDatabase();
  const rows = await database.execute('SELECT status FROM export_records');
  return rows.map(({ status }) => status);
}

function listExportPaths() {
  return services.files
    .listFilePaths()
    .filter(path => /exports|render/.test(path));
}

test(
  'acceptance check 3: 3:00 fitted to 2:30 shows 120% and exports 2:30 in the same key',
  async () => {
    services = await renderEditor({ durationMs: 180_000, frequencyHz: 440 });
    fireEvent.changeText(
      screen.getByLabelText('Target duration, minutes'),
      '2',
    );
    fireEvent.changeText(
      screen.getByLabelText('Target duration, seconds'),
      '30',
    );
    fireEvent(
      screen.getByLabelText('Target duration, seconds'),
      'submitEditing',
    );
    await screen.findByDisplayValue('120%');

    await pressButton('Export');
    await pressButton('Start export');
    await screen.findByText(
      'Ready',
      {},
      { timeout: LONG_EXPORT_TIMEOUT_MS, interval: 1000 },
    );
    await pressButton('Share');
    const { samples } = decodeWav(
      services.files.readFile(services.fileSharer.sharedPaths[0]),
    );
    expect(samples.length).toBe(150 * SAMPLE_RATE_HZ);
    expect(measureFrequencyHz(samples)).toBeCloseTo(440, 1);
  },
  LONG_EXPORT_TIMEOUT_MS,
);

test('acceptance check 10: an export at 192 kbps gives an .m4a, and Share opens the share sheet', async () => {
  await openSheet({ semitones: 2 });
  await userEvent.press(await screen.findByRole('radio', { name: '192 kbps' }));
  await finishExport();
  expect(services.transcoder.encodeRequests).toMatchObject([
    { bitrateKbps: 192 },
  ]);

  await pressButton('Share');
  expect(services.fileSharer.sharedPaths).toEqual([
    expect.stringMatching(/\/Solo\.m4a$/),
  ]);
});

test('acceptance check 11: Cancel marks the record cancelled and leaves no file', async () => {
  await openSheet();
  await startHeldExport();
  await pressButton('Cancel');

  await screen.findByRole('button', { name: 'Start export' });
  expect(await queryStatuses()).toEqual(['cancelled']);
  expect(listExportPaths()).toEqual([]);
});

test('the summary shows the duration, the key, the volume and the size', async () => {
  await openSheet({ targetDurationMs: 1000, semitones: -3, normalize: true });
  for (const text of [
    '1.0 s at 120%',
    '−3.0 semitones',
    'Normalized',
    'About 24 KB',
  ]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

describe('with the sheet open', () => {
  beforeEach(() => openSheet());

  test('the typed name and the chosen bitrate are used', async () => {
    fireEvent.changeText(await screen.findByLabelText('File name'), 'AC/DC');
    await userEvent.press(screen.getByRole('radio', { name: '256 kbps' }));
    expect(screen.getByText('Saved as AC-DC.m4a')).toBeOnTheScreen();

    await finishExport();
    expect(screen.getByText('AC-DC.m4a')).toBeOnTheScreen();
    expect(services.transcoder.encodeRequests[0].bitrateKbps).toBe(256);
  });

  test('an empty name falls back to the title', async () => {
    fireEvent.changeText(await screen.findByLabelText('File name'), ' ');
    await finishExport();
    expect(screen.getByText('Solo.m4a')).toBeOnTheScreen();
  });

  test('closing during a render asks first, and the export can continue', async () => {
    const release = await startHeldExport();
    await pressButton('Close');
    await pressButton('Keep exporting');
    release();
    expect(await screen.findByText('Ready')).toBeOnTheScreen();
  });

  test('confirming the close cancels the export', async () => {
    await startHeldExport();
    await pressButton('Close');
    await pressButton('Stop export');
    await waitFor(async () =>
      expect(await queryStatuses()).toEqual(['cancelled']),
    );
  });

  test('the question disappears when the export finishes', async () => {
    const release = await startHeldExport();
    await pressButton('Close');
    await screen.findByText('Stop exporting?');
    release();
    await screen.findByText('Ready');
    expect(screen.queryByText('Stop exporting?')).toBeNull();
  });

  test('a full disk gives a message, and Retry exports', async () => {
    services.transcoder.failNextJob('encodeAac', 'storage_full');
    await pressButton('Start export');
    await screen.findByText('Storage is full.');

    await pressButton('Retry');
    await screen.findByText('Ready');
    expect(await queryStatuses()).toEqual(['failed', 'done']);
  });

  test('closing the sheet keeps the export and removes the render', async () => {
    await finishExport();
    await pressButton('Close');
    await waitFor(() =>
      expect(listExportPaths()).toEqual([expect.stringMatching(/Solo\.m4a$/)]),
    );
  });

  test('Save to Files confirms the save', async () => {
    await finishExport();
    await pressButton('Save to Files');
    expect(await screen.findByText('Saved to Files.')).toBeOnTheScreen();
  });

  test.each(['Share', 'Save to Files'])(
    'dismissing %s is not an error',
    async button => {
      services.fileSharer.outcome = 'dismissed';
      await finishExport();
      await pressButton(button);
      expect(screen.queryByRole('alert')).toBeNull();
      expect(screen.queryByText(/could not|Saved to/)).toBeNull();
    },
  );

  test('a failed share is reported', async () => {
    services.fileSharer.outcome = new Error();
    await finishExport();
    await pressButton('Share');
    expect(await screen.findByText(/could not be shared/)).toBeOnTheScreen();
  });

  test('an earlier export is shared after a restart without a new render', async () => {
    await finishExport();
    await restartApp(services);
    await openProject('Solo');
    await pressButton('Export');
    await pressButton('Share Solo.m4a');
    expect(services.fileSharer.sharedPaths).toHaveLength(1);
    expect(services.transcoder.encodeRequests).toHaveLength(1);
  });

  test('the guide link opens the Export guide', async () => {
    await userEvent.press(
      await screen.findByRole('link', { name: 'Export guide' }),
    );
    expect(
      await screen.findByRole('button', { name: 'Back to Editor' }),
    ).toBeOnTheScreen();
  });
});
