import type { Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import {
  createThemedStyles,
  LINE_WIDTH,
  MAX_FONT_SCALES,
  MIN_TOUCH_SIZE,
  SPACING,
  TEXT_STYLES,
  useColors,
  useIsDarkTheme,
} from '../theme';
import { AppText } from './AppText';

/** Lifts the underline from the edge of the touch target towards the text. */
const UNDERLINE_INSET = 6;

interface TextFieldProps extends TextInputProps {
  /** For screen readers. */
  label: string;
  /** Fixed text after the input, such as a file extension. */
  suffix?: string;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

/** An underlined line of text that fills the available width. */
export function TextField({
  label,
  suffix,
  isInvalid = false,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.container}>
      <View style={[styles.underline, isInvalid && styles.invalidUnderline]} />
      <TextInput
        aria-label={label}
        aria-invalid={isInvalid}
        keyboardAppearance={useIsDarkTheme() ? 'dark' : 'light'}
        returnKeyType="done"
        autoCorrect={false}
        maxFontSizeMultiplier={MAX_FONT_SCALES.heading}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.inactive}
        cursorColor={colors.textPrimary}
        {...inputProps}
        style={styles.input}
      />
      {suffix && <AppText variant="caption">{suffix}</AppText>}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  underline: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: UNDERLINE_INSET,
    height: LINE_WIDTH,
    backgroundColor: colors.textPrimary,
  },
  invalidUnderline: { backgroundColor: colors.error },
  input: {
    flex: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
    paddingVertical: SPACING.sm,
    fontFamily: TEXT_STYLES.heading.fontFamily,
    fontSize: TEXT_STYLES.heading.fontSize,
    color: colors.textPrimary,
    includeFontPadding: false,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
