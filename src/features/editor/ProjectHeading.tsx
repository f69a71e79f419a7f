import { useEffect, useState } from 'react';
import { TextInput, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { useLatestRef } from '../../components/useLatestRef';
import { formatDurationChange } from '../../core/duration';
import { formatKeyShift } from '../../core/pitch';
import { normalizeTitle, truncateTitle } from '../../core/title';
import {
  selectOpenProject,
  selectSettings,
  selectTimeMap,
} from '../../store/editorSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { renameProject } from '../../store/projectThunks';
import type { RootState } from '../../store/types';
import {
  createThemedStyles,
  MAX_FONT_SCALES,
  MIN_TOUCH_SIZE,
  PAGE_MARGIN,
  SPACING,
  TEXT_STYLES,
  useColors,
} from '../../theme';

function selectSummary(state: RootState): string {
  if (state.editor.isOriginalPlaying) {
    return 'Listening to the original';
  }
  const { sourceDurationMs, resultDurationMs } = selectTimeMap(state);
  const { semitones, keyInputUnit } = selectSettings(state);
  return `${formatDurationChange(sourceDurationMs, resultDurationMs)} · ${formatKeyShift(semitones, keyInputUnit)}`;
}

/** The title, which a tap turns into an input, and a summary of the edits. */
export function ProjectHeading() {
  const styles = useStyles();
  const colors = useColors();
  const dispatch = useAppDispatch();
  const { id, title } = useAppSelector(selectOpenProject);
  const summary = useAppSelector(selectSummary);
  const [typedTitle, setTypedTitle] = useState<string | null>(null);

  async function finishRenaming() {
    const nextTitle = normalizeTitle(typedTitle ?? '');
    // After a failed save the input keeps the text, so that it can be submitted again.
    if (
      nextTitle === null ||
      nextTitle === title ||
      (await dispatch(renameProject(id, nextTitle)))
    ) {
      setTypedTitle(null);
    }
  }

  // An input that is removed while focused receives no blur event.
  const finishRenamingRef = useLatestRef(finishRenaming);
  useEffect(
    () => () => {
      void finishRenamingRef.current();
    },
    [finishRenamingRef],
  );

  return (
    <View style={styles.heading}>
      {typedTitle === null ? (
        <Touchable
          aria-label={`Rename ${title}`}
          onPress={() => setTypedTitle(title)}
        >
          <AppText variant="title" numberOfLines={1}>
            {title}
          </AppText>
        </Touchable>
      ) : (
        <TextInput
          aria-label="Title"
          autoFocus
          selectTextOnFocus
          returnKeyType="done"
          maxFontSizeMultiplier={MAX_FONT_SCALES.title}
          selectionColor={colors.inactive}
          cursorColor={colors.textPrimary}
          value={typedTitle}
          onChangeText={text => setTypedTitle(truncateTitle(text))}
          onBlur={finishRenaming}
          style={styles.titleInput}
        />
      )}
      <View style={styles.summary}>
        <AppText variant="label">{summary}</AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  heading: { paddingHorizontal: PAGE_MARGIN, paddingBottom: SPACING.sm },
  titleInput: {
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontFamily: TEXT_STYLES.title.fontFamily,
    fontSize: TEXT_STYLES.title.fontSize,
    color: colors.textPrimary,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  summary: { marginTop: -SPACING.xs, pointerEvents: 'none' },
}));
