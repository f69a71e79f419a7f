import { createMemoryHarness } from '../../../dev/testing/createMemoryHarness';

let harness;
let app;

function restartAndList() {
  return harness.startApp().projects.openLibrary();
}

beforeEach(() => {
  harness = createMemoryHarness();
  app = harness.startApp();
});

afterEach(() => jest.restoreAllMocks());

test('edit settings survive a restart', async () => {
  const { project, settings } = await app.importTrack();
  const edited = {
    ...settings,
    mode: 'speedMap',
    semitones: -0.1,
    originalKey: { tonic: 3, mode: 'minor' },
    speedPoints: Array.from({ length: 64 }, (_, index) => ({
      id: `point-${index}`,
      sourceTimeMs: index,
      speedPercent: 50 + index / 3,
      curve: 'hold',
    })),
  };
  await app.projects.saveSettings(project.id, edited);
  expect((await restartAndList())[0].settings).toEqual(edited);
});

test('the last of several unawaited saves wins', async () => {
  const { project, settings } = await app.importTrack();
  await Promise.all(
    [1, 2, 3].map(semitones =>
      app.projects.saveSettings(project.id, { ...settings, semitones }),
    ),
  );
  expect((await restartAndList())[0].settings.semitones).toBe(3);
});

test('an edit moves a project to the top, and a key estimate does not', async () => {
  const first = await app.importTrack({ title: 'First' });
  const second = await app.importTrack({ title: 'Second' });
  const now = jest.spyOn(Date, 'now');
  now.mockReturnValue(second.project.updatedAt + 1);
  await app.projects.saveSettings(first.project.id, first.settings);
  now.mockReturnValue(second.project.updatedAt + 2);
  await app.projects.saveKeyEstimate(second.project.id, 'inconclusive');

  expect(await restartAndList()).toMatchObject([
    { project: { title: 'First', keyEstimate: null } },
    { project: { title: 'Second', keyEstimate: 'inconclusive' } },
  ]);
});

test.each([
  `It's "live"`,
  "'); DROP TABLE projects; --",
  '100% ? _ %s',
  '../AC/DC\\live',
  '👨‍👩‍👧‍👦 🎻',
  'أغنية الخريف שיר',
  '0123',
])('the title %s is stored as typed', async title => {
  const { project } = await app.importTrack();
  await app.projects.renameProject(project.id, title);
  expect((await restartAndList())[0].project.title).toBe(title);
});

test('the entitlement is stored and cleared', async () => {
  const entitlement = {
    productId: 'giusto.pro',
    isPro: true,
    purchaseToken: 'token',
    verifiedAt: 5,
  };
  await app.projects.saveEntitlement(entitlement);
  expect(await harness.startApp().projects.loadEntitlement()).toEqual(
    entitlement,
  );
  await app.projects.saveEntitlement(null);
  expect(await harness.startApp().projects.loadEntitlement()).toBeNull();
});

describe('deleteProject', () => {
  async function createExportedProject(title) {
    const entry = await app.importTrack({ title });
    await app.projects.saveSettings(entry.project.id, {
      ...entry.settings,
      speedPoints: [0, 500].map(sourceTimeMs => ({
        id: String(sourceTimeMs),
        sourceTimeMs,
        speedPercent: 100,
        curve: 'linear',
      })),
    });
    await app.exportEntry(entry);
    await app.exporter.discardRender();
    return entry.project;
  }

  test('removes the rows, the audio, the cache and the exports of that project only', async () => {
    await createExportedProject('Kept');
    const expected = await harness.captureStorage();
    const project = await createExportedProject('Deleted');

    await app.projects.deleteProject(project.id);
    expect(await harness.captureStorage()).toEqual(expected);
  });

  test('deletes a project whose audio is missing', async () => {
    const { project } = await app.importTrack();
    await harness.files.removePath(harness.paths.audioDirectory);
    await app.projects.deleteProject(project.id);
    expect(await restartAndList()).toEqual([]);
  });

  test.each(['error', 'kill'])(
    'after an injected %s in any step and a restart, the project is whole or gone',
    async fault => {
      await createExportedProject('Kept');
      const withoutProject = await harness.captureStorage();
      let callIndex = 0;
      for (let isFaultReached = true; isFaultReached; callIndex += 1) {
        const project = await createExportedProject('Deleted');
        const withProject = await harness.captureStorage();
        isFaultReached = await app.runWithFault(fault, callIndex, () =>
          app.projects.deleteProject(project.id),
        );

        app = harness.startApp();
        const entries = await app.projects.openLibrary();
        expect(await harness.captureStorage()).toEqual(
          entries.length === 2 ? withProject : withoutProject,
        );
        await app.projects.deleteProject(project.id);
      }
      expect(callIndex).toBeGreaterThan(6);
    },
  );
});
