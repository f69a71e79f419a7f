import { AppText } from '../../components/AppText';
import { FormRow, FormSection } from '../../components/FormSection';
import { NumberField } from '../../components/NumberField';
import { StepButton } from '../../components/StepButton';
import { TextButton } from '../../components/TextButton';
import { Toggle } from '../../components/Toggle';
import { MAX_SEMITONES } from '../../core/pitch';
import { settingsEdited } from '../../store/editorActions';
import {
  selectInvalidEntry,
  selectSettings,
} from '../../store/editorSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  changeSemitones,
  setPitchPercent,
  setSemitones,
} from '../../store/keyThunks';
import { GuideLink } from '../editor/GuideLink';
import { PrimaryValue } from '../editor/PrimaryValue';
import { getKeyDisplay } from './keyDisplay';
import { SemitoneRuler } from './SemitoneRuler';
import { SongKeyRow } from './SongKeyRow';

const FINE_STEP_SEMITONES = 0.1;

export function KeyTab() {
  const dispatch = useAppDispatch();
  const { semitones, preserveFormants } = useAppSelector(selectSettings);
  const invalidEntry = useAppSelector(selectInvalidEntry);
  const display = getKeyDisplay(semitones, invalidEntry);
  const isInvalid = display.errorMessage !== null;
  const isLowest = semitones <= -MAX_SEMITONES;
  const isHighest = semitones >= MAX_SEMITONES;

  return (
    <>
      <PrimaryValue
        label={display.label}
        errorMessage={display.errorMessage}
        decrement={
          <StepButton
            variant="outlined"
            text="−1"
            label="One semitone down"
            disabled={isLowest}
            onStep={group => dispatch(changeSemitones(-1, group))}
          />
        }
        field={
          <NumberField
            label="Semitones"
            variant="display"
            align="center"
            isSigned
            text={display.semitonesText}
            isInvalid={isInvalid}
            onCommit={(value, group) => dispatch(setSemitones(value, group))}
          />
        }
        increment={
          <StepButton
            variant="outlined"
            text="+1"
            label="One semitone up"
            disabled={isHighest}
            onStep={group => dispatch(changeSemitones(1, group))}
          />
        }
        ruler={<SemitoneRuler semitones={semitones} />}
      />
      <FormSection>
        <FormRow
          label="Fine"
          accessory={
            <TextButton
              label="Reset"
              aria-label="Reset key"
              color="textSecondary"
              align="right"
              disabled={semitones === 0 && !isInvalid}
              onPress={() => dispatch(settingsEdited({ semitones: 0 }))}
            />
          }
        >
          <StepButton
            variant="heading"
            text="−0.1"
            label="Ten cents down"
            disabled={isLowest}
            onStep={group =>
              dispatch(changeSemitones(-FINE_STEP_SEMITONES, group))
            }
          />
          <StepButton
            variant="heading"
            text="+0.1"
            label="Ten cents up"
            disabled={isHighest}
            onStep={group =>
              dispatch(changeSemitones(FINE_STEP_SEMITONES, group))
            }
          />
        </FormRow>
        <FormRow label="Percent">
          <NumberField
            label="Pitch percentage"
            variant="heading"
            isSigned
            text={display.percentText}
            isInvalid={isInvalid}
            onCommit={(percent, group) =>
              dispatch(setPitchPercent(percent, group))
            }
          />
        </FormRow>
        <SongKeyRow />
        <FormRow
          label="Voice"
          note="Keeps the singer’s character."
          accessory={
            <Toggle
              label="Natural voice"
              isOn={preserveFormants}
              onChange={isOn =>
                dispatch(settingsEdited({ preserveFormants: isOn }))
              }
            />
          }
        >
          <AppText variant="heading">Natural voice</AppText>
        </FormRow>
      </FormSection>
      <GuideLink guideId="key" text="How Key works" />
    </>
  );
}
