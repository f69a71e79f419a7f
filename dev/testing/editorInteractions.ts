import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import type { EditSettings } from '../../src/core/editSettings';
import { selectEntries } from '../../src/projects/projectRepository';
import { measureFrequencyHz } from '../media/samples';
import type { TestServices } from './createTestServices';

const PULL_FRAME_COUNT = 4096;

/** Replaces the text of an input and presses the keyboard's return key. */
export async function enterValue(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  fireEvent(screen.getByLabelText(label), 'submitEditing');
}

export async function enterTargetDuration(
  minutes: string,
  seconds: string,
): Promise<void> {
  await enterValue('Target duration, minutes', minutes);
  await enterValue('Target duration, seconds', seconds);
}

export function getInputText(label: string): string {
  return screen.getByLabelText(label).props.value;
}

export function getTargetDurationText(): string {
  return `${getInputText('Target duration, minutes')}:${getInputText('Target duration, seconds')}`;
}

export async function pressSwitch(name: string): Promise<void> {
  await userEvent.press(await screen.findByRole('switch', { name }));
}

/** As a screen reader's swipe up or down does. */
export function adjustSlider(
  name: string,
  actionName: 'increment' | 'decrement',
): void {
  fireEvent(screen.getByRole('adjustable', { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

/** The newest project's settings, as the database has them. */
export async function readStoredSettings(
  services: TestServices,
): Promise<EditSettings> {
  const [{ settings }] = await selectEntries(await services.openDatabase());
  return settings;
}

/** Advances the output's clock until it plays a tone within 1% of `frequencyHz`. */
export async function waitForOutputTone(
  { audioOutput }: TestServices,
  frequencyHz: number,
): Promise<void> {
  await waitFor(() => {
    const { left } = audioOutput.pullFrames(PULL_FRAME_COUNT);
    expect(Math.abs(measureFrequencyHz(left) / frequencyHz - 1)).toBeLessThan(
      0.01,
    );
  });
}
