import { useState } from 'react';
import { View, type LayoutRectangle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import {
  BUTTON_HEIGHT,
  COMPACT_MAX_FONT_SCALE,
  CORNER_RADIUS,
  createThemedStyles,
  FLOATING_SHADOW,
  LINE_WIDTH,
  SPACING,
  TRANSITION,
} from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const APPEARANCES = {
  inline: {
    groupRole: 'radiogroup',
    textVariant: 'heading',
    selectedColor: 'textPrimary',
    unselectedColor: 'textSecondary',
    underlineGap: 0,
  },
  menu: {
    groupRole: 'tablist',
    textVariant: 'label',
    selectedColor: 'background',
    unselectedColor: 'inverseSecondary',
    underlineGap: 5,
  },
} as const;

export interface Segment<Value> {
  value: Value;
  text: string;
  /** For screen readers, when `text` alone is unclear. */
  label?: string;
}

interface SegmentedControlProps<Value> {
  /** For screen readers. */
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  /** `menu` is the inverted, floating tab bar. */
  variant?: keyof typeof APPEARANCES;
  onChange(value: NoInfer<Value>): void;
}

type LayoutsByIndex = Record<number, LayoutRectangle | undefined>;

function Underline({
  x,
  y,
  width,
  isInverted,
}: {
  x: number;
  y: number;
  width: number;
  isInverted: boolean;
}) {
  const styles = useStyles();
  const position = useAnimatedStyle(() => ({
    top: y,
    left: withTiming(x, TRANSITION),
    width: withTiming(width, TRANSITION),
  }));
  return (
    <Animated.View
      style={[
        styles.underline,
        isInverted && styles.invertedUnderline,
        position,
      ]}
    />
  );
}

export function SegmentedControl<Value extends string | number>({
  label,
  segments,
  value,
  variant = 'inline',
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const appearance = APPEARANCES[variant];
  const [targetLayouts, setTargetLayouts] = useState<LayoutsByIndex>({});
  const [textLayouts, setTextLayouts] = useState<LayoutsByIndex>({});
  const selectedIndex = segments.findIndex(segment => segment.value === value);
  const targetLayout = targetLayouts[selectedIndex];
  const textLayout = textLayouts[selectedIndex];

  return (
    <View
      role={appearance.groupRole}
      aria-label={label}
      style={styles[variant]}
    >
      {segments.map((segment, index) => {
        const isSelected = index === selectedIndex;
        return (
          <Touchable
            key={segment.value}
            {...(variant === 'menu'
              ? { role: 'tab', 'aria-selected': isSelected }
              : { role: 'radio', 'aria-checked': isSelected })}
            aria-label={segment.label ?? segment.text}
            onPress={() => onChange(segment.value)}
            onLayout={({ nativeEvent: { layout } }) =>
              setTargetLayouts(layouts => ({ ...layouts, [index]: layout }))
            }
            style={
              variant === 'menu' ? styles.menuSegment : styles.inlineSegment
            }
          >
            <AppText
              variant={appearance.textVariant}
              color={
                isSelected
                  ? appearance.selectedColor
                  : appearance.unselectedColor
              }
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              onLayout={({ nativeEvent: { layout } }) =>
                setTextLayouts(layouts => ({ ...layouts, [index]: layout }))
              }
            >
              {segment.text}
            </AppText>
          </Touchable>
        );
      })}
      {targetLayout && textLayout && (
        <Underline
          x={targetLayout.x + textLayout.x}
          y={
            targetLayout.y +
            textLayout.y +
            textLayout.height +
            appearance.underlineGap
          }
          width={textLayout.width}
          isInverted={variant === 'menu'}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  inline: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1 },
  inlineSegment: {
    alignItems: 'flex-start',
    paddingRight: SPACING.lg - SPACING.xs,
  },
  menu: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.textPrimary,
    boxShadow: FLOATING_SHADOW,
  },
  menuSegment: {
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACING.lg,
    alignItems: 'center',
  },
  underline: {
    position: 'absolute',
    height: LINE_WIDTH,
    backgroundColor: colors.textPrimary,
    pointerEvents: 'none',
  },
  invertedUnderline: { backgroundColor: colors.background },
}));
