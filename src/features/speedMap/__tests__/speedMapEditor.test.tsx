import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { decodeWav } from '../../../../dev/media/wav';
import { createTestServices } from '../../../../dev/testing/createTestServices';
import {
  enterValue,
  readStoredSettings,
} from '../../../../dev/testing/editorInteractions';
import {
  openProject,
  pressButton,
  renderEditor,
  restartApp,
  selectTab,
} from '../../../../dev/testing/renderApp';
import {
  HELD_MAP_SETTINGS,
  openSpeedMap,
} from '../../../../dev/testing/speedMapInteractions';

const backListenerSpy = jest.spyOn(BackHandler, 'addEventListener');
let services;

async function renderProEditor(settings, durationMs = 60_000) {
  services = await renderEditor(
    { durationMs, settings, keyEstimate: 'inconclusive' },
    createTestServices({ isPro: true }),
  );
}

/** Waits for the Editor to be in front with this result duration. */
function findSummary(resultText) {
  return screen.findByText(`1:00 → ${resultText}`, { exact: false });
}

/** Changes the held map's result from 45.0 s to 35.0 s. */
async function editMap() {
  await openSpeedMap();
  await enterValue('Point speed', '150');
  await screen.findByLabelText('Result, 35 seconds');
}

function pressSystemBack() {
  backListenerSpy.mock.lastCall[1]();
}

test('the export has the duration that the map was fitted to', async () => {
  await renderProEditor({}, 2000);
  await openSpeedMap();
  await enterValue('Point speed', '190');
  await enterValue('Fit target, seconds', '1.2');
  await pressButton('Fit to target');
  await pressButton('Done');

  await pressButton('Export');
  await pressButton('Start export');
  await pressButton('Share');
  const [path] = services.fileSharer.sharedPaths;
  expect(decodeWav(services.files.readFile(path)).samples).toHaveLength(52_920);
});

describe('with an active map', () => {
  beforeEach(() => renderProEditor(HELD_MAP_SETTINGS));

  test('Done stores the map and keeps the flat tempo', async () => {
    await editMap();
    await pressButton('Done');
    await waitFor(async () =>
      expect(await readStoredSettings(services)).toMatchObject({
        mode: 'speedMap',
        tempoPercent: 120,
        speedPoints: [{ speedPercent: 150 }, {}, {}],
      }),
    );
  });

  test('Done is one undo step in the Editor', async () => {
    await editMap();
    await enterValue('Point speed', '200');
    await pressButton('Done');
    await findSummary('30.0 s');
    await pressButton('Undo');
    expect(await findSummary('45.0 s')).toBeOnTheScreen();
  });

  test('Done includes a speed that is still being typed', async () => {
    await openSpeedMap();
    fireEvent.changeText(screen.getByLabelText('Point speed'), '150');
    await pressButton('Done');
    expect(await findSummary('35.0 s')).toBeOnTheScreen();
  });

  test('Cancel without changes leaves at once', async () => {
    await openSpeedMap();
    await pressButton('Cancel');
    expect(await findSummary('45.0 s')).toBeOnTheScreen();
  });

  test('Cancel with changes asks, and Discard restores the previous map', async () => {
    await editMap();
    await pressButton('Cancel');
    await pressButton('Discard');
    expect(await findSummary('45.0 s')).toBeOnTheScreen();
  });

  test('the back button asks, and Keep editing keeps the changes', async () => {
    await editMap();
    pressSystemBack();
    await pressButton('Keep editing');
    expect(
      await screen.findByLabelText('Result, 35 seconds'),
    ).toBeOnTheScreen();
  });

  test('a steady tempo keeps the points, which can be turned on again', async () => {
    await pressButton('Use a steady tempo');
    await findSummary('50.0 s');
    await pressButton('Turn on the Speed Map');
    expect(await findSummary('45.0 s')).toBeOnTheScreen();
  });

  test('the Library shows the result duration of the map', async () => {
    await findSummary('45.0 s');
    await pressButton('Back to Library');
    await screen.findByRole('button', { name: 'Settings' });
    expect(screen.getByText(/45\.0 s/)).toBeOnTheScreen();
  });

  test('an offline start keeps Pro and the map', async () => {
    await findSummary('45.0 s');
    services.billing.setOffline(true);
    await restartApp(services);
    await openProject();
    expect(await findSummary('45.0 s')).toBeOnTheScreen();
  });

  test('losing Pro falls back to the flat tempo, with a notice', async () => {
    await findSummary('45.0 s');
    services.billing.refund();
    expect(await findSummary('50.0 s')).toBeOnTheScreen();
    expect(await screen.findByText(/^Pro has ended/)).toBeOnTheScreen();
    expect(screen.getByText(/^Your Speed Map is kept/)).toBeOnTheScreen();
  });

  test('regaining Pro brings the map back', async () => {
    services.billing.refund();
    await pressButton('Renew Pro');
    await pressButton(/^Buy/);
    await pressButton('Done');
    expect(await findSummary('45.0 s')).toBeOnTheScreen();
  });

  test('edits survive losing Pro while the screen is open', async () => {
    await editMap();
    services.billing.refund();
    await screen.findByText(/Done keeps this map/);
    await pressButton('Done');
    await findSummary('50.0 s');

    await selectTab('Advanced');
    await pressButton('Speed Map, needs Pro');
    await pressButton(/^Buy/);
    expect(
      await screen.findByLabelText('Result, 35 seconds'),
    ).toBeOnTheScreen();
  });
});
