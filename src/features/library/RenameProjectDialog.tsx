import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { AppText } from '../../components/AppText';
import { Dialog } from '../../components/Dialog';
import { TextField } from '../../components/TextField';
import { useAnnouncement } from '../../components/useAnnouncement';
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
  const inputRef = useRef<TextInput>(null);
  const isError = hasFailed || title === null;
  const note =
    hasFailed && title !== null
      ? 'The title could not be saved. Free some space and try again.'
      : LENGTH_RULE;
  useAnnouncement(isError ? note : null);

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
      onShow={() => inputRef.current?.focus()}
    >
      <TextField
        label="Title"
        value={text}
        isInvalid={title === null}
        ref={inputRef}
        selectTextOnFocus
        onChangeText={typed => setText(truncateTitle(typed))}
        onSubmitEditing={saveTitle}
      />
      <AppText variant="caption" color={isError ? 'error' : undefined}>
        {note}
      </AppText>
    </Dialog>
  );
}
