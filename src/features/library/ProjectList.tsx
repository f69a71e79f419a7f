import { useCallback, useRef, useState } from 'react';
import { FlatList, View } from 'react-native';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useBottomPadding } from '../../components/Screen';
import type { Project, ProjectEntry } from '../../core/project';
import {
  BUTTON_HEIGHT,
  CORNER_RADIUS,
  createThemedStyles,
  FLOATING_SHADOW,
  LINE_WIDTH,
  PAGE_MARGIN,
  SPACING,
} from '../../theme';
import { DeleteProjectDialog } from './DeleteProjectDialog';
import { ProjectRow } from './ProjectRow';
import { RenameProjectDialog } from './RenameProjectDialog';
import type { ProjectAction } from './RowActions';

/** Fills the tallest phone. */
const INITIAL_ROW_COUNT = 8;
/** In screen heights; each mounted row holds a thumbnail image. */
const RENDER_WINDOW_SIZE = 5;

interface ProjectListProps {
  entries: ProjectEntry[];
  onImport(): void;
}

export function ProjectList({ entries, onImport }: ProjectListProps) {
  const styles = useStyles();
  const bottomPadding = useBottomPadding();
  const revealedRowRef = useRef<SwipeableMethods | null>(null);
  const [request, setRequest] = useState<{
    action: ProjectAction;
    project: Project;
  } | null>(null);

  const requestAction = useCallback(
    (action: ProjectAction, project: Project) =>
      setRequest({ action, project }),
    [],
  );
  const setRevealedRow = useCallback((row: SwipeableMethods | null) => {
    if (revealedRowRef.current !== row) {
      revealedRowRef.current?.close();
      revealedRowRef.current = row;
    }
  }, []);

  return (
    <>
      <View style={styles.header}>
        <AppText variant="label">{`${entries.length} ${entries.length === 1 ? 'project' : 'projects'}`}</AppText>
      </View>
      <FlatList
        data={entries}
        keyExtractor={({ project }) => project.id}
        renderItem={({ item }) => (
          <ProjectRow
            entry={item}
            onAction={requestAction}
            onReveal={setRevealedRow}
          />
        )}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={RENDER_WINDOW_SIZE}
        onScrollBeginDrag={() => setRevealedRow(null)}
        contentContainerStyle={{
          paddingBottom: bottomPadding + BUTTON_HEIGHT + SPACING.lg,
        }}
      />
      <View style={[styles.floatingButton, { bottom: bottomPadding }]}>
        <Button label="Import" icon="plus" onPress={onImport} />
      </View>
      {request?.action === 'rename' && (
        <RenameProjectDialog
          project={request.project}
          onClose={() => setRequest(null)}
        />
      )}
      {request?.action === 'delete' && (
        <DeleteProjectDialog
          project={request.project}
          onClose={() => setRequest(null)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {
    marginHorizontal: PAGE_MARGIN,
    paddingBottom: SPACING.md - SPACING.xs,
    borderBottomWidth: LINE_WIDTH,
    borderColor: colors.border,
  },
  floatingButton: {
    position: 'absolute',
    alignSelf: 'center',
    minWidth: 150,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.background,
    boxShadow: FLOATING_SHADOW,
  },
}));
