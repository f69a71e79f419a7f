import { useState } from 'react';
import {
  useAnimatedReaction,
  type DerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Renders the calling component only when the text changes, however often its inputs do. */
export function useDerivedText(
  text: DerivedValue<string>,
  initialText: string,
): string {
  const [currentText, setCurrentText] = useState(initialText);
  useAnimatedReaction(
    () => text.value,
    (nextText, previousText) => {
      if (nextText !== previousText) {
        scheduleOnRN(setCurrentText, nextText);
      }
    },
  );
  return currentText;
}
