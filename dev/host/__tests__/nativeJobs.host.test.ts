import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import { Worker } from 'node:worker_threads';
import { AppError } from '../../../src/core/AppError';
import { createStretchPlan } from '../../../src/core/stretchPlan';
import { createFlatTimeMap } from '../../../src/core/timeMap';
import { generateTone } from '../../testing/generateTrack';
import { createHostServices } from '../createHostServices';
import { BUILD_DIRECTORY } from '../loadAddon';
import { loadNativeModules } from '../loadNativeModules';
import { setUpTestDirectory } from '../testing/hostTestSupport';

const DURATION_MS = 30_000;
const SETTINGS = {
  timeMap: createFlatTimeMap(DURATION_MS, DURATION_MS / 1.2),
  semitones: 0,
  preserveFormants: false,
};

const getPath = setUpTestDirectory();
let services;
let source;

beforeEach(() => {
  services = createHostServices(getPath());
  const { samples } = generateTone({ durationMs: DURATION_MS });
  source = {
    path: getPath('source.pcm'),
    channels: 1,
    frameCount: samples.length,
  };
  fs.writeFileSync(source.path, samples);
});

function startRender(onProgress) {
  const request = {
    source,
    settings: SETTINGS,
    outputPath: getPath('result.pcm'),
  };
  return services.device.renderer.renderToFile(request, onProgress);
}

test('a result carries an ArrayBuffer from C++', async () => {
  const { binsPerOctave, values } =
    await services.device.chromaAnalyzer.measureChroma(source).result;

  const firstWindow = values.subarray(0, binsPerOctave);
  const strongestBin = firstWindow.indexOf(Math.max(...firstWindow));
  const pitchClassOfA = 9;
  expect(strongestBin).toBe((pitchClassOfA * binsPerOctave) / 12);
});

test('progress reaches JavaScript in order, before the result', async () => {
  const fractions = [];

  await startRender(fraction => fractions.push(fraction)).result;

  expect(fractions).toEqual(
    [...fractions].sort((first, second) => first - second),
  );
  expect(fractions.at(-1)).toBe(1);
});

test('a C++ failure rejects with an AppError that has its code', async () => {
  const { result } = services.device.chromaAnalyzer.measureChroma({
    ...source,
    path: getPath('missing.pcm'),
  });

  await expect(result).rejects.toBeInstanceOf(AppError);
  await expect(result).rejects.toMatchObject({ code: 'file_unavailable' });
});

test('an argument that JSI refuses rejects with unexpected_error', async () => {
  const { result } = services.device.chromaAnalyzer.measureChroma({
    ...source,
    path: 1,
  });

  await expect(result).rejects.toMatchObject({ code: 'unexpected_error' });
});

test('a paused job can be cancelled', async () => {
  const job = services.device.chromaAnalyzer.measureChroma(source);

  job.setPaused(true);
  job.cancel();

  await expect(job.result).rejects.toMatchObject({ code: 'cancelled' });
});

test('a settled job releases its JavaScript callbacks', async () => {
  const { getPendingJobCount } = loadNativeModules();
  const job = services.device.chromaAnalyzer.measureChroma(source);
  expect(getPendingJobCount()).toBe(1);

  await job.result;

  expect(getPendingJobCount()).toBe(0);
});

test('destroying the runtime during a job stops it and removes its output', async () => {
  const workerScript = `
    const { parentPort, workerData } = require('node:worker_threads');
    const { addonPath, source, plan, outputPath } = workerData;
    const { stretchRenderer } = require(addonPath);
    stretchRenderer.renderToFile(1, source, plan, outputPath, () => parentPort.postMessage('running'));
    setInterval(() => stretchRenderer, 1000);`;
  const outputPath = getPath('result.pcm');
  // Hours of result, silent past the source, so that the job cannot finish first.
  const timeMap = createFlatTimeMap(3_600_000, 7_200_000);
  const workerData = {
    addonPath: path.join(BUILD_DIRECTORY, 'giusto.node'),
    source,
    plan: createStretchPlan({ ...SETTINGS, timeMap }),
    outputPath,
  };
  const worker = new Worker(workerScript, { eval: true, workerData });
  await once(worker, 'message');
  expect(fs.existsSync(outputPath)).toBe(true);

  await worker.terminate();

  expect(fs.existsSync(outputPath)).toBe(false);
});
