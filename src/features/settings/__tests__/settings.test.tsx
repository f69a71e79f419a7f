import { screen, userEvent } from '@testing-library/react-native';
import { createTestServices } from '../../../../dev/testing/createTestServices';
import { pressSwitch } from '../../../../dev/testing/editorInteractions';
import {
  importTrack,
  pressButton,
  renderApp,
  selectTab,
} from '../../../../dev/testing/renderApp';

async function renderSettings(billingState) {
  const services = await renderApp(createTestServices(billingState));
  await pressButton('Settings');
  return services;
}

test('the default Normalize applies to a new project', async () => {
  const services = await renderSettings();
  await pressSwitch('Normalize new projects');
  await pressButton('Back to Library');
  await importTrack(services, { durationMs: 2000 });
  await selectTab('Advanced');
  expect(screen.getByRole('switch', { name: 'Normalize' })).toBeChecked();
});

test('the default bitrate applies to a new export', async () => {
  const services = await renderSettings();
  await userEvent.press(await screen.findByRole('radio', { name: /^256/ }));
  await pressButton('Back to Library');
  await importTrack(services, { durationMs: 2000 });
  await pressButton('Export');
  expect(await screen.findByRole('radio', { name: /^256/ })).toBeChecked();
});

test.each([
  [{ isPro: true }, 'Pro is restored.'],
  [{}, /^Nothing to restore/],
  [{ isOffline: true }, 'Needs a connection.'],
  [{ isFailing: true }, /did not answer/],
])(
  'Restore with a store in state %j shows %s',
  async (billingState, message) => {
    await renderSettings(billingState);
    await pressButton('Restore purchases');
    expect(await screen.findByText(message)).toBeOnTheScreen();
  },
);

test('an active subscription links to the store’s page', async () => {
  const services = await renderSettings({ isPro: true });
  await pressButton('Active');
  expect(services.system.openedPages).toEqual(['subscription']);
});

test('the licences include FFmpeg’s LGPL in full', async () => {
  await renderSettings();
  await pressButton('Open source');
  await pressButton(/^FFmpeg/);
  expect(
    screen.getByText(/^GNU LESSER GENERAL PUBLIC LICENSE Version 2.1/),
  ).toBeOnTheScreen();
});
