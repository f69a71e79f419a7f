import { encodeWav } from '../../media/wav';
import { MemoryFileStorage } from '../../storage/MemoryFileStorage';
import { generateTone } from '../../testing/generateTrack';
import { wavCodec, wrapInVideo } from '../../testing/wavCodec';
import { createStandInTranscoder, HELD_FRACTION } from '../standInTranscoder';

const REQUEST = {
  inputPath: '/cache/input',
  outputPath: '/cache/output',
  maxDurationMs: 2000,
};
const STEREO_WAV = encodeWav(
  generateTone({ durationMs: 1000, channels: 2, peak: 0.25 }),
);

function ignoreProgress() {}

function createTranscoder(inputBytes = STEREO_WAV) {
  const files = new MemoryFileStorage();
  files.writeFile(REQUEST.inputPath, inputBytes);
  return { files, transcoder: createStandInTranscoder(files, wavCodec) };
}

async function startHeldJob(transcoder) {
  const releaseJob = transcoder.holdNextJob('decodeToPcm');
  let job;
  const fraction = await new Promise(resolve => {
    job = transcoder.decodeToPcm(REQUEST, resolve);
  });
  return { job, fraction, releaseJob };
}

test('decodeToPcm writes the samples and measures a peak every 10 ms', async () => {
  const { files, transcoder } = createTranscoder();
  const decoded = await transcoder.decodeToPcm(REQUEST, ignoreProgress).result;
  expect(decoded).toMatchObject({ frameCount: 44100, channels: 2 });
  expect([...decoded.waveformPeaks]).toEqual(
    Array(100).fill(expect.closeTo(0.25)),
  );
  expect(await files.getByteCount(REQUEST.outputPath)).toBe(44100 * 2 * 4);
});

test('extractAudio keeps only the audio track of a video', async () => {
  const { files, transcoder } = createTranscoder(wrapInVideo(STEREO_WAV));
  const extracted = await transcoder.extractAudio(REQUEST, ignoreProgress)
    .result;
  expect(extracted.sourceKind).toBe('video');
  expect(await files.getByteCount(REQUEST.outputPath)).toBe(STEREO_WAV.length);
});

test('encodeAac applies the gain', async () => {
  const { transcoder } = createTranscoder();
  const decoded = await transcoder.decodeToPcm(REQUEST, ignoreProgress).result;
  const source = { ...decoded, path: REQUEST.outputPath };
  const request = {
    source,
    gain: 2,
    bitrateKbps: 192,
    outputPath: '/cache/m4a',
  };
  const encoded = await transcoder.encodeAac(request, ignoreProgress).result;
  expect(encoded.decodedPeak).toBeCloseTo(0.5);
});

test.each([
  ['unsupported_format', new Uint8Array(100)],
  ['no_audio_track', wrapInVideo(new Uint8Array())],
  ['duration_limit_exceeded', encodeWav(generateTone({ durationMs: 2001 }))],
])('extractAudio fails with %s and leaves no file', async (code, bytes) => {
  const { files, transcoder } = createTranscoder(bytes);
  await expect(
    transcoder.extractAudio(REQUEST, ignoreProgress).result,
  ).rejects.toMatchObject({ code });
  expect(files.listFilePaths()).toEqual([REQUEST.inputPath]);
});

test('failNextJob fails one job only', async () => {
  const { transcoder } = createTranscoder();
  const extractAudio = () =>
    transcoder.extractAudio(REQUEST, ignoreProgress).result;
  transcoder.failNextJob('extractAudio', 'protected_file');
  await expect(extractAudio()).rejects.toMatchObject({
    code: 'protected_file',
  });
  await expect(extractAudio()).resolves.toEqual({ sourceKind: 'audio' });
});

test('a held job reports partial progress and finishes when it is released', async () => {
  const { job, fraction, releaseJob } = await startHeldJob(
    createTranscoder().transcoder,
  );
  expect(fraction).toBe(HELD_FRACTION);
  releaseJob();
  await expect(job.result).resolves.toMatchObject({ frameCount: 44100 });
});

test('cancelling a held job removes its partial file', async () => {
  const { files, transcoder } = createTranscoder();
  const { job } = await startHeldJob(transcoder);
  expect(files.listFilePaths()).toContain(REQUEST.outputPath);
  job.cancel();
  await expect(job.result).rejects.toMatchObject({ code: 'cancelled' });
  expect(files.listFilePaths()).toEqual([REQUEST.inputPath]);
});
