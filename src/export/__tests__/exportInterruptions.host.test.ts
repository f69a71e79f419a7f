import { existsSync, readFileSync, symlinkSync } from 'node:fs';
import { encodeTones } from '../../../dev/fixtures/tones';
import { setUpTestDirectory } from '../../../dev/host/testing/hostTestSupport';
import { createHostHarness } from '../../../dev/testing/createHostHarness';

/** Every write to this Linux device fails with ENOSPC. */
const FULL_DEVICE_PATH = '/dev/full';
const BACKGROUND_MS = 300;
const EDITS = { tempoPercent: 120, semitones: 2 };

const getTestPath = setUpTestDirectory();
const trackBytes = encodeTones('-f wav', { durationMs: 10_000 });

let harness;
let app;
let entry;

function queryRecords() {
  return harness.query('SELECT status, error FROM export_records');
}

/** The PCM cache is left out: whether it was rebuilt depends on the phase. */
function listPathsOutsideCache() {
  return harness
    .listFilePaths()
    .filter(path => !path.startsWith(harness.paths.pcmDirectory));
}

function expectOnlyStoredAudio() {
  expect(listPathsOutsideCache()).toEqual([
    harness.paths.resolveUri(entry.project.audioUri),
  ]);
}

async function exportBytes() {
  return readFileSync(
    app.exporter.getExportPath(await app.exportEntry(entry, EDITS)),
  );
}

beforeEach(async () => {
  harness = createHostHarness(getTestPath());
  app = harness.startApp();
  entry = await app.importBytes(trackBytes);
  // A purged cache adds the decode phase to the export.
  await harness.files.removePath(harness.paths.pcmDirectory);
});

describe.each([
  ['transcoder', 'decodeToPcm'],
  ['renderer', 'renderToFile'],
  ['transcoder', 'encodeAac'],
])('during %s.%s', (serviceName, methodName) => {
  function interceptNextJob(startJob) {
    const service = harness[serviceName];
    const startRealJob = service[methodName];
    jest
      .spyOn(service, methodName)
      .mockImplementationOnce((request, onProgress) =>
        startJob(startRealJob, request, onProgress),
      );
  }

  /** Calls `interrupt` with the native job at its first progress report, and resolves with that job. */
  function interruptPhase(interrupt) {
    return new Promise(resolve => {
      interceptNextJob((startRealJob, request, onProgress) => {
        let isInterrupted = false;
        const job = startRealJob(request, fraction => {
          onProgress(fraction);
          if (!isInterrupted) {
            isInterrupted = true;
            interrupt(job);
            resolve(job);
          }
        });
        return job;
      });
    });
  }

  test('a pause and resume give the same file as an uninterrupted export', async () => {
    const interruption = interruptPhase(() => app.system.setForeground(false));
    const resumedExport = exportBytes();
    await interruption;
    await new Promise(resolve => setTimeout(resolve, BACKGROUND_MS));
    app.system.setForeground(true);
    const resumedBytes = await resumedExport;

    await app.exporter.discardRender();
    await harness.files.removePath(harness.paths.pcmDirectory);
    expect(resumedBytes.equals(await exportBytes())).toBe(true);
  });

  test.each(['foreground', 'background'])(
    'acceptance check 11: a cancel in the %s marks the record and leaves no file',
    async appState => {
      void interruptPhase(() => {
        app.system.setForeground(appState === 'foreground');
        app.exporter.cancelExport();
      });
      await expect(exportBytes()).rejects.toMatchObject({ code: 'cancelled' });
      expect(await queryRecords()).toEqual([
        { status: 'cancelled', error: null },
      ]);
      expectOnlyStoredAudio();
    },
  );

  test('a kill leaves a failed record and no file after the next start', async () => {
    const interruption = interruptPhase(job => {
      job.setPaused(true);
      app.kill();
    });
    void exportBytes();
    const pausedJob = await interruption;

    await harness.startApp().projects.openLibrary();
    expect(await queryRecords()).toEqual([
      { status: 'failed', error: 'interrupted' },
    ]);
    expectOnlyStoredAudio();

    pausedJob.cancel();
    await Promise.allSettled([pausedJob.result]);
  });

  (existsSync(FULL_DEVICE_PATH) ? test : test.skip)(
    'a full disk fails with storage_full, leaves no file and allows a retry',
    async () => {
      interceptNextJob((startRealJob, request, onProgress) => {
        symlinkSync(FULL_DEVICE_PATH, request.outputPath);
        return startRealJob(request, onProgress);
      });
      await expect(exportBytes()).rejects.toMatchObject({
        code: 'storage_full',
      });
      expectOnlyStoredAudio();

      await exportBytes();
      expect(await queryRecords()).toEqual([
        { status: 'failed', error: 'storage_full' },
        { status: 'done', error: null },
      ]);
    },
  );
});
