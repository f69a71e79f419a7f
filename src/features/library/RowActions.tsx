import { View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import {
  COMPACT_MAX_FONT_SCALE,
  createThemedStyles,
  SPACING,
} from '../../theme';

const ACTION_WIDTH = 80;

export type ProjectAction = 'rename' | 'delete';

export const PROJECT_ACTIONS: { name: ProjectAction; label: string }[] = [
  { name: 'rename', label: 'Rename' },
  { name: 'delete', label: 'Delete' },
];

const ICONS: Record<ProjectAction, IconName> = {
  rename: 'pencil-outline',
  delete: 'trash-can-outline',
};

interface RowActionsProps {
  /** While the row covers them, screen readers use its accessibility actions. */
  isRevealed: boolean;
  onPress(action: ProjectAction): void;
}

/** The buttons behind a swiped row. */
export function RowActions({ isRevealed, onPress }: RowActionsProps) {
  const styles = useStyles();
  return (
    <View aria-hidden={!isRevealed} style={styles.actions}>
      {PROJECT_ACTIONS.map(({ name, label }) => {
        const color = name === 'delete' ? 'background' : 'textPrimary';
        return (
          <Pressable
            key={name}
            accessibilityRole="button"
            accessibilityLabel={label}
            onPress={() => onPress(name)}
            style={({ pressed }) => [
              styles.action,
              styles[name],
              pressed && styles.pressed,
            ]}
          >
            <Icon name={ICONS[name]} color={color} />
            <AppText
              variant="label"
              color={color}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  actions: { flexDirection: 'row' },
  action: {
    width: ACTION_WIDTH,
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  rename: { backgroundColor: colors.surface },
  delete: { backgroundColor: colors.error },
  pressed: { opacity: 0.7 },
}));
