import {
  fireEvent,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { createTestServices } from '../../../../dev/testing/createTestServices';
import {
  addProject,
  pressButton,
  renderApp,
  restartApp,
} from '../../../../dev/testing/renderApp';
import { App } from '../../../App';
import { createProjectService } from '../../../projects/createProjectService';
import { insertEntry } from '../../../projects/projectRepository';

let services;

async function runRowAction(title, actionName) {
  const row = await screen.findByRole('button', { name: title });
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } });
}

async function renderWithProject() {
  await addProject(services, { title: 'Solo', durationMs: 500 });
  await renderApp(services);
}

async function typeNewTitle(text) {
  await runRowAction('Solo', 'rename');
  fireEvent.changeText(await screen.findByLabelText('Title'), text);
}

async function failNextTransaction() {
  const database = await services.openDatabase();
  jest.spyOn(database, 'runTransaction').mockRejectedValueOnce(new Error());
}

beforeEach(() => {
  services = createTestServices();
});

test('acceptance check 1: a fresh install shows the empty state with Import and Guides', async () => {
  await renderApp(services);
  expect(screen.getByText('Import a song to start')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import' })).toBeEnabled();

  await userEvent.press(screen.getByRole('link', { name: 'Read the guides' }));
  expect(await screen.findByText('Tempo')).toBeOnTheScreen();
});

test('a row shows the durations, the key shift in its unit and the date', async () => {
  await addProject(services, {
    durationMs: 6000,
    settings: { targetDurationMs: 5000, semitones: 2, keyInputUnit: 'percent' },
  });
  await renderApp(services);
  expect(screen.getByText('6.0 s → 5.0 s')).toBeOnTheScreen();
  expect(screen.getByText('+12.2%')).toBeOnTheScreen();
  expect(screen.getByText('Today')).toBeOnTheScreen();
});

test('500 projects open without decoding audio, and only the first rows are mounted', async () => {
  await addProject(services, { title: 'Song 0', durationMs: 500 });
  const projects = createProjectService(services);
  const [{ project, settings }] = await projects.openLibrary();
  await projects.database.runTransaction(async transaction => {
    for (let index = 1; index < 500; index += 1) {
      const copy = {
        ...project,
        id: `id-${index}`,
        title: `Song ${index}`,
        updatedAt: project.updatedAt + index,
      };
      await insertEntry(transaction, { project: copy, settings }, []);
    }
  });
  const decodeToPcm = jest.spyOn(services.transcoder, 'decodeToPcm');

  await renderApp(services);
  const titles = screen.getAllByText(/^Song \d+$/);
  expect(screen.getByText('500 projects')).toBeOnTheScreen();
  expect(titles[0]).toHaveTextContent('Song 499');
  expect(titles.length).toBeLessThan(50);
  expect(decodeToPcm).not.toHaveBeenCalled();
});

test('the loading state shows until the database opens', async () => {
  render(
    <App
      services={{ ...services, openDatabase: () => new Promise(() => {}) }}
    />,
  );
  expect(
    await screen.findByRole('progressbar', { name: 'Opening your projects' }),
  ).toBeOnTheScreen();
});

test('a database that cannot be opened is reported, and a retry finds the projects', async () => {
  await addProject(services, { title: 'Solo', durationMs: 500 });
  jest.spyOn(services, 'openDatabase').mockRejectedValueOnce(new Error());
  render(<App services={services} />);
  await screen.findByText('Your projects could not be opened');

  await pressButton('Try again');
  expect(await screen.findByText('Solo')).toBeOnTheScreen();
});

test('a database from a newer version asks for an update', async () => {
  await (await services.openDatabase()).execute('PRAGMA user_version = 99');
  render(<App services={services} />);
  expect(await screen.findByText(/Update the app/)).toBeOnTheScreen();
});

describe('rename', () => {
  beforeEach(renderWithProject);

  test('a title with symbols, emoji and right-to-left text is shown as typed after a restart', async () => {
    const title = `It's "AC/DC" 100% 🎸 שיר`;
    await typeNewTitle(title);
    await pressButton('Save');
    await screen.findByText(title);

    await restartApp(services);
    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  test('a blank title cannot be saved', async () => {
    await typeNewTitle('   ');
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('a title stops at 80 characters', async () => {
    await typeNewTitle('🎸'.repeat(81));
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('🎸'.repeat(80));
  });

  test('a failed save is shown and keeps the typed title', async () => {
    await typeNewTitle('Duet');
    await failNextTransaction();
    await pressButton('Save');
    await screen.findByText(/The title could not be saved/);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Duet');
  });
});

describe('delete', () => {
  beforeEach(async () => {
    await renderWithProject();
    await runRowAction('Solo', 'delete');
    await screen.findByText('Delete this project?');
  });

  test('confirming removes the project and its files', async () => {
    await pressButton('Delete');
    await screen.findByText('Import a song to start');
    expect(services.files.listFilePaths()).toEqual([]);
  });

  test('cancelling keeps the project', async () => {
    await pressButton('Cancel');
    await waitFor(() =>
      expect(screen.queryByText('Delete this project?')).toBeNull(),
    );
    await restartApp(services);
    expect(screen.getByText('Solo')).toBeOnTheScreen();
  });

  test('a failure is shown and keeps the project', async () => {
    await failNextTransaction();
    await pressButton('Delete');
    await screen.findByText(/could not be deleted/);
    expect(screen.getByText('Solo')).toBeOnTheScreen();
  });
});
