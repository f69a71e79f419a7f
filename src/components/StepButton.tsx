import { useEffect, useRef, useState } from 'react';
import {
  COMPACT_MAX_FONT_SCALE,
  CORNER_RADIUS,
  createThemedStyles,
  LINE_WIDTH,
} from '../theme';
import { AppText } from './AppText';
import { createEditGroup, type EditGroup } from './editGroup';
import { Touchable } from './Touchable';
import { useLatestRef } from './useLatestRef';

const REPEAT_DELAY_MS = 400;
const REPEAT_INTERVAL_MS = 110;

interface StepButtonProps {
  text: string;
  /** For screen readers. */
  label: string;
  /** `trailing` is `mono` set against the page's right margin. */
  variant: 'outlined' | 'heading' | 'mono' | 'trailing';
  disabled?: boolean;
  /** Called once for a tap, and repeatedly with one group while the button is held. */
  onStep(group: EditGroup): void;
}

export function StepButton({
  text,
  label,
  variant,
  disabled = false,
  onStep,
}: StepButtonProps) {
  const styles = useStyles();
  const [isRepeating, setIsRepeating] = useState(false);
  const onStepRef = useLatestRef(onStep);
  const groupRef = useRef('');

  useEffect(() => {
    if (!isRepeating || disabled) {
      return undefined;
    }
    const timer = setInterval(
      () => onStepRef.current(groupRef.current),
      REPEAT_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [isRepeating, disabled, onStepRef]);

  // A button that becomes disabled while held receives no press-out event.
  useEffect(() => setIsRepeating(false), [disabled]);

  function startStepping() {
    groupRef.current = createEditGroup();
    onStep(groupRef.current);
  }

  function startRepeating() {
    startStepping();
    setIsRepeating(true);
  }

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={startStepping}
      onLongPress={startRepeating}
      onPressOut={() => setIsRepeating(false)}
      style={styles[variant]}
    >
      <AppText
        variant={variant === 'heading' ? 'heading' : 'mono'}
        color={disabled ? 'inactive' : 'textPrimary'}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        selectable={false}
      >
        {text}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  outlined: {
    minWidth: 56,
    alignItems: 'center',
    borderWidth: LINE_WIDTH,
    borderColor: colors.divider,
    borderRadius: CORNER_RADIUS,
  },
  heading: { minWidth: 64 },
  mono: { alignItems: 'center' },
  trailing: { alignItems: 'flex-end' },
}));
