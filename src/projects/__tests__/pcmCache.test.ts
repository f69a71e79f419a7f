import { createMemoryHarness } from '../../../dev/testing/createMemoryHarness';
import { waitUntil } from '../../../dev/testing/waitUntil';

const MEGABYTE = 1_000_000;

let harness;
let app;
let project;
let pcmPath;
let decodeToPcm;

function preparePcm(onProgress = () => {}) {
  return app.projects.preparePcm(project, onProgress);
}

async function listCachedIds() {
  const entries = await harness.files.listDirectory(harness.paths.pcmDirectory);
  return entries.map(({ name }) => name).sort();
}

/** Stores only the size, so that the test allocates nothing. */
function addCachedFile(projectId, byteCount, modifiedAt) {
  const now = jest.spyOn(Date, 'now').mockReturnValue(modifiedAt);
  harness.files.writeFile(harness.paths.getPcmPath(projectId), {
    byteLength: byteCount,
  });
  now.mockRestore();
}

async function startHeldRebuild() {
  await harness.files.removePath(pcmPath);
  const release = harness.transcoder.holdNextJob('decodeToPcm');
  const job = preparePcm();
  await waitUntil(() => decodeToPcm.mock.calls.length === 1);
  return { job, release };
}

beforeEach(async () => {
  harness = createMemoryHarness();
  app = harness.startApp();
  ({ project } = await app.importTrack());
  pcmPath = harness.paths.getPcmPath(project.id);
  decodeToPcm = jest.spyOn(harness.transcoder, 'decodeToPcm');
});

test('a cached file is used without decoding', async () => {
  expect(await preparePcm().result).toEqual({
    path: pcmPath,
    channels: 1,
    frameCount: 22_050,
  });
  expect(decodeToPcm).not.toHaveBeenCalled();
});

test('a purged cache is rebuilt with progress', async () => {
  const expected = harness.files.readFile(pcmPath);
  await harness.files.removePath(harness.paths.pcmDirectory);
  const onProgress = jest.fn();

  await preparePcm(onProgress).result;
  expect(Buffer.compare(harness.files.readFile(pcmPath), expected)).toBe(0);
  expect(onProgress).toHaveBeenLastCalledWith(1);
});

test('a file that a killed app left unfinished is rebuilt', async () => {
  harness.files.writeFile(pcmPath, new Uint8Array(400));
  await preparePcm().result;
  expect(await harness.files.getByteCount(pcmPath)).toBe(88_200);
});

test('missing audio rejects with audio_missing', async () => {
  await harness.files.removePath(harness.paths.audioDirectory);
  await expect(preparePcm().result).rejects.toMatchObject({
    code: 'audio_missing',
  });
});

test('a shared rebuild continues when one of two callers cancels', async () => {
  const { job, release } = await startHeldRebuild();
  const otherJob = preparePcm();
  job.cancel();
  await expect(job.result).rejects.toMatchObject({ code: 'cancelled' });

  release();
  expect(await otherJob.result).toMatchObject({ path: pcmPath });
  expect(decodeToPcm).toHaveBeenCalledTimes(1);
});

test('a shared rebuild continues when one of two callers pauses', async () => {
  const { job, release } = await startHeldRebuild();
  const otherJob = preparePcm();
  job.setPaused(true);
  release();
  expect(await otherJob.result).toMatchObject({ path: pcmPath });
});

test('a rebuild that starts right after a cancelled one keeps its file', async () => {
  const { job } = await startHeldRebuild();
  job.cancel();
  const nextJob = preparePcm();
  await expect(job.result).rejects.toMatchObject({ code: 'cancelled' });
  await nextJob.result;
  expect(await harness.files.getByteCount(pcmPath)).toBe(88_200);
});

test('the least recently used files are evicted down to 500 MB', async () => {
  addCachedFile('newest', 200 * MEGABYTE, 3);
  addCachedFile('oldest', 200 * MEGABYTE, 1);
  addCachedFile('middle', 200 * MEGABYTE, 2);
  await harness.files.removePath(pcmPath);

  await preparePcm().result;
  expect(await listCachedIds()).toEqual([project.id, 'middle', 'newest']);
});

test('the open project is not evicted, whatever its size and age', async () => {
  await preparePcm().result;
  addCachedFile(project.id, 900 * MEGABYTE, 1);

  await app.importTrack();
  expect(await listCachedIds()).toContain(project.id);
});

test('other projects are evicted before a write is refused for lack of space', async () => {
  await preparePcm().result;
  addCachedFile('other', 200 * MEGABYTE, 1);
  harness.files.capacityBytes = 210 * MEGABYTE;

  await app.projects.ensureFreeSpace(100 * MEGABYTE);
  expect(await listCachedIds()).toEqual([project.id]);
});
