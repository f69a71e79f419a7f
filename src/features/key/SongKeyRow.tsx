import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FormRow } from '../../components/FormSection';
import { Sheet } from '../../components/Sheet';
import { Touchable } from '../../components/Touchable';
import { describeKey, transposeKey } from '../../core/musicalKey';
import {
  selectOpenProject,
  selectOriginalKey,
  selectSettings,
} from '../../store/editorSelectors';
import { useAppSelector } from '../../store/hooks';
import { createThemedStyles, LINE_WIDTH } from '../../theme';
import { KeyName } from './KeyName';
import { KeyPicker } from './KeyPicker';

/** The song's key and where the shift takes it. A tap opens the picker. */
export function SongKeyRow() {
  const styles = useStyles();
  const originalKey = useAppSelector(selectOriginalKey);
  const semitones = useAppSelector(state => selectSettings(state).semitones);
  const isEstimating = useAppSelector(
    state => selectOpenProject(state).keyEstimate === null,
  );
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const shiftedKey =
    originalKey && Math.abs(semitones) >= 0.5
      ? transposeKey(originalKey, semitones)
      : null;
  const unknownKeyText = isEstimating ? 'Listening…' : 'Set key';
  const keyNames = [originalKey, shiftedKey].flatMap(key =>
    key ? describeKey(key) : [],
  );

  return (
    <FormRow label="Key">
      <Touchable
        aria-label={
          originalKey ? `Key: ${keyNames.join(' to ')}` : unknownKeyText
        }
        onPress={() => setIsPickerVisible(true)}
        style={styles.button}
      >
        <View style={styles.value}>
          {originalKey ? (
            <KeyName musicalKey={originalKey} />
          ) : (
            <AppText
              variant="heading"
              color={isEstimating ? 'textSecondary' : 'textPrimary'}
            >
              {unknownKeyText}
            </AppText>
          )}
          {shiftedKey && (
            <>
              <AppText variant="heading">→</AppText>
              <KeyName musicalKey={shiftedKey} />
            </>
          )}
        </View>
      </Touchable>
      <Sheet
        isVisible={isPickerVisible}
        title="Key"
        onRequestClose={() => setIsPickerVisible(false)}
      >
        <KeyPicker onDone={() => setIsPickerVisible(false)} />
      </Sheet>
    </FormRow>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: { flexShrink: 1 },
  value: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 5,
    borderBottomWidth: LINE_WIDTH,
    borderColor: colors.textPrimary,
  },
}));
