import { screen } from '@testing-library/react-native';
import { importTrack, openProject, renderApp, restartApp } from '../renderApp';

test('an imported project opens again after a restart', async () => {
  const services = await renderApp();
  await importTrack(services, { title: 'Waltz', durationMs: 2000 });

  await restartApp(services);
  await openProject('Waltz');

  expect(screen.getAllByText('2.0 s')).not.toHaveLength(0);
});
