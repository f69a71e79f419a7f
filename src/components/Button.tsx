import { View } from 'react-native';
import {
  BUTTON_HEIGHT,
  COMPACT_MAX_FONT_SCALE,
  CORNER_RADIUS,
  createThemedStyles,
  LINE_WIDTH,
  SPACING,
  type ColorName,
} from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'filled' | 'outlined' | 'destructive';

const CONTENT_COLORS: Record<ButtonVariant, ColorName> = {
  filled: 'background',
  outlined: 'textPrimary',
  destructive: 'background',
};
const COMPACT_HEIGHT = 38;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  /** The smaller size for a top bar. The touch target keeps its minimum size. */
  isCompact?: boolean;
}

export function Button({
  label,
  variant = 'filled',
  icon,
  isCompact = false,
  ...touchableProps
}: ButtonProps) {
  const styles = useStyles();
  const isDisabled = touchableProps.disabled === true;
  const contentColor = isDisabled ? 'inactive' : CONTENT_COLORS[variant];
  return (
    <Touchable aria-label={label} {...touchableProps}>
      <View
        style={[
          styles.box,
          isDisabled ? styles.disabled : styles[variant],
          isCompact && styles.compactBox,
        ]}
      >
        {icon && <Icon name={icon} size={20} color={contentColor} />}
        <AppText
          variant="heading"
          color={contentColor}
          isCentered
          style={[styles.label, isCompact && styles.compactLabel]}
          {...(isCompact && { maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE })}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: {
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderRadius: CORNER_RADIUS,
  },
  compactBox: { minHeight: COMPACT_HEIGHT, paddingHorizontal: SPACING.md },
  filled: { backgroundColor: colors.textPrimary },
  outlined: { borderWidth: LINE_WIDTH, borderColor: colors.divider },
  destructive: { backgroundColor: colors.error },
  disabled: { backgroundColor: colors.surface },
  label: { flexShrink: 1 },
  compactLabel: { fontSize: 17, lineHeight: 22 },
}));
