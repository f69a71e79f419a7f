import { useLayoutEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { Screen } from '../components/Screen';
import { AudioFailure } from '../features/editor/AudioFailure';
import { EditorTopBar } from '../features/editor/EditorTopBar';
import { EditorWorkspace } from '../features/editor/EditorWorkspace';
import { ExportSheet } from '../features/export/ExportSheet';
import type { ScreenProps } from '../navigation/routes';
import {
  selectCanExport,
  selectHasOpenProject,
  selectSettings,
} from '../store/editorSelectors';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { openEditor } from '../store/openEditor';

export function EditorScreen({ navigation, route }: ScreenProps<'Editor'>) {
  const { projectId } = route.params;
  const dispatch = useAppDispatch();
  const isOpen = useAppSelector(
    state =>
      state.editor.projectId === projectId && selectHasOpenProject(state),
  );
  const audio = useAppSelector(state => state.editor.audio);
  const canExport = useAppSelector(selectCanExport);
  const [openAttemptCount, setOpenAttemptCount] = useState(0);
  const [isExportRequested, setIsExportRequested] = useState(false);

  useLayoutEffect(
    () => dispatch(openEditor(projectId)),
    [dispatch, projectId, openAttemptCount],
  );

  // The back swipe of iOS would take a drag of a loop handle at the left edge.
  const isLoopOn = useAppSelector(state => selectSettings(state).loopOn);
  useLayoutEffect(
    () => navigation.setOptions({ gestureEnabled: !isLoopOn }),
    [navigation, isLoopOn],
  );

  // Pressing Export commits the focused field, whose value can turn out to be out of range.
  if (isExportRequested && !canExport) {
    setIsExportRequested(false);
  }

  function requestExport() {
    Keyboard.dismiss();
    setIsExportRequested(true);
  }

  return (
    <Screen>
      {isOpen && (
        <>
          <EditorTopBar onExport={requestExport} />
          {audio.status === 'failed' ? (
            <AudioFailure
              errorCode={audio.errorCode}
              onRetry={() => setOpenAttemptCount(openAttemptCount + 1)}
            />
          ) : (
            <EditorWorkspace />
          )}
          <ExportSheet
            isVisible={isExportRequested}
            onClose={() => setIsExportRequested(false)}
          />
        </>
      )}
    </Screen>
  );
}
