import { useRef } from 'react';
import { JobProgress } from '../../components/JobProgress';
import { Sheet } from '../../components/Sheet';
import { useLatestRef } from '../../components/useLatestRef';
import { useAppNavigation } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { importReset } from '../../store/importSlice';
import { ImportFailure } from './ImportFailure';
import { ImportSources } from './ImportSources';
import { useImportFlow } from './useImportFlow';

interface ImportSheetProps {
  isVisible: boolean;
  onClose(): void;
}

/** Opens the Editor for the new project once the sheet has left the screen. */
export function ImportSheet({ isVisible, onClose }: ImportSheetProps) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const state = useAppSelector(rootState => rootState.import);
  const isVisibleRef = useLatestRef(isVisible);
  const importedIdRef = useRef<string | null>(null);
  const { importFrom, retryImport, cancelImport } = useImportFlow(projectId => {
    // An import that was already being saved finishes after Close; it then only joins the list.
    importedIdRef.current = isVisibleRef.current ? projectId : null;
    onClose();
  });

  function cancelAndClose() {
    cancelImport();
    onClose();
  }

  function handleHidden() {
    const projectId = importedIdRef.current;
    importedIdRef.current = null;
    dispatch(importReset());
    if (projectId) {
      navigation.navigate('Editor', { projectId });
    }
  }

  function renderContent() {
    switch (state.status) {
      case 'importing':
        return (
          <JobProgress
            label="Import progress"
            fraction={state.fraction ?? 0}
            fileName={state.fileName}
            statusText={
              state.fraction === null ? 'Getting the file' : 'Reading the audio'
            }
            onCancel={cancelImport}
          />
        );
      case 'failed':
        return (
          <ImportFailure
            errorCode={state.errorCode}
            fileName={state.fileName}
            onRetry={retryImport}
            onChooseFiles={() => importFrom('files')}
          />
        );
      default:
        return (
          <ImportSources
            pendingLocation={state.status === 'picking' ? state.location : null}
            onChoose={importFrom}
          />
        );
    }
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={state.status === 'importing' ? 'Importing' : 'Import'}
      onRequestClose={cancelAndClose}
      onHidden={handleHidden}
    >
      {renderContent()}
    </Sheet>
  );
}
