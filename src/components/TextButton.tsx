import { COMPACT_MAX_FONT_SCALE, type ColorName } from '../theme';
import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

interface TextButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  color?: ColorName;
  /** Where the text sits inside a touch target that is wider than it. */
  align?: 'left' | 'center' | 'right';
}

/** A secondary action, set as a label. */
export function TextButton({
  label,
  color = 'textPrimary',
  align = 'center',
  ...touchableProps
}: TextButtonProps) {
  return (
    <Touchable aria-label={label} {...touchableProps}>
      <AppText
        variant="label"
        color={touchableProps.disabled ? 'inactive' : color}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={{ textAlign: align }}
      >
        {label}
      </AppText>
    </Touchable>
  );
}
