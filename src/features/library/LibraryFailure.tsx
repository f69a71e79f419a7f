import { Button } from '../../components/Button';
import { MessageView } from '../../components/MessageView';
import type { ErrorCode } from '../../core/AppError';
import { useAppDispatch } from '../../store/hooks';
import { loadLibrary } from '../../store/projectThunks';

const ADVICE: Partial<Record<ErrorCode, string>> = {
  newer_database:
    'They were saved by a newer version of Giusto. Update the app to open them.',
  storage_full: 'Storage is full. Free some space on your phone and try again.',
};
const DEFAULT_ADVICE = 'Try again, or restart your phone.';

export function LibraryFailure({ errorCode }: { errorCode: ErrorCode }) {
  const dispatch = useAppDispatch();
  return (
    <MessageView
      icon="alert-circle-outline"
      title="Your projects could not be opened"
      message={`${ADVICE[errorCode] ?? DEFAULT_ADVICE} Nothing has been deleted.`}
    >
      <Button label="Try again" onPress={() => dispatch(loadLibrary())} />
    </MessageView>
  );
}
