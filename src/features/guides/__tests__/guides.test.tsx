import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { adjustSlider } from '../../../../dev/testing/editorInteractions';
import {
  pressButton,
  renderApp,
  renderEditor,
  restartApp,
  selectTab,
} from '../../../../dev/testing/renderApp';
import { GUIDES } from '../guides';

test.each(Object.values(GUIDES))(
  'the $title animation lasts 15 to 30 s',
  ({ scene }) => {
    expect(scene.durationSeconds).toBeGreaterThanOrEqual(15);
    expect(scene.durationSeconds).toBeLessThanOrEqual(30);
  },
);

test.each(Object.values(GUIDES))(
  'the $title caption follows the scrubber',
  async ({ title, scene }) => {
    await renderApp();
    await pressButton('Guides');
    await pressButton(`${title} guide`);
    await pressButton('Pause animation');
    for (let seconds = 0; seconds < scene.durationSeconds; seconds += 3) {
      adjustSlider('Animation position', 'increment');
      await new Promise(requestAnimationFrame);
    }
    expect(
      await screen.findByText(scene.captions.at(-1).text),
    ).toBeOnTheScreen();
  },
);

test('an opened guide is still marked as seen after a restart', async () => {
  const services = await renderApp();
  await pressButton('Guides');
  await pressButton('Loop guide');
  await waitFor(async () =>
    expect(
      await services.preferenceStorage.getItem('persist:giusto'),
    ).toContain('loop'),
  );
  await restartApp(services);
  await pressButton('Guides');
  expect(await screen.findByText('1 of 5 seen')).toBeOnTheScreen();
});

test('a tool links to its own guide', async () => {
  await renderEditor({ durationMs: 2000 });
  await selectTab('Key');
  await userEvent.press(screen.getByRole('link', { name: 'How Key works' }));
  expect(await screen.findByText('Find your key by ear')).toBeOnTheScreen();
});
