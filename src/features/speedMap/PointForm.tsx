import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import type { EditGroup } from '../../components/editGroup';
import { FormRow, FormSection } from '../../components/FormSection';
import { IconButton } from '../../components/IconButton';
import { NumberField } from '../../components/NumberField';
import {
  SegmentedControl,
  type Segment,
} from '../../components/SegmentedControl';
import { isEndPoint } from '../../core/speedMap';
import {
  formatTempoPercent,
  isTempoInRange,
  MAX_TEMPO_PERCENT,
  MIN_TEMPO_PERCENT,
} from '../../core/tempo';
import type { SpeedCurve } from '../../core/timeMap';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectDraftPoints,
  selectSelectedPointIndex,
} from '../../store/speedMapDraft';
import { moveDraftPoint, setDraftPointCurve } from '../../store/speedMapThunks';
import { PointTimeRow } from './PointTimeRow';
import { usePointActions } from './usePointActions';
import { useRejectedValue } from './useRejectedValue';

const CURVES: Segment<SpeedCurve>[] = [
  { value: 'linear', text: 'Linear' },
  { value: 'hold', text: 'Hold' },
];
const SPEED_RANGE_NOTE = `Choose between ${MIN_TEMPO_PERCENT}% and ${MAX_TEMPO_PERCENT}%.`;

/** Everything that the graph's gestures do, as controls for the selected point. */
export function PointForm() {
  const dispatch = useAppDispatch();
  const points = useAppSelector(selectDraftPoints);
  const index = useAppSelector(selectSelectedPointIndex);
  const point = points[index];
  const { addPointOnCurve, deletePoint } = usePointActions();
  const [rejectedPercent, rejectSpeed] = useRejectedValue(point);
  const isInvalid = rejectedPercent !== null;

  function commitSpeed(speedPercent: number, group: EditGroup) {
    const isValid = isTempoInRange(speedPercent);
    rejectSpeed(isValid ? null : speedPercent);
    if (isValid) {
      dispatch(moveDraftPoint(point.id, { speedPercent }, group));
    }
  }

  return (
    <FormSection>
      <PointTimeRow points={points} index={index} />
      <FormRow
        label="Speed"
        note={isInvalid ? SPEED_RANGE_NOTE : null}
        noteColor="error"
        accessory={
          <>
            <IconButton
              icon="plus"
              label="Add point"
              onPress={addPointOnCurve}
              style={styles.button}
            />
            <IconButton
              icon="trash-can-outline"
              label="Delete point"
              disabled={isEndPoint(points, index)}
              onPress={() => deletePoint(point.id)}
              style={styles.button}
            />
          </>
        }
      >
        <NumberField
          key={point.id}
          label="Point speed"
          variant="heading"
          text={
            isInvalid
              ? `${rejectedPercent}%`
              : formatTempoPercent(point.speedPercent)
          }
          isInvalid={isInvalid}
          onCommit={commitSpeed}
        />
      </FormRow>
      <FormRow label="To next">
        {index === points.length - 1 ? (
          <AppText variant="body" color="textSecondary">
            The track ends here.
          </AppText>
        ) : (
          <SegmentedControl
            label="Curve to the next point"
            segments={CURVES}
            value={point.curve}
            onChange={curve => dispatch(setDraftPointCurve(point.id, curve))}
          />
        )}
      </FormRow>
    </FormSection>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'flex-end' } });
