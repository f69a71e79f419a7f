import { Keyboard } from 'react-native';
import { IconButton } from '../../components/IconButton';

interface HistoryButtonsProps {
  canUndo: boolean;
  canRedo: boolean;
  onUndo(): void;
  onRedo(): void;
}

/** A press does not blur an input on a phone, and a focused field would keep showing its typed text. */
function blurAndRun(action: () => void): void {
  Keyboard.dismiss();
  action();
}

export function HistoryButtons({
  canUndo,
  canRedo,
  onUndo,
  onRedo,
}: HistoryButtonsProps) {
  return (
    <>
      <IconButton
        icon="undo"
        label="Undo"
        disabled={!canUndo}
        onPress={() => blurAndRun(onUndo)}
      />
      <IconButton
        icon="redo"
        label="Redo"
        disabled={!canRedo}
        onPress={() => blurAndRun(onRedo)}
      />
    </>
  );
}
