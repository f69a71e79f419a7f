import { createMediaFile } from '../../../dev/device/standInMediaPicker';
import { createMemoryHarness } from '../../../dev/testing/createMemoryHarness';
import { generateTrack } from '../../../dev/testing/generateTrack';
import { waitUntil } from '../../../dev/testing/waitUntil';
import { AppError } from '../../core/AppError';
import { getDefaultTitle } from '../createImportedProject';

const track = generateTrack({ durationMs: 500 });

let harness;
let app;
let storageBeforeImport;

async function expectFailureWithoutTrace(job, code) {
  await expect(job.result).rejects.toMatchObject({ code });
  expect(await harness.captureStorage()).toEqual(storageBeforeImport);
}

/** A cloud file whose download ends when `finishDownload` is called. */
function createCloudFile() {
  const cloudFile = {
    ...track,
    finishDownload: null,
    readBytes: () =>
      new Promise(resolve => {
        cloudFile.finishDownload = () => resolve(track.readBytes());
      }),
  };
  return cloudFile;
}

beforeEach(async () => {
  harness = createMemoryHarness();
  app = harness.startApp();
  await app.importTrack({ title: 'Earlier project' });
  storageBeforeImport = await harness.captureStorage();
});

test('an import stores the project with a relative path and its decoded properties', async () => {
  const { project } = await app.importTrack({
    title: 'Clip',
    isVideo: true,
    channels: 2,
    durationMs: 1234,
  });
  const [stored] = await harness.startApp().projects.openLibrary();
  expect(stored.project).toMatchObject({
    id: project.id,
    title: 'Clip',
    audioUri: `audio/${project.id}`,
    sourceKind: 'video',
    sourceDurationMs: 1234,
    channels: 2,
    sourcePeak: expect.closeTo(0.5),
  });
});

test.each([
  { peak: 0.1, expected: 1 },
  { peak: 0, expected: 0 },
])(
  'a track that peaks at $peak has one waveform peak of $expected for each 10 ms',
  async ({ peak, expected }) => {
    const { project } = await app.importTrack({ durationMs: 100, peak });
    expect(await app.projects.loadWaveformPeaks(project.id)).toEqual(
      Array(10).fill(expected),
    );
  },
);

test("an import removes the picker's copy", async () => {
  await app.importTrack();
  expect(await harness.files.listDirectory('/cache/picked')).toEqual([]);
});

test('progress rises to 1 across both passes', async () => {
  const fractions = [];
  const job = await app.startImport(track, value => fractions.push(value));
  await job.result;
  expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
  expect(fractions.at(-1)).toBe(1);
});

test('dismissing the picker is not an error', async () => {
  expect(await app.importer.pickMedia('gallery')).toBeNull();
});

test.each([
  ['extractAudio', 'no_audio_track'],
  ['extractAudio', 'protected_file'],
  ['extractAudio', 'storage_full'],
  ['decodeToPcm', 'duration_limit_exceeded'],
  ['decodeToPcm', 'storage_full'],
])('%s failing with %s leaves no file and no row', async (operation, code) => {
  harness.transcoder.failNextJob(operation, code);
  await expectFailureWithoutTrace(await app.startImport(track), code);
});

test('a web page named .mp3 is an unsupported format', async () => {
  const page = createMediaFile('song.mp3', Buffer.from('<html></html>'));
  const job = await app.startImport(page);
  await expectFailureWithoutTrace(job, 'unsupported_format');
});

test('a file larger than the free space is refused before it is copied', async () => {
  const readBytes = jest.fn();
  const job = await app.startImport({ name: '', byteCount: 1e10, readBytes });
  await expect(job.result).rejects.toMatchObject({ code: 'storage_full' });
  expect(readBytes).not.toHaveBeenCalled();
});

test('a large video that is on the device already needs space only for its audio', async () => {
  harness.mediaPicker.queueFile(track);
  const picked = await app.importer.pickMedia('gallery');
  const media = { ...picked, byteCount: 1e10, requiresCopy: false };
  const job = app.importer.importMedia({ media, normalize: false }, () => {});
  expect((await job.result).project.sourceDurationMs).toBe(500);
});

test.each(['extractAudio', 'decodeToPcm'])(
  'a cancel during %s leaves no file and no row',
  async operation => {
    const startJob = jest.spyOn(harness.transcoder, operation);
    harness.transcoder.holdNextJob(operation);
    const job = await app.startImport(track);
    await waitUntil(() => startJob.mock.calls.length > 0);
    job.cancel();
    await expectFailureWithoutTrace(job, 'cancelled');
  },
);

describe('a cloud file', () => {
  async function cancelDuringDownload() {
    const cloudFile = createCloudFile();
    const job = await app.startImport(cloudFile);
    await waitUntil(() => cloudFile.finishDownload !== null);
    job.cancel();
    await expect(job.result).rejects.toMatchObject({ code: 'cancelled' });
    return cloudFile;
  }

  test('that fails on the first pick imports on a retry', async () => {
    const readBytes = jest
      .fn(track.readBytes)
      .mockRejectedValueOnce(new AppError('file_unavailable', 'offline'));
    harness.mediaPicker.queueFile({ ...track, readBytes });
    const media = await app.importer.pickMedia('files');
    const startImport = () =>
      app.importer.importMedia({ media, normalize: false }, () => {});

    await expectFailureWithoutTrace(startImport(), 'file_unavailable');
    expect((await startImport().result).project.sourceDurationMs).toBe(500);
  });

  test('that arrives after a cancel is removed', async () => {
    const cloudFile = await cancelDuringDownload();
    const remove = jest.spyOn(harness.mediaPicker, 'removeTemporaryCopies');
    cloudFile.finishDownload();
    await waitUntil(() => remove.mock.calls.length > 0);
    expect(await harness.captureStorage()).toEqual(storageBeforeImport);
  });

  test('that arrives after a cancel does not disturb the next import', async () => {
    const cloudFile = await cancelDuringDownload();
    const listCopies = () => harness.files.listDirectory('/cache/picked');
    const release = harness.transcoder.holdNextJob('extractAudio');
    const nextJob = await app.startImport(track);
    await waitUntil(async () => (await listCopies()).length === 1);
    cloudFile.finishDownload();
    await waitUntil(async () => (await listCopies()).length === 2);

    release();
    expect((await nextJob.result).project.sourceDurationMs).toBe(500);
    expect(await listCopies()).toEqual([]);
  });
});

test.each(['error', 'kill'])(
  'after an injected %s in any step and a restart, other projects are whole and no orphan remains',
  async fault => {
    let callIndex = 0;
    for (let isFaultReached = true; isFaultReached; callIndex += 1) {
      isFaultReached = await app.runWithFault(fault, callIndex, () =>
        app.importTrack({ title: 'New' }),
      );

      app = harness.startApp();
      const [{ project }] = await app.projects.openLibrary();
      if (project.title === 'New') {
        await app.projects.preparePcm(project, () => {}).result;
        await app.projects.deleteProject(project.id);
      }
      expect(await harness.captureStorage()).toEqual(storageBeforeImport);
    }
    expect(callIndex).toBeGreaterThan(12);
  },
);

test.each([
  ['Caro mio ben.FLAC', 'Caro mio ben'],
  ['AC/DC "live" 100%.mp3', 'AC/DC "live" 100%'],
  [`${'🎻'.repeat(90)}.wav`, '🎻'.repeat(80)],
  ['.mp3', 'Untitled'],
  ['', 'Untitled'],
])('the default title of %j is %j', (fileName, expected) => {
  expect(getDefaultTitle(fileName)).toBe(expected);
});
