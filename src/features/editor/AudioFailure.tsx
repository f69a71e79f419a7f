import { useState } from 'react';
import { Button } from '../../components/Button';
import { MessageView } from '../../components/MessageView';
import type { ErrorCode } from '../../core/AppError';
import { useAppNavigation } from '../../navigation/routes';
import { selectOpenProject } from '../../store/editorSelectors';
import { useAppSelector } from '../../store/hooks';
import { DeleteProjectDialog } from '../library/DeleteProjectDialog';

interface AudioFailureProps {
  errorCode: ErrorCode;
  onRetry(): void;
}

export function AudioFailure({ errorCode, onRetry }: AudioFailureProps) {
  const navigation = useAppNavigation();
  const project = useAppSelector(selectOpenProject);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  if (errorCode === 'audio_missing') {
    return (
      <MessageView
        icon="file-question-outline"
        title="The audio is missing"
        message={`Giusto’s copy of “${project.title}” is no longer on this phone. Delete the project and import the file again.`}
      >
        <Button
          label="Delete project"
          variant="destructive"
          onPress={() => setIsConfirmingDeletion(true)}
        />
        {isConfirmingDeletion && (
          <DeleteProjectDialog
            project={project}
            onClose={() => setIsConfirmingDeletion(false)}
            onDeleted={() => navigation.popToTop()}
          />
        )}
      </MessageView>
    );
  }

  const isStorageFull = errorCode === 'storage_full';
  return (
    <MessageView
      icon="alert-circle-outline"
      title={
        isStorageFull ? 'Storage is full' : 'This track could not be opened'
      }
      message={
        isStorageFull
          ? 'Giusto needs room to prepare this track. Free some space on your phone and try again.'
          : 'Your edits are safe. Try again.'
      }
    >
      <Button label="Try again" onPress={onRetry} />
    </MessageView>
  );
}
