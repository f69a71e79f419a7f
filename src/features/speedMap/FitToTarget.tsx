import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { DurationField } from '../../components/DurationField';
import { Touchable } from '../../components/Touchable';
import { useAnnouncement } from '../../components/useAnnouncement';
import { formatDuration } from '../../core/duration';
import { getExactDurationMs } from '../../core/project';
import {
  getTargetRange,
  isTargetInRange,
  shouldShowTenths,
} from '../../core/tempo';
import { selectOpenProject } from '../../store/editorSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { fitTargetEntered, selectFitTargetMs } from '../../store/speedMapDraft';
import { fitDraftToTarget } from '../../store/speedMapThunks';
import {
  BUTTON_HEIGHT,
  CORNER_RADIUS,
  createThemedStyles,
  LINE_WIDTH,
  SPACING,
} from '../../theme';
import { useSubmitAction } from './useSubmitAction';

/** An outlined button with its editable target beside it. */
export function FitToTarget() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const durationMs = getExactDurationMs(useAppSelector(selectOpenProject));
  const targetMs = useAppSelector(selectFitTargetMs);
  const { fieldKey, submit } = useSubmitAction(() =>
    dispatch(fitDraftToTarget()),
  );
  const isInvalid = !isTargetInRange(durationMs, targetMs);
  const { minMs, maxMs } = getTargetRange(durationMs);
  const errorMessage = `This map can last between ${formatDuration(minMs)} and ${formatDuration(maxMs)}.`;
  useAnnouncement(isInvalid ? errorMessage : null);

  return (
    <View style={styles.container}>
      <View style={styles.outline}>
        <Touchable
          aria-label="Fit to target"
          onPress={submit}
          style={styles.button}
        >
          <AppText variant="heading" isCentered>
            Fit to target
          </AppText>
        </Touchable>
        <View style={styles.field}>
          <DurationField
            key={fieldKey}
            label="Fit target"
            variant="heading"
            durationMs={targetMs}
            showsTenths={shouldShowTenths(durationMs, targetMs, true)}
            isInvalid={isInvalid}
            onCommit={typedMs => dispatch(fitTargetEntered(typedMs))}
          />
        </View>
      </View>
      {isInvalid && (
        <AppText variant="caption" color="error" role="alert" isCentered>
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { gap: SPACING.sm },
  outline: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    borderWidth: LINE_WIDTH,
    borderColor: colors.divider,
    borderRadius: CORNER_RADIUS,
  },
  button: { flex: 1, paddingHorizontal: SPACING.sm },
  field: {
    justifyContent: 'center',
    paddingRight: SPACING.sm,
    borderLeftWidth: LINE_WIDTH,
    borderColor: colors.divider,
  },
}));
