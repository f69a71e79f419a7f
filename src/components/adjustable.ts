import type { ViewProps } from 'react-native';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** The props that let a screen reader read a draggable view and step it up (+1) or down (−1). */
export function getAdjustableProps(
  label: string,
  valueText: string,
  onAdjust: (direction: 1 | -1) => void,
): ViewProps {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuetext': valueText,
    accessibilityActions: ADJUST_ACTIONS,
    onAccessibilityAction: event =>
      onAdjust(event.nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
