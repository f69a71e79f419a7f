import { Button } from '../../components/Button';
import { MessageView } from '../../components/MessageView';
import type { ErrorCode } from '../../core/AppError';

interface AudioFailureProps {
  errorCode: ErrorCode;
  onRetry(): void;
}

export function AudioFailure({ errorCode, onRetry }: AudioFailureProps) {
  return (
    <MessageView
      icon="alert-circle-outline"
      title="This track could not be opened"
      message={
        errorCode === 'storage_full'
          ? 'Storage is full. Free some space on your phone and try again.'
          : 'Your edits are safe. Try again.'
      }
    >
      <Button label="Try again" onPress={onRetry} />
    </MessageView>
  );
}
