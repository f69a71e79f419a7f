import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { BackButton, TopBar } from '../../components/Screen';
import { useAppNavigation } from '../../navigation/routes';
import { editRedone, editUndone } from '../../store/editorActions';
import {
  selectCanExport,
  selectCanRedo,
  selectCanUndo,
} from '../../store/editorSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { SPACING } from '../../theme';
import { HistoryButtons } from './HistoryButtons';

export function EditorTopBar({ onExport }: { onExport(): void }) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const canUndo = useAppSelector(selectCanUndo);
  const canRedo = useAppSelector(selectCanRedo);
  const canExport = useAppSelector(selectCanExport);
  return (
    <TopBar
      leading={
        <BackButton destination="Library" onPress={() => navigation.goBack()} />
      }
    >
      <HistoryButtons
        canUndo={canUndo}
        canRedo={canRedo}
        onUndo={() => dispatch(editUndone())}
        onRedo={() => dispatch(editRedone())}
      />
      <Button
        label="Export"
        isCompact
        disabled={!canExport}
        onPress={onExport}
        style={styles.exportButton}
      />
    </TopBar>
  );
}

const styles = StyleSheet.create({ exportButton: { marginLeft: SPACING.sm } });
