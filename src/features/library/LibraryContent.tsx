import { useAppSelector } from '../../store/hooks';
import { selectProjectEntries } from '../../store/projectsSlice';
import { EmptyLibrary } from './EmptyLibrary';
import { LibraryFailure } from './LibraryFailure';
import { LibraryLoading } from './LibraryLoading';
import { ProjectList } from './ProjectList';

export function LibraryContent({ onImport }: { onImport(): void }) {
  const load = useAppSelector(state => state.projects.load);
  const entries = useAppSelector(selectProjectEntries);
  if (load.status === 'loading') {
    return <LibraryLoading />;
  }
  if (load.status === 'failed') {
    return <LibraryFailure errorCode={load.errorCode} />;
  }
  return entries.length === 0 ? (
    <EmptyLibrary onImport={onImport} />
  ) : (
    <ProjectList entries={entries} onImport={onImport} />
  );
}
