import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import {
  describeKey,
  type KeyMode,
  type MusicalKey,
} from '../../core/musicalKey';
import { SEMITONES_PER_OCTAVE } from '../../core/pitch';
import {
  COMPACT_MAX_FONT_SCALE,
  CORNER_RADIUS,
  createThemedStyles,
  LINE_WIDTH,
  SPACING,
} from '../../theme';
import { KeyName } from './KeyName';

const TONICS = Array.from(
  { length: SEMITONES_PER_OCTAVE },
  (_, tonic) => tonic,
);
const CELL_HEIGHT = 60;

interface KeyGridProps {
  /** For screen readers. */
  label: string;
  mode: KeyMode;
  selectedTonic: number | null;
  getCaption?(tonic: number): string;
  onSelect(key: MusicalKey): void;
}

export function KeyGrid({
  label,
  mode,
  selectedTonic,
  getCaption,
  onSelect,
}: KeyGridProps) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {TONICS.map(tonic => {
        const key = { tonic, mode };
        const isSelected = tonic === selectedTonic;
        return (
          <Touchable
            key={tonic}
            role="radio"
            aria-label={describeKey(key)}
            aria-checked={isSelected}
            onPress={() => onSelect(key)}
            style={[styles.cell, isSelected && styles.selectedCell]}
          >
            <KeyName
              musicalKey={key}
              showsMode={false}
              color={isSelected ? 'background' : 'textPrimary'}
            />
            {getCaption && (
              <AppText
                variant="label"
                color={isSelected ? 'inverseSecondary' : 'textSecondary'}
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              >
                {getCaption(tonic)}
              </AppText>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: {
    flexBasis: '22%',
    flexGrow: 1,
    minHeight: CELL_HEIGHT,
    alignItems: 'center',
    borderWidth: LINE_WIDTH,
    borderColor: colors.divider,
    borderRadius: CORNER_RADIUS,
  },
  selectedCell: {
    backgroundColor: colors.textPrimary,
    borderColor: colors.textPrimary,
  },
}));
