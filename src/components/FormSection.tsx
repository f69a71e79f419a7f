import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  createThemedStyles,
  LINE_WIDTH,
  MIN_TOUCH_SIZE,
  SPACING,
  useIsLargeText,
  type ColorName,
} from '../theme';
import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

const LABEL_WIDTH = 96;
const TICK_WIDTH = 5;
/** Pulls a note up to its value, across the empty part of the value's touch target. */
const NOTE_OVERLAP = 8;

/** A group of FormRows on one vertical line. */
export function FormSection({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const isStacked = useIsLargeText();
  return (
    <View>
      <View style={[styles.line, isStacked && styles.stackedLine]} />
      {children}
    </View>
  );
}

interface FormRowProps {
  label: string;
  /** The value or its control, laid out in a row. */
  children: ReactNode;
  /** A control at the right edge. */
  accessory?: ReactNode;
  note?: string | null;
  noteColor?: ColorName;
  /** Content under the note, in the value column. */
  footer?: ReactNode;
}

export function FormRow({
  label,
  children,
  accessory,
  note,
  noteColor,
  footer,
}: FormRowProps) {
  useAnnouncement(noteColor === 'error' ? note : null);
  const styles = useStyles();
  const isStacked = useIsLargeText();
  return (
    <View style={isStacked ? styles.stackedRow : styles.row}>
      <View style={isStacked ? styles.stackedLabel : styles.label}>
        <AppText variant="label">{label}</AppText>
        {!isStacked && <View style={styles.tick} />}
      </View>
      <View style={!isStacked && styles.content}>
        <View style={styles.valueLine}>
          <View style={styles.value}>{children}</View>
          {accessory}
        </View>
        {note ? (
          <View style={styles.note}>
            <AppText variant="caption" color={noteColor}>
              {note}
            </AppText>
          </View>
        ) : null}
        {footer}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  line: {
    position: 'absolute',
    top: SPACING.xs,
    bottom: SPACING.xs,
    left: LABEL_WIDTH,
    width: LINE_WIDTH,
    backgroundColor: colors.divider,
  },
  stackedLine: { left: 0 },
  row: { flexDirection: 'row' },
  stackedRow: { paddingLeft: SPACING.md, paddingTop: SPACING.sm },
  label: {
    width: LABEL_WIDTH,
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
  },
  stackedLabel: {},
  tick: {
    width: TICK_WIDTH,
    height: LINE_WIDTH,
    backgroundColor: colors.inactive,
  },
  content: { flex: 1, paddingLeft: SPACING.md },
  valueLine: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
  },
  value: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
  },
  note: {
    marginTop: -NOTE_OVERLAP,
    paddingTop: 2,
    paddingBottom: SPACING.sm,
    pointerEvents: 'none',
  },
}));
