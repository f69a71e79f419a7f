import type { Ref } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  View,
  type TextInputProps,
} from 'react-native';
import {
  createThemedStyles,
  LINE_WIDTH,
  MAX_FONT_SCALES,
  MIN_TOUCH_SIZE,
  TEXT_STYLES,
  useColors,
  useIsDarkTheme,
  type TextVariant,
} from '../theme';
import { AppText } from './AppText';

/** Room beside the text for the caret, the next character and a thumb. */
const SIDE_PADDING = 18;
const MAX_NUMBER_LENGTH = 16;

/** The decimal pad of iOS has no minus sign. */
const SIGNED_KEYBOARD_TYPE =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export interface ValueInputProps extends TextInputProps {
  value: string;
  /** For screen readers. */
  label: string;
  variant: TextVariant;
  align?: 'left' | 'center' | 'right';
  isInvalid?: boolean;
  isSigned?: boolean;
  ref?: Ref<TextInput>;
}

/** An underlined number input that is as wide as its text. */
export function ValueInput({
  value,
  label,
  variant,
  align = 'left',
  isInvalid = false,
  isSigned = false,
  ...inputProps
}: ValueInputProps) {
  const styles = useStyles();
  const colors = useColors();
  const isDarkTheme = useIsDarkTheme();
  const color = isInvalid ? colors.error : colors.textPrimary;
  const { fontFamily, fontSize } = TEXT_STYLES[variant];
  return (
    <View style={[styles.container, styles[align]]}>
      <View
        aria-hidden
        style={[
          styles.underline,
          {
            borderColor:
              variant === 'display' && !isInvalid ? colors.inactive : color,
          },
        ]}
      >
        <AppText variant={variant} numberOfLines={1} style={styles.sizingText}>
          {value || '0'}
        </AppText>
      </View>
      <TextInput
        value={value}
        aria-label={label}
        aria-invalid={isInvalid}
        keyboardType={isSigned ? SIGNED_KEYBOARD_TYPE : 'decimal-pad'}
        keyboardAppearance={isDarkTheme ? 'dark' : 'light'}
        returnKeyType="done"
        autoCorrect={false}
        selectTextOnFocus
        maxLength={MAX_NUMBER_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
        selectionColor={colors.inactive}
        cursorColor={colors.textPrimary}
        {...inputProps}
        style={[
          StyleSheet.absoluteFill,
          styles.input,
          { fontFamily, fontSize, color, textAlign: align },
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(() => ({
  container: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1,
    justifyContent: 'center',
  },
  left: { alignItems: 'flex-start', paddingRight: SIDE_PADDING },
  center: { alignItems: 'center', paddingHorizontal: SIDE_PADDING },
  right: { alignItems: 'flex-end', paddingLeft: SIDE_PADDING },
  underline: {
    maxWidth: '100%',
    paddingTop: LINE_WIDTH,
    borderBottomWidth: LINE_WIDTH,
  },
  sizingText: { opacity: 0 },
  input: {
    width: '100%',
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    includeFontPadding: false,
    textAlignVertical: 'center',
  },
}));
