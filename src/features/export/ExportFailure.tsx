import { Button } from '../../components/Button';
import { SheetMessage, type Explanation } from '../../components/SheetMessage';
import type { ErrorCode } from '../../core/AppError';
import { exportReset } from '../../store/exportSlice';
import { useAppDispatch } from '../../store/hooks';

const EXPLANATIONS: Partial<Record<ErrorCode, Explanation>> = {
  storage_full: {
    icon: 'database-alert-outline',
    heading: 'Storage is full.',
    advice:
      'An export needs extra room while it runs. Free some space on your phone, then retry.',
  },
  audio_missing: {
    icon: 'file-question-outline',
    heading: "This project's audio is missing.",
    advice: 'Import the song again from the Library.',
  },
};

const DEFAULT_EXPLANATION: Explanation = {
  icon: 'alert-circle-outline',
  heading: 'The export did not finish.',
  advice:
    'Your project and your edits are safe. Retry to start the export again.',
};

export function ExportFailure({
  errorCode,
  onRetry,
}: {
  errorCode: ErrorCode;
  onRetry(): void;
}) {
  const dispatch = useAppDispatch();
  return (
    <SheetMessage {...(EXPLANATIONS[errorCode] ?? DEFAULT_EXPLANATION)}>
      <Button label="Retry" onPress={onRetry} />
      <Button
        label="Back"
        variant="outlined"
        onPress={() => dispatch(exportReset())}
      />
    </SheetMessage>
  );
}
