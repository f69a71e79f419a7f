import { useRef } from 'react';
import { View, type TextInput } from 'react-native';
import { getClockParts, type ClockParts } from '../core/duration';
import { parseClockParts, splitClockText } from '../core/numberInput';
import { createThemedStyles, LINE_WIDTH, type TextVariant } from '../theme';
import { AppText } from './AppText';
import type { EditGroup } from './editGroup';
import { useDraft } from './useDraft';
import { ValueInput } from './ValueInput';

/** Moving between the parts blurs one just before the other gains focus. */
const FOCUS_TRANSFER_MS = 60;

interface DurationFieldProps {
  /** For screen readers, which hear it followed by "minutes" or "seconds". */
  label: string;
  variant: TextVariant;
  durationMs: number;
  showsTenths: boolean;
  isInvalid: boolean;
  /** Receives any typed duration; the caller checks its range. */
  onCommit(durationMs: number, group: EditGroup): void;
}

/** Has a minutes part and a seconds part, because number pads have no colon. */
export function DurationField({
  label,
  variant,
  durationMs,
  showsTenths,
  isInvalid,
  onCommit,
}: DurationFieldProps) {
  const styles = useStyles();
  const secondsRef = useRef<TextInput>(null);
  const blurTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const draft = useDraft(
    getClockParts(durationMs, showsTenths),
    (parts, group) => {
      const typedMs = parseClockParts(parts);
      if (typedMs !== null) {
        onCommit(typedMs, group);
      }
    },
  );

  function changePart(part: keyof ClockParts, text: string) {
    const wholeClock = splitClockText(text);
    draft.change(wholeClock ?? { ...draft.text, [part]: text });
    if (wholeClock) {
      secondsRef.current?.focus();
    }
  }

  const sharedProps = {
    variant,
    isInvalid,
    onFocus: () => clearTimeout(blurTimerRef.current),
    onBlur: () => {
      blurTimerRef.current = setTimeout(draft.finish, FOCUS_TRANSFER_MS);
    },
  };

  return (
    <View style={styles.field}>
      <ValueInput
        {...sharedProps}
        label={`${label}, minutes`}
        align="right"
        value={draft.text.minutes}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={text => changePart('minutes', text)}
        onSubmitEditing={() => secondsRef.current?.focus()}
      />
      <View
        aria-hidden
        style={[
          styles.colon,
          variant === 'display' && styles.displayColon,
          isInvalid && styles.invalidColon,
        ]}
      >
        <AppText variant={variant} color={isInvalid ? 'error' : 'textPrimary'}>
          :
        </AppText>
      </View>
      <ValueInput
        {...sharedProps}
        ref={secondsRef}
        label={`${label}, seconds`}
        value={draft.text.seconds}
        onChangeText={text => changePart('seconds', text)}
        onSubmitEditing={draft.submit}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: { flexDirection: 'row', flexShrink: 1, alignItems: 'center' },
  colon: {
    paddingTop: LINE_WIDTH,
    borderBottomWidth: LINE_WIDTH,
    borderColor: colors.textPrimary,
  },
  displayColon: { borderColor: colors.inactive },
  invalidColon: { borderColor: colors.error },
}));
