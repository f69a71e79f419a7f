import { Dialog } from '../../components/Dialog';
import { showNotice } from '../../components/Notices';
import type { Project } from '../../core/project';
import { useAppDispatch } from '../../store/hooks';
import { deleteProject } from '../../store/libraryThunks';

interface DeleteProjectDialogProps {
  project: Project;
  onClose(): void;
  onDeleted?(): void;
}

/** Visible while it is mounted. */
export function DeleteProjectDialog({
  project,
  onClose,
  onDeleted,
}: DeleteProjectDialogProps) {
  const dispatch = useAppDispatch();

  function confirmDeletion() {
    onClose();
    dispatch(deleteProject(project.id)).then(onDeleted, () =>
      showNotice('The project could not be deleted. Try again.'),
    );
  }

  return (
    <Dialog
      isVisible
      title="Delete this project?"
      message={`“${project.title}” and its edits will be removed from Giusto. Your original file, and exports that you saved or shared, stay where they are.`}
      confirmLabel="Delete"
      isDestructive
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  );
}
