import { useState } from 'react';
import { AppText } from '../../components/AppText';
import { Dialog } from '../../components/Dialog';
import { TextField } from '../../components/TextField';
import type { Project } from '../../core/project';
import {
  MAX_TITLE_LENGTH,
  normalizeTitle,
  truncateTitle,
} from '../../core/title';
import { useAppDispatch } from '../../store/hooks';
import { renameProject } from '../../store/projectThunks';

const LENGTH_RULE = `Use 1 to ${MAX_TITLE_LENGTH} characters.`;

export function RenameProjectDialog({
  project,
  onClose,
}: {
  project: Project;
  onClose(): void;
}) {
  const dispatch = useAppDispatch();
  const [text, setText] = useState(project.title);
  const [hasFailed, setHasFailed] = useState(false);
  const title = normalizeTitle(text);

  async function saveTitle() {
    if (title === null) {
      return;
    }
    if (
      title === project.title ||
      (await dispatch(renameProject(project.id, title)))
    ) {
      onClose();
    } else {
      setHasFailed(true);
    }
  }

  return (
    <Dialog
      isVisible
      title="Rename project"
      confirmLabel="Save"
      isConfirmDisabled={title === null}
      onConfirm={saveTitle}
      onCancel={onClose}
    >
      <TextField
        label="Title"
        value={text}
        isInvalid={title === null}
        autoFocus
        selectTextOnFocus
        onChangeText={typed => setText(truncateTitle(typed))}
        onSubmitEditing={saveTitle}
      />
      <AppText
        variant="caption"
        aria-live="polite"
        color={hasFailed || title === null ? 'error' : undefined}
      >
        {hasFailed && title !== null
          ? 'The title could not be saved. Free some space and try again.'
          : LENGTH_RULE}
      </AppText>
    </Dialog>
  );
}
