import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { TopBar } from '../../components/Screen';
import { TextButton } from '../../components/TextButton';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  draftEditRedone,
  draftEditUndone,
  selectCanRedoDraftEdit,
  selectHasDraftEdits,
} from '../../store/speedMapDraft';
import { SPACING } from '../../theme';
import { HistoryButtons } from '../editor/HistoryButtons';

interface SpeedMapTopBarProps {
  isZoomed: boolean;
  onToggleZoom(): void;
  onCancel(): void;
  onDone(): void;
}

export function SpeedMapTopBar({
  isZoomed,
  onToggleZoom,
  onCancel,
  onDone,
}: SpeedMapTopBarProps) {
  const dispatch = useAppDispatch();
  const canUndo = useAppSelector(selectHasDraftEdits);
  const canRedo = useAppSelector(selectCanRedoDraftEdit);
  return (
    <TopBar
      leading={<TextButton label="Cancel" align="left" onPress={onCancel} />}
    >
      <IconButton
        icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
        label={isZoomed ? 'Show whole track' : 'Zoom to point'}
        onPress={onToggleZoom}
      />
      <HistoryButtons
        canUndo={canUndo}
        canRedo={canRedo}
        onUndo={() => dispatch(draftEditUndone())}
        onRedo={() => dispatch(draftEditRedone())}
      />
      <Button label="Done" isCompact onPress={onDone} style={styles.done} />
    </TopBar>
  );
}

const styles = StyleSheet.create({ done: { marginLeft: SPACING.xs } });
