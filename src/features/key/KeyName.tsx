import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { spellKey, type MusicalKey } from '../../core/musicalKey';
import type { ColorName } from '../../theme';

const ACCIDENTAL_SIZE = 19;

interface KeyNameProps {
  musicalKey: MusicalKey;
  showsMode?: boolean;
  color?: ColorName;
}

/** The text fonts have no flat or sharp sign, so the accidental is an icon. */
export function KeyName({ musicalKey, showsMode = true, color }: KeyNameProps) {
  const { letter, accidental } = spellKey(musicalKey);
  return (
    <View style={styles.name}>
      <AppText variant="heading" color={color}>
        {letter}
      </AppText>
      {accidental && (
        <View style={styles.accidental}>
          <Icon
            name={`music-accidental-${accidental}`}
            size={ACCIDENTAL_SIZE}
            color={color}
          />
        </View>
      )}
      {showsMode && (
        <AppText variant="heading" color={color} style={styles.mode}>
          {musicalKey.mode}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  name: { flexDirection: 'row' },
  // The glyphs fill only the middle of the icon's square.
  accidental: { marginLeft: -4, marginRight: -6, marginTop: -1 },
  mode: { marginLeft: 5 },
});
