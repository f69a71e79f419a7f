import { readFileSync } from 'node:fs';
import initSqlJs from 'sql.js';
import { createMemoryHarness } from '../../../dev/testing/createMemoryHarness';

async function createHarnessWithDatabase(sql) {
  const { Database } = await initSqlJs();
  const harness = createMemoryHarness();
  harness.database.bytes = new Database().run(sql).export();
  return harness;
}

async function storeAudioFile({ files, paths }) {
  await files.createDirectory(paths.audioDirectory);
  files.writeFile(`${paths.audioDirectory}/p1`, new Uint8Array(1));
}

describe('a version 1 database', () => {
  let harness;
  let app;

  beforeEach(async () => {
    const sql = readFileSync(`${__dirname}/version1.sql`, 'utf8');
    harness = await createHarnessWithDatabase(sql);
    app = harness.startApp();
  });

  test('keeps its project and settings', async () => {
    const [{ project, settings }] = await app.projects.openLibrary();
    expect(project).toEqual({
      id: 'p1',
      title: 'Autumn showcase',
      sourceUri: 'content://media/1',
      audioUri: 'audio/p1',
      sourceKind: 'video',
      sourceDurationMs: 180_000,
      sourceFrameCount: 7_938_000,
      sampleRate: 48_000,
      channels: 2,
      sourcePeak: 0.75,
      thumbnailPeaks: [0, 0.2, 1],
      keyEstimate: { tonic: 1, mode: 'major' },
      createdAt: 1_700_000_000_000,
      updatedAt: 1_700_000_060_000,
    });
    expect(settings).toEqual({
      mode: 'speedMap',
      targetDurationMs: 150_000,
      tempoPercent: 120,
      speedPoints: [
        { id: 'a', sourceTimeMs: 0, speedPercent: 80.5, curve: 'hold' },
        { id: 'b', sourceTimeMs: 180_000, speedPercent: 150, curve: 'linear' },
      ],
      semitones: -2.5,
      keyInputUnit: 'percent',
      preserveFormants: true,
      originalKey: { tonic: 10, mode: 'minor' },
      normalize: true,
      loopStartMs: 10_000,
      loopEndMs: 15_000,
      loopOn: true,
    });
  });

  test('keeps its waveform', async () => {
    expect(await app.projects.loadWaveformPeaks('p1')).toEqual([1, 0.2, 0]);
  });

  test('keeps its export', async () => {
    const directory = '/documents/exports/e1';
    await harness.files.createDirectory(directory);
    harness.files.writeFile(
      `${directory}/Autumn showcase.m4a`,
      new Uint8Array(1),
    );
    expect(await app.exporter.listExports('p1')).toMatchObject([
      { fileName: 'Autumn showcase.m4a', bitrateKbps: 192, status: 'done' },
    ]);
  });

  test('keeps its entitlement', async () => {
    expect(await app.projects.loadEntitlement()).toEqual({
      productId: 'giusto.pro',
      isPro: true,
      purchaseToken: 'token-1',
      verifiedAt: 1_700_000_180_000,
    });
  });
});

test('a database from a newer app is reported, and nothing is changed', async () => {
  const harness = await createHarnessWithDatabase('PRAGMA user_version = 99');
  const { bytes } = harness.database;
  await storeAudioFile(harness);

  await expect(harness.startApp().projects.openLibrary()).rejects.toMatchObject(
    { code: 'newer_database' },
  );
  expect(harness.database.bytes).toBe(bytes);
  expect(harness.files.listFilePaths()).toHaveLength(1);
});

test('a corrupt database is reported, and nothing is changed', async () => {
  const harness = createMemoryHarness();
  const bytes = new Uint8Array(4096).fill(7);
  harness.database.bytes = bytes;
  await storeAudioFile(harness);

  await expect(harness.startApp().projects.openLibrary()).rejects.toThrow(
    'not a database',
  );
  expect(harness.database.bytes).toBe(bytes);
  expect(harness.files.listFilePaths()).toHaveLength(1);
});

test('opening succeeds on a retry, whichever step of the first start failed', async () => {
  let callIndex = 0;
  for (let isFaultReached = true; isFaultReached; callIndex += 1) {
    const app = createMemoryHarness().startApp();
    isFaultReached = await app.runWithFault(
      'error',
      callIndex,
      app.projects.openLibrary,
    );
    app.setInterceptor(async () => {});
    expect(await app.projects.openLibrary()).toEqual([]);
  }
  expect(callIndex).toBeGreaterThan(10);
});
