import { memo, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '../../components/AppText';
import { describeDuration, formatDurationChange } from '../../core/duration';
import { createTimeMap } from '../../core/editSettings';
import { describeInterval, formatKeyShift } from '../../core/pitch';
import type { Project, ProjectEntry } from '../../core/project';
import { formatRelativeDate } from '../../core/relativeDate';
import { useAppNavigation } from '../../navigation/routes';
import { selectIsPro } from '../../store/entitlementSlice';
import { useAppSelector } from '../../store/hooks';
import {
  createThemedStyles,
  LINE_WIDTH,
  PAGE_MARGIN,
  SPACING,
  useIsLargeText,
} from '../../theme';
import { ProjectThumbnail } from './ProjectThumbnail';
import { PROJECT_ACTIONS, RowActions, type ProjectAction } from './RowActions';

interface ProjectRowProps {
  entry: ProjectEntry;
  onAction(action: ProjectAction, project: Project): void;
  /** Lets the list close the row that was open before. */
  onReveal(row: SwipeableMethods | null): void;
}

function SwipeableProjectRow({
  entry: { project, settings },
  onAction,
  onReveal,
}: ProjectRowProps) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isStacked = useIsLargeText();
  const isPro = useAppSelector(selectIsPro);
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isRevealed, setIsRevealed] = useState(false);
  const timeMap = useMemo(
    () => createTimeMap(project, settings, isPro),
    [project, settings, isPro],
  );
  const { sourceDurationMs, resultDurationMs } = timeMap;
  const dateText = formatRelativeDate(project.updatedAt, Date.now());
  const spokenSummary = `${describeDuration(resultDurationMs)}, originally ${describeDuration(sourceDurationMs)}, ${describeInterval(settings.semitones)}, edited ${dateText}`;

  function openProject() {
    onReveal(null);
    navigation.navigate('Editor', { projectId: project.id });
  }

  function runAction(action: ProjectAction) {
    onReveal(null);
    onAction(action, project);
  }

  return (
    <View>
      <Swipeable
        ref={swipeableRef}
        overshootRight={false}
        childrenContainerStyle={styles.foreground}
        renderRightActions={() => (
          <RowActions isRevealed={isRevealed} onPress={runAction} />
        )}
        onSwipeableWillOpen={() => {
          setIsRevealed(true);
          onReveal(swipeableRef.current);
        }}
        onSwipeableWillClose={() => setIsRevealed(false)}
      >
        <Pressable
          accessibilityRole="button"
          accessibilityLabel={project.title}
          accessibilityValue={{ text: spokenSummary }}
          accessibilityActions={PROJECT_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            runAction(nativeEvent.actionName as ProjectAction)
          }
          onPress={openProject}
          onLongPress={() => swipeableRef.current?.openRight()}
          style={({ pressed }) => [styles.content, pressed && styles.pressed]}
        >
          <View style={!isStacked && styles.line}>
            <AppText
              variant="heading"
              numberOfLines={isStacked ? 2 : 1}
              style={styles.title}
            >
              {project.title}
            </AppText>
            <AppText variant="caption">{dateText}</AppText>
          </View>
          <ProjectThumbnail peaks={project.thumbnailPeaks} timeMap={timeMap} />
          <View style={[styles.line, styles.wrappingLine]}>
            <AppText variant="label" style={styles.detail}>
              {formatDurationChange(sourceDurationMs, resultDurationMs)}
            </AppText>
            <AppText variant="label" style={styles.detail}>
              {formatKeyShift(settings.semitones, settings.keyInputUnit)}
            </AppText>
          </View>
        </Pressable>
      </Swipeable>
      <View style={styles.separator} />
    </View>
  );
}

export const ProjectRow = memo(SwipeableProjectRow);

const useStyles = createThemedStyles(colors => ({
  foreground: { backgroundColor: colors.background },
  content: {
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: SPACING.md,
    gap: SPACING.xs,
  },
  pressed: { backgroundColor: colors.surface },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  wrappingLine: { flexWrap: 'wrap' },
  title: { flexShrink: 1 },
  detail: { textTransform: 'none' },
  separator: {
    height: LINE_WIDTH,
    marginHorizontal: PAGE_MARGIN,
    backgroundColor: colors.border,
  },
}));
