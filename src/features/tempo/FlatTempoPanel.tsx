import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { DurationField } from '../../components/DurationField';
import { FormRow, FormSection } from '../../components/FormSection';
import { NumberField } from '../../components/NumberField';
import { StepButton } from '../../components/StepButton';
import { TextButton } from '../../components/TextButton';
import { formatDuration, MS_PER_SECOND } from '../../core/duration';
import { getFlatDurationMs } from '../../core/editSettings';
import {
  getTargetRange,
  MAX_TEMPO_PERCENT,
  MIN_TEMPO_PERCENT,
} from '../../core/tempo';
import {
  selectInvalidEntry,
  selectOpenProject,
  selectSettings,
} from '../../store/editorSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  changeTargetDuration,
  changeTempoPercent,
  setTargetDuration,
  setTempoPercent,
} from '../../store/tempoThunks';
import { PrimaryValue } from '../editor/PrimaryValue';
import { DurationRuler } from './DurationRuler';
import { getTempoDisplay } from './tempoDisplay';

const PRACTICE_STEP_PERCENT = 5;

export function FlatTempoPanel() {
  const dispatch = useAppDispatch();
  const project = useAppSelector(selectOpenProject);
  const settings = useAppSelector(selectSettings);
  const invalidEntry = useAppSelector(selectInvalidEntry);
  const display = getTempoDisplay(project, settings, invalidEntry);
  const isInvalid = display.errorMessage !== null;
  const isUntouched =
    settings.targetDurationMs === null &&
    settings.tempoPercent === 100 &&
    !isInvalid;
  const storedDurationMs = getFlatDurationMs(project, settings);
  const { minMs, maxMs } = getTargetRange(project.sourceDurationMs);

  return (
    <View>
      <PrimaryValue
        label="Target duration"
        errorMessage={display.errorMessage}
        decrement={
          <StepButton
            variant="outlined"
            text="−1 s"
            label="One second shorter"
            disabled={storedDurationMs <= minMs}
            onStep={group =>
              dispatch(changeTargetDuration(-MS_PER_SECOND, group))
            }
          />
        }
        field={
          <DurationField
            label="Target duration"
            variant="display"
            durationMs={display.durationMs}
            showsTenths={display.showsTenths}
            isInvalid={isInvalid}
            onCommit={(durationMs, group) =>
              dispatch(setTargetDuration(durationMs, group))
            }
          />
        }
        increment={
          <StepButton
            variant="outlined"
            text="+1 s"
            label="One second longer"
            disabled={storedDurationMs >= maxMs}
            onStep={group =>
              dispatch(changeTargetDuration(MS_PER_SECOND, group))
            }
          />
        }
        ruler={
          <DurationRuler
            sourceDurationMs={project.sourceDurationMs}
            targetDurationMs={storedDurationMs}
          />
        }
      />
      <FormSection>
        <FormRow
          label="Original"
          accessory={
            <TextButton
              label="Reset"
              aria-label="Reset tempo"
              color="textSecondary"
              align="right"
              disabled={isUntouched}
              onPress={() => dispatch(setTempoPercent(100))}
            />
          }
        >
          <AppText variant="heading">
            {formatDuration(project.sourceDurationMs)}
          </AppText>
        </FormRow>
        <FormRow
          label="Tempo"
          note={display.note}
          accessory={
            <>
              <StepButton
                variant="mono"
                text="−5%"
                label="Five percent slower"
                disabled={settings.tempoPercent <= MIN_TEMPO_PERCENT}
                onStep={group =>
                  dispatch(changeTempoPercent(-PRACTICE_STEP_PERCENT, group))
                }
              />
              <StepButton
                variant="trailing"
                text="+5%"
                label="Five percent faster"
                disabled={settings.tempoPercent >= MAX_TEMPO_PERCENT}
                onStep={group =>
                  dispatch(changeTempoPercent(PRACTICE_STEP_PERCENT, group))
                }
              />
            </>
          }
        >
          <NumberField
            label="Tempo percentage"
            variant="heading"
            text={display.percentText}
            isInvalid={isInvalid}
            onCommit={(percent, group) =>
              dispatch(setTempoPercent(percent, group))
            }
          />
        </FormRow>
      </FormSection>
    </View>
  );
}
