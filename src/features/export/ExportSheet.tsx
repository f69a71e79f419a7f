import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { Dialog } from '../../components/Dialog';
import { Sheet } from '../../components/Sheet';
import type { BitrateKbps } from '../../core/exportRecord';
import { createExportFileName } from '../../core/fileName';
import { useAppNavigation } from '../../navigation/routes';
import { selectOpenProject } from '../../store/editorSelectors';
import type { ExportJobState } from '../../store/exportSlice';
import {
  cancelExport,
  closeExport,
  loadExports,
  startExport,
} from '../../store/exportThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { ExportFailure } from './ExportFailure';
import { ExportForm } from './ExportForm';
import { ExportProgress } from './ExportProgress';
import { ExportResult } from './ExportResult';

const TITLES: Record<ExportJobState['status'], string> = {
  idle: 'Export',
  running: 'Exporting',
  done: 'Ready',
  failed: 'Export',
};

interface ExportSheetProps {
  isVisible: boolean;
  onClose(): void;
}

/** Exports the open project. The typed name and the bitrate last until the Editor closes. */
export function ExportSheet({ isVisible, onClose }: ExportSheetProps) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const project = useAppSelector(selectOpenProject);
  const { job, records } = useAppSelector(state => state.export);
  const defaultBitrateKbps = useAppSelector(
    state => state.preferences.defaultBitrateKbps,
  );
  const [typedName, setTypedName] = useState<string | null>(null);
  const [chosenBitrateKbps, setChosenBitrateKbps] =
    useState<BitrateKbps | null>(null);
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const opensGuideRef = useRef(false);
  const baseName = typedName?.trim() || project.title;
  const bitrateKbps = chosenBitrateKbps ?? defaultBitrateKbps;
  const isRunning = job.status === 'running';

  // The question lapses when the export ends before it is answered.
  if (isConfirmingClose && !isRunning) {
    setIsConfirmingClose(false);
  }

  useEffect(() => {
    void dispatch(loadExports(project.id));
  }, [dispatch, project.id, isVisible]);

  useEffect(
    () => () => {
      void dispatch(closeExport());
    },
    [dispatch],
  );

  function exportProject() {
    Keyboard.dismiss();
    void dispatch(startExport(baseName, bitrateKbps));
  }

  function stopAndClose() {
    setIsConfirmingClose(false);
    dispatch(cancelExport());
    onClose();
  }

  function closeAndOpenGuide() {
    opensGuideRef.current = true;
    onClose();
  }

  function handleHidden() {
    void dispatch(closeExport());
    if (opensGuideRef.current) {
      opensGuideRef.current = false;
      navigation.navigate('Guide', { guideId: 'export' });
    }
  }

  function renderContent() {
    switch (job.status) {
      case 'idle':
        return (
          <ExportForm
            baseName={typedName ?? project.title}
            defaultName={project.title}
            bitrateKbps={bitrateKbps}
            onChangeName={setTypedName}
            onChangeBitrate={setChosenBitrateKbps}
            onExport={exportProject}
            onOpenGuide={closeAndOpenGuide}
          />
        );
      case 'running':
        return (
          <ExportProgress
            fileName={createExportFileName(
              baseName,
              records.map(record => record.fileName),
            )}
            fraction={job.fraction}
            remainingMs={job.remainingMs}
          />
        );
      case 'done':
        return <ExportResult record={job.record} />;
      case 'failed':
        return (
          <ExportFailure errorCode={job.errorCode} onRetry={exportProject} />
        );
    }
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={TITLES[job.status]}
      onRequestClose={isRunning ? () => setIsConfirmingClose(true) : onClose}
      onHidden={handleHidden}
    >
      {renderContent()}
      <Dialog
        isVisible={isConfirmingClose}
        title="Stop exporting?"
        message="The file is not finished yet. Your edits are kept."
        confirmLabel="Stop export"
        cancelLabel="Keep exporting"
        isDestructive
        onConfirm={stopAndClose}
        onCancel={() => setIsConfirmingClose(false)}
      />
    </Sheet>
  );
}
