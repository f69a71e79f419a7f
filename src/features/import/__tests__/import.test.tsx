import { screen, waitFor } from '@testing-library/react-native';
import { generateTrack } from '../../../../dev/testing/generateTrack';
import {
  importTrack,
  pressButton,
  renderApp,
} from '../../../../dev/testing/renderApp';
import { AppError } from '../../../core/AppError';

const track = generateTrack({ durationMs: 500 });

let services;

async function pickFromFiles(file) {
  services.mediaPicker.queueFile(file);
  await pressButton('Import');
  await pressButton('Files');
}

function findEditor() {
  return screen.findByRole('tab', { name: 'Tempo' });
}

function findEnabledSource() {
  return screen.findByRole('button', { name: 'Files', disabled: false });
}

beforeEach(async () => {
  services = await renderApp();
});

test('acceptance check 2: a 30 s video from the gallery opens as a project of "30.0 s"', async () => {
  await importTrack(services, { durationMs: 30_000, isVideo: true });
  expect(await screen.findByText('30.0 s · Original key')).toBeOnTheScreen();
});

test.each([
  ['no_audio_track', 'This file has no audio track.'],
  ['unsupported_format', 'This format is not supported.'],
  ['duration_limit_exceeded', 'This file is longer than 20 minutes.'],
  ['protected_file', "This file is protected and can't be edited."],
  ['storage_full', 'Storage is full.'],
  ['unexpected_error', 'The import did not finish.'],
])('%s says "%s" and leads back to the sources', async (code, message) => {
  services.transcoder.failNextJob('extractAudio', code);
  await pickFromFiles(track);
  await screen.findByText(message);

  await pressButton(/^Choose a/);
  expect(await findEnabledSource()).toBeOnTheScreen();
});

test('dismissing the picker shows no error', async () => {
  await pickFromFiles(null);
  await findEnabledSource();
  expect(screen.queryByRole('alert')).toBeNull();
});

test.each(['Cancel', 'Close'])(
  '%s during an import leaves no file',
  async button => {
    services.transcoder.holdNextJob('decodeToPcm');
    await pickFromFiles(track);
    await screen.findByRole('progressbar', { value: { now: 55 } });

    await pressButton(button);
    await waitFor(() => expect(services.files.listFilePaths()).toEqual([]));
    expect(screen.getByText('Import a song to start')).toBeOnTheScreen();
  },
);

test('a gallery video that arrives after the sheet was closed is discarded', async () => {
  let finishPick;
  jest
    .spyOn(services.mediaPicker, 'pickMedia')
    .mockReturnValue(new Promise(resolve => (finishPick = resolve)));
  const removeCopies = jest.spyOn(
    services.mediaPicker,
    'removeTemporaryCopies',
  );
  await pressButton('Import');
  await pressButton('Photos/Videos');
  await screen.findByText('Waiting for your file…');
  await pressButton('Close');

  const getLocalPath = jest.fn();
  finishPick({ uri: '', name: '', byteCount: 1, getLocalPath });
  await waitFor(() => expect(removeCopies).toHaveBeenCalled());
  expect(getLocalPath).not.toHaveBeenCalled();
});

test('a cloud file shows progress, and imports on a retry after its download fails', async () => {
  let failDownload;
  const readBytes = jest
    .fn(track.readBytes)
    .mockReturnValueOnce(new Promise((_, reject) => (failDownload = reject)));
  await pickFromFiles({ ...track, readBytes });
  await screen.findByText('Getting the file');

  failDownload(new AppError('file_unavailable', 'offline'));
  await pressButton('Try again');
  expect(await findEditor()).toBeOnTheScreen();
});

describe('denied gallery access', () => {
  beforeEach(async () => {
    services.mediaPicker.setGalleryDenied(true);
    await pressButton('Import');
    await pressButton('Photos/Videos');
    await screen.findByText('Giusto has no access to your videos.');
  });

  test('links to the system settings', async () => {
    await pressButton('Open Settings');
    expect(services.system.openedPages).toEqual(['appSettings']);
  });

  test('leaves Files working', async () => {
    services.mediaPicker.queueFile(track);
    await pressButton('Import from Files');
    expect(await findEditor()).toBeOnTheScreen();
  });
});
