import type { FallbackProps } from 'react-error-boundary';
import { Button } from '../components/Button';
import { MessageView } from '../components/MessageView';
import { Screen } from '../components/Screen';

export function ErrorScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <Screen>
      <MessageView
        icon="alert-circle-outline"
        title="Something went wrong"
        message="Your projects and your edits are safe on this phone."
      >
        <Button label="Back to Library" onPress={() => resetErrorBoundary()} />
      </MessageView>
    </Screen>
  );
}
