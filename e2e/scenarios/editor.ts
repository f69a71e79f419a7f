import {
  getButton,
  openProject,
  pressButton,
  SAMPLE_PROJECT,
  selectTab,
} from '../support/app';
import {
  enterTargetDuration,
  enterValue,
  holdSliderDrag,
  tapSlider,
} from '../support/editor';
import { waitUntilSettled } from '../support/preview';

const FITTED = { mode: 'target', targetDurationMs: 150_000, tempoPercent: 120 };
const LOOPED = { loopOn: true, loopStartMs: 50_000, loopEndMs: 118_000 };
const SHIFTED_PROJECT = {
  ...SAMPLE_PROJECT,
  keyEstimate: { tonic: 1, mode: 'major' },
  settings: { ...FITTED, semitones: 2 },
};
const LONG_TITLE =
  'Regional championships free programme, second cut with the long held ending (v12)'.slice(
    0,
    80,
  );

function createScenario(name, project, tab, act = async _page => {}) {
  return {
    name,
    projects: [project],
    async setUp(page) {
      await openProject(page, project.title);
      await getButton(page, 'Play').and(page.locator(':enabled')).waitFor();
      await selectTab(page, tab);
      await tapSlider(page, 'Playback position', 0.42);
      await act(page);
    },
  };
}

/** `prepare` runs in the page, before the project is opened. */
function createOpeningScenario(name, prepare, expectedText) {
  return {
    name,
    projects: [{ ...SAMPLE_PROJECT, durationMs: 20_000 }],
    async setUp(page) {
      await page.evaluate(prepare);
      await page.getByText(SAMPLE_PROJECT.title).click();
      await page.getByText(expectedText).waitFor();
    },
  };
}

export const scenarios = [
  createOpeningScenario(
    'editor-rebuilding',
    async () => {
      const { files, transcoder } = window.previewServices;
      transcoder.holdNextJob('decodeToPcm');
      await files.removePath(files.cacheDirectory);
    },
    /Preparing audio · [1-9]/,
  ),
  createOpeningScenario(
    'editor-storage-full',
    async () => {
      const { files, transcoder } = window.previewServices;
      transcoder.failNextJob('decodeToPcm', 'storage_full');
      await files.removePath(files.cacheDirectory);
    },
    'Storage is full',
  ),
  createOpeningScenario(
    'editor-audio-missing',
    async () => {
      const { files } = window.previewServices;
      await files.removePath(files.cacheDirectory);
      await files.removePath(files.documentsDirectory);
    },
    'The audio is missing',
  ),
  createOpeningScenario(
    'error-screen',
    () => {
      window.previewServices.system.onForegroundChange = () => {
        throw new Error('injected failure');
      };
    },
    'Something went wrong',
  ),
  createScenario('tempo', { ...SAMPLE_PROJECT, settings: FITTED }, 'Tempo'),
  createScenario(
    'tempo-untouched-short',
    { ...SAMPLE_PROJECT, title: LONG_TITLE, durationMs: 34_200 },
    'Tempo',
  ),
  createScenario('tempo-out-of-range', SAMPLE_PROJECT, 'Tempo', page =>
    enterTargetDuration(page, '0', '20'),
  ),
  createScenario('editor-rename', SHIFTED_PROJECT, 'Tempo', page =>
    pressButton(page, /^Rename/),
  ),
  createScenario('editor-original', SHIFTED_PROJECT, 'Key', page =>
    page.getByRole('switch', { name: 'Original' }).click(),
  ),
  createScenario(
    'loop',
    { ...SAMPLE_PROJECT, settings: { ...FITTED, ...LOOPED } },
    'Tempo',
  ),
  createScenario('loop-new', SAMPLE_PROJECT, 'Tempo', page =>
    page.getByRole('switch', { name: 'Loop' }).click(),
  ),
  createScenario('loop-zoomed-drag', SAMPLE_PROJECT, 'Tempo', async page => {
    await page.getByRole('switch', { name: 'Loop' }).click();
    await pressButton(page, 'Zoom to loop');
    await waitUntilSettled(page);
    await holdSliderDrag(page, 'Loop end', 40);
  }),
  createScenario(
    'advanced',
    {
      ...SHIFTED_PROJECT,
      settings: { ...SHIFTED_PROJECT.settings, ...LOOPED, normalize: true },
    },
    'Advanced',
  ),
  createScenario('notice', SAMPLE_PROJECT, 'Tempo', async page => {
    await page.evaluate(async () => {
      const database = await window.previewServices.openDatabase();
      database.runTransaction = () =>
        Promise.reject(new Error('injected failure'));
    });
    await pressButton(page, 'One second shorter');
    await page.getByText(/could not be saved/).waitFor();
  }),
  createScenario('key', SHIFTED_PROJECT, 'Key'),
  createScenario(
    'key-fine-percent',
    {
      ...SHIFTED_PROJECT,
      settings: {
        semitones: -10.3,
        keyInputUnit: 'percent',
        preserveFormants: true,
      },
    },
    'Key',
  ),
  createScenario('key-out-of-range', SHIFTED_PROJECT, 'Key', page =>
    enterValue(page, 'Pitch percentage', '150'),
  ),
  createScenario(
    'key-unknown',
    { ...SAMPLE_PROJECT, keyEstimate: 'inconclusive' },
    'Key',
  ),
  createScenario('key-destination-picker', SHIFTED_PROJECT, 'Key', page =>
    pressButton(page, /^Key: /),
  ),
  createScenario(
    'key-original-picker',
    { ...SAMPLE_PROJECT, keyEstimate: 'inconclusive' },
    'Key',
    page => pressButton(page, 'Set key'),
  ),
];
