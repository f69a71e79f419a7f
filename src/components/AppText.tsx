import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  MAX_FONT_SCALES,
  TEXT_STYLES,
  useColors,
  type ColorName,
  type TextVariant,
} from '../theme';

interface AppTextProps extends TextProps {
  variant: TextVariant;
  /** Labels and captions default to `textSecondary`, everything else to `textPrimary`. */
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant,
  color,
  isCentered = false,
  style,
  ...textProps
}: AppTextProps) {
  const colors = useColors();
  const defaultColor =
    variant === 'label' || variant === 'caption'
      ? 'textSecondary'
      : 'textPrimary';
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[
        styles.text,
        TEXT_STYLES[variant],
        { color: colors[color ?? defaultColor] },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { includeFontPadding: false },
  centered: { textAlign: 'center' },
});
