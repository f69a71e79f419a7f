import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FormRow, FormSection } from '../../components/FormSection';
import {
  SegmentedControl,
  type Segment,
} from '../../components/SegmentedControl';
import { TextButton } from '../../components/TextButton';
import {
  describeKey,
  getNearestShift,
  transposeKey,
  type KeyMode,
  type MusicalKey,
} from '../../core/musicalKey';
import { formatSignedInteger } from '../../core/pitch';
import { settingsEdited } from '../../store/editorActions';
import { selectOriginalKey, selectSettings } from '../../store/editorSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { setSemitones } from '../../store/keyThunks';
import { SPACING } from '../../theme';
import { KeyGrid } from './KeyGrid';
import { KeyName } from './KeyName';

const MODES: Segment<KeyMode>[] = [
  { value: 'major', text: 'Major' },
  { value: 'minor', text: 'Minor' },
];

function OriginalKeyStep({
  currentKey,
  onSelect,
}: {
  currentKey: MusicalKey | null;
  onSelect(key: MusicalKey): void;
}) {
  const [mode, setMode] = useState(currentKey?.mode ?? 'major');
  return (
    <View style={styles.step}>
      <FormSection>
        <FormRow label="Original" note="Which key is the recording in?">
          <SegmentedControl
            label="Mode"
            segments={MODES}
            value={mode}
            onChange={setMode}
          />
        </FormRow>
      </FormSection>
      <KeyGrid
        label="Original key"
        mode={mode}
        selectedTonic={currentKey?.mode === mode ? currentKey.tonic : null}
        onSelect={onSelect}
      />
    </View>
  );
}

/** Chooses the destination key. The original key is asked for first when it is unknown or wrong. */
export function KeyPicker({ onDone }: { onDone(): void }) {
  const dispatch = useAppDispatch();
  const originalKey = useAppSelector(selectOriginalKey);
  const semitones = useAppSelector(state => selectSettings(state).semitones);
  const isEstimate = useAppSelector(
    state => selectSettings(state).originalKey === null,
  );
  const [isCorrecting, setIsCorrecting] = useState(false);

  if (isCorrecting || !originalKey) {
    return (
      <OriginalKeyStep
        currentKey={originalKey}
        onSelect={key => {
          dispatch(settingsEdited({ originalKey: key }));
          setIsCorrecting(false);
        }}
      />
    );
  }

  return (
    <View style={styles.step}>
      <FormSection>
        <FormRow
          label="Original"
          note={isEstimate ? 'Estimated from the recording.' : 'Set by you.'}
          accessory={
            <TextButton
              label="Change"
              aria-label="Change original key"
              align="right"
              onPress={() => setIsCorrecting(true)}
            />
          }
        >
          <View accessible role="img" aria-label={describeKey(originalKey)}>
            <KeyName musicalKey={originalKey} />
          </View>
        </FormRow>
      </FormSection>
      <AppText variant="label">Move to</AppText>
      <KeyGrid
        label="Destination key"
        mode={originalKey.mode}
        selectedTonic={transposeKey(originalKey, semitones).tonic}
        getCaption={tonic =>
          formatSignedInteger(getNearestShift(originalKey.tonic, tonic))
        }
        onSelect={key => {
          dispatch(setSemitones(getNearestShift(originalKey.tonic, key.tonic)));
          onDone();
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ step: { gap: SPACING.md } });
