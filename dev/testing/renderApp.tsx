import { render, screen, userEvent } from '@testing-library/react-native';
import { App } from '../../src/App';
import type { EditSettings } from '../../src/core/editSettings';
import type { KeyEstimate } from '../../src/core/project';
import { seedProjects } from '../device/seedProjects';
import { createTestServices, type TestServices } from './createTestServices';
import {
  DEFAULT_TRACK_TITLE,
  generateTrack,
  type TrackOptions,
} from './generateTrack';

export interface ProjectOptions extends TrackOptions {
  settings?: Partial<EditSettings>;
  keyEstimate?: KeyEstimate;
}

/** Waits for the button. Of several with that name, the last is the one in front. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const buttons = await screen.findAllByRole('button', {
    name,
    disabled: false,
  });
  await userEvent.press(buttons[buttons.length - 1]);
}

export async function selectTab(
  name: 'Tempo' | 'Key' | 'Advanced',
): Promise<void> {
  await userEvent.press(await screen.findByRole('tab', { name }));
}

async function waitForEditor(): Promise<void> {
  await screen.findByRole('tab', { name: 'Tempo' });
}

/** Resolves when the Editor has loaded its audio. */
export async function waitUntilPlayable(): Promise<void> {
  await screen.findByRole('button', { name: 'Play', disabled: false });
}

/** Stores a project with a generated tone. Call it before renderApp. */
export function addProject(
  services: TestServices,
  { settings, keyEstimate, ...track }: ProjectOptions,
): Promise<void> {
  return seedProjects(services, [
    { file: generateTrack(track), settings, keyEstimate },
  ]);
}

/** Mounts the whole app and waits for the Library. */
export async function renderApp(
  services = createTestServices(),
): Promise<TestServices> {
  render(<App services={services} />);
  await screen.findAllByRole('button', { name: /^Import/ });
  return services;
}

/** Unmounts the app and starts it again on the same files, database, preferences and store account. */
export async function restartApp(services: TestServices): Promise<void> {
  screen.unmount();
  await renderApp(services);
}

/** From the Library. */
export async function openProject(title = DEFAULT_TRACK_TITLE): Promise<void> {
  await userEvent.press(await screen.findByText(title));
  await waitForEditor();
}

/** From the Library, through the Import sheet, to the Editor. A video comes from the gallery. */
export async function importTrack(
  services: TestServices,
  track: TrackOptions,
): Promise<void> {
  services.mediaPicker.queueFile(generateTrack(track));
  await pressButton(/^Import/);
  await pressButton(track.isVideo ? /^Photos/ : /^Files/);
  await waitForEditor();
}

/** Starts the app with one stored project, and opens it. */
export async function renderEditor(
  project: ProjectOptions,
  services = createTestServices(),
): Promise<TestServices> {
  await addProject(services, project);
  await renderApp(services);
  await openProject(project.title);
  return services;
}
