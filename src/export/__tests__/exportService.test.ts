import { measurePeak } from '../../../dev/media/samples';
import { decodeWav } from '../../../dev/media/wav';
import { createMemoryHarness } from '../../../dev/testing/createMemoryHarness';
import { createExportRequest } from '../../../dev/testing/createServiceHarness';
import { waitUntil } from '../../../dev/testing/waitUntil';
import { convertGainToDb } from '../../core/gain';

let harness;
let app;
let entry;
let pathsBeforeExport;

function queryRecords() {
  return harness.query('SELECT status, error FROM export_records');
}

function readExport(record) {
  return decodeWav(harness.files.readFile(app.exporter.getExportPath(record)));
}

async function startHeldExport() {
  const release = harness.transcoder.holdNextJob('encodeAac');
  const job = app.exporter.exportProject(createExportRequest(entry), () => {});
  await waitUntil(() => harness.transcoder.encodeRequests.length > 0);
  return { job, release };
}

beforeEach(async () => {
  harness = createMemoryHarness();
  app = harness.startApp();
  entry = await app.importTrack({ title: 'Solo', peak: 0.25 });
  pathsBeforeExport = harness.files.listFilePaths();
});

test('an export has the target duration, and its record has the real size', async () => {
  const record = await app.exportEntry(entry, { targetDurationMs: 400 });
  expect(readExport(record).samples).toHaveLength(17_640);
  expect(record).toMatchObject({
    fileName: 'Solo.m4a',
    durationMs: 400,
    byteCount: await harness.files.getByteCount(`/documents/${record.fileUri}`),
  });
});

test('the record moves through queued, rendering and done', async () => {
  const statuses = new Set();
  app.setInterceptor(async () => {
    (await queryRecords()).forEach(({ status }) => statuses.add(status));
  });
  await app.exportEntry(entry);
  await app.exporter.discardRender();
  expect([...statuses]).toEqual(['queued', 'rendering', 'done']);
});

test('the file has a temporary name until it is complete', async () => {
  await startHeldExport();
  expect(harness.transcoder.encodeRequests[0].outputPath).toMatch(/\/partial$/);
});

test('acceptance check 7: a track at −12 dBFS is normalized to −1 dBFS', async () => {
  const record = await app.exportEntry(entry, { normalize: true });
  const peakDb = convertGainToDb(measurePeak(readExport(record).samples));
  expect(peakDb).toBeCloseTo(-1);
});

test('progress never decreases across a cache rebuild and repeated encodes', async () => {
  await harness.files.removePath(harness.paths.pcmDirectory);
  const { encodeAac } = harness.transcoder;
  harness.transcoder.encodeAac = (request, onProgress) =>
    encodeAac({ ...request, gain: request.gain * 1.2 }, onProgress);
  const fractions = [];
  await app.exporter.exportProject(
    createExportRequest(entry, { normalize: true, tempoPercent: 120 }),
    ({ fraction }) => fractions.push(fraction),
  ).result;

  expect(harness.transcoder.encodeRequests).toHaveLength(2);
  expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
  expect(fractions.at(-1)).toBe(1);
});

test('a double tap starts one job', async () => {
  await Promise.all([app.exportEntry(entry), app.exportEntry(entry)]);
  expect(await queryRecords()).toHaveLength(1);
});

test.each([
  ['Mix #1 50%', 'Mix #1 50%.m4a'],
  ['AC/DC', 'AC-DC.m4a'],
  ['🎻', '🎻.m4a'],
  ['partial', 'partial.m4a'],
])('the name %s gives the file %s', async (baseName, expected) => {
  const record = await app.exportEntry(entry, { baseName });
  const directory = harness.paths.getExportDirectory(record.id);
  expect(await harness.files.listDirectory(directory)).toMatchObject([
    { name: expected },
  ]);
});

test('earlier exports are listed newest first, and duplicates get a suffix', async () => {
  for (const baseName of ['Solo', 'SOLO', 'solo']) {
    await app.exportEntry(entry, { baseName });
  }
  const records = await harness
    .startApp()
    .exporter.listExports(entry.project.id);
  expect(records.map(({ fileName }) => fileName)).toEqual([
    'solo (3).m4a',
    'SOLO (2).m4a',
    'Solo.m4a',
  ]);
});

test('an export whose file is gone is not listed', async () => {
  await app.exportEntry(entry);
  await harness.files.removePath(harness.paths.exportsDirectory);
  expect(await app.exporter.listExports(entry.project.id)).toEqual([]);
});

test.each([
  { changes: { bitrateKbps: 256, baseName: 'Other' }, renderCount: 0 },
  { changes: { semitones: 1 }, renderCount: 1 },
])(
  'a second export with $changes renders $renderCount more times',
  async ({ changes, renderCount }) => {
    await app.exportEntry(entry);
    const renderToFile = jest.spyOn(harness.renderer, 'renderToFile');
    await app.exportEntry(entry, changes);
    expect(renderToFile).toHaveBeenCalledTimes(renderCount);
  },
);

test('a render that the system purged is repeated', async () => {
  await app.exportEntry(entry);
  await harness.files.removePath(harness.paths.renderPath);
  expect(readExport(await app.exportEntry(entry)).samples).toHaveLength(22_050);
});

test('a cancel marks the record and leaves no file', async () => {
  const { job } = await startHeldExport();
  job.cancel();
  await expect(job.result).rejects.toMatchObject({ code: 'cancelled' });
  expect(await queryRecords()).toEqual([{ status: 'cancelled', error: null }]);
  expect(harness.files.listFilePaths()).toEqual(pathsBeforeExport);
});

test('too little free space is refused before rendering', async () => {
  const renderToFile = jest.spyOn(harness.renderer, 'renderToFile');
  harness.files.capacityBytes = harness.files.getUsedByteCount() + 1000;
  await expect(app.exportEntry(entry)).rejects.toMatchObject({
    code: 'storage_full',
  });
  expect(renderToFile).not.toHaveBeenCalled();
});

test('a disk that fills during the encode fails the record, and a retry keeps the name', async () => {
  harness.transcoder.failNextJob('encodeAac', 'storage_full');
  await expect(app.exportEntry(entry)).rejects.toThrow();
  expect(await queryRecords()).toEqual([
    { status: 'failed', error: 'storage_full' },
  ]);
  expect(harness.files.listFilePaths()).toEqual(pathsBeforeExport);
  expect((await app.exportEntry(entry)).fileName).toBe('Solo.m4a');
});

test.each(['error', 'kill'])(
  'after an injected %s in any step and a restart, only done records have a file',
  async fault => {
    let callIndex = 0;
    for (let isFaultReached = true; isFaultReached; callIndex += 1) {
      isFaultReached = await app.runWithFault(fault, callIndex, () =>
        app.exportEntry(entry),
      );

      app = harness.startApp();
      const records = await app.exporter.listExports(entry.project.id);
      const notFailed = (await queryRecords()).filter(
        ({ status }) => status !== 'failed',
      );
      expect(notFailed).toEqual(
        records.map(() => ({ status: 'done', error: null })),
      );
      expect(harness.files.listFilePaths()).toEqual(
        [
          ...pathsBeforeExport,
          ...records.map(app.exporter.getExportPath),
        ].sort(),
      );
    }
    expect(callIndex).toBeGreaterThan(18);
  },
);
