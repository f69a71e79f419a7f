import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { DurationField } from '../../components/DurationField';
import type { EditGroup } from '../../components/editGroup';
import { FormRow } from '../../components/FormSection';
import { IconButton } from '../../components/IconButton';
import {
  formatPreciseDuration,
  getClockParts,
  MS_PER_TENTH,
} from '../../core/duration';
import {
  getPointTimeRange,
  isEndPoint,
  type SpeedMap,
} from '../../core/speedMap';
import { useAppDispatch } from '../../store/hooks';
import { pointSelected } from '../../store/speedMapDraft';
import { moveDraftPoint } from '../../store/speedMapThunks';
import { MAX_FONT_SCALES, MIN_TOUCH_SIZE, TEXT_STYLES } from '../../theme';
import { useRejectedValue } from './useRejectedValue';

/** Digits of the heading font are half an em wide. */
const DIGIT_WIDTH = TEXT_STYLES.heading.fontSize / 2;

/** Pulls the right-aligned minutes of a DurationField across their touch target, to the value column. */
function useMinutesOffset(durationMs: number): number {
  const { fontScale } = useWindowDimensions();
  const digitCount = getClockParts(durationMs, true).minutes.length;
  const scale = Math.min(fontScale, MAX_FONT_SCALES.heading);
  return Math.min(0, digitCount * DIGIT_WIDTH * scale - MIN_TOUCH_SIZE);
}

function describeTimeRange(points: SpeedMap, index: number): string {
  const { minMs, maxMs } = getPointTimeRange(points, index);
  const firstMs = Math.ceil(minMs / MS_PER_TENTH) * MS_PER_TENTH;
  const lastMs = Math.floor(maxMs / MS_PER_TENTH) * MS_PER_TENTH;
  return `Choose between ${formatPreciseDuration(firstMs)} and ${formatPreciseDuration(lastMs)}.`;
}

function PointTimeField({
  timeMs,
  isInvalid,
  onCommit,
}: {
  timeMs: number;
  isInvalid: boolean;
  onCommit(timeMs: number, group: EditGroup): void;
}) {
  return (
    <View style={{ marginLeft: useMinutesOffset(timeMs) }}>
      <DurationField
        label="Point time"
        variant="heading"
        durationMs={timeMs}
        showsTenths
        isInvalid={isInvalid}
        onCommit={onCommit}
      />
    </View>
  );
}

/** The selected point's time, and the buttons that select its neighbours. */
export function PointTimeRow({
  points,
  index,
}: {
  points: SpeedMap;
  index: number;
}) {
  const dispatch = useAppDispatch();
  const point = points[index];
  const [rejectedMs, rejectTime] = useRejectedValue(point);

  function commitTime(sourceTimeMs: number, group: EditGroup) {
    const { minMs, maxMs } = getPointTimeRange(points, index);
    const isValid = sourceTimeMs >= minMs && sourceTimeMs <= maxMs;
    rejectTime(isValid ? null : sourceTimeMs);
    if (isValid) {
      dispatch(moveDraftPoint(point.id, { sourceTimeMs }, group));
    }
  }

  return (
    <FormRow
      label={`Point ${index + 1}`}
      note={rejectedMs === null ? null : describeTimeRange(points, index)}
      noteColor="error"
      accessory={
        <>
          <IconButton
            icon="chevron-left"
            label="Previous point"
            disabled={index === 0}
            onPress={() => dispatch(pointSelected(points[index - 1].id))}
            style={styles.button}
          />
          <IconButton
            icon="chevron-right"
            label="Next point"
            disabled={index === points.length - 1}
            onPress={() => dispatch(pointSelected(points[index + 1].id))}
            style={styles.button}
          />
        </>
      }
    >
      {isEndPoint(points, index) ? (
        <AppText variant="heading">{index === 0 ? 'Start' : 'End'}</AppText>
      ) : (
        <PointTimeField
          key={point.id}
          timeMs={rejectedMs ?? point.sourceTimeMs}
          isInvalid={rejectedMs !== null}
          onCommit={commitTime}
        />
      )}
    </FormRow>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'flex-end' } });
