import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import type { EditSettings } from '../../src/core/editSettings';
import { FULL_VIEWPORT } from '../../src/core/viewport';
import {
  createGraphPlot,
  getCanvasPosition,
} from '../../src/features/speedMap/plot';
import { pressButton, selectTab } from './renderApp';

const GRAPH_WIDTH = 366;

/** A time, as a fraction of the track, and a speed in percent. */
type GraphPosition = [timeFraction: number, speedPercent: number];

/** Settings of a 60 s track whose map gives 45.0 s, and whose flat tempo gives 50.0 s. */
export const HELD_MAP_SETTINGS: Partial<EditSettings> = {
  mode: 'speedMap',
  tempoPercent: 120,
  speedPoints: [
    { id: 'a', sourceTimeMs: 0, speedPercent: 100, curve: 'hold' },
    { id: 'b', sourceTimeMs: 30_000, speedPercent: 200, curve: 'hold' },
    { id: 'c', sourceTimeMs: 60_000, speedPercent: 100, curve: 'linear' },
  ],
};

function getGraph() {
  return screen.getByRole('adjustable', { name: /^Point \d+ of/ });
}

/** From the Editor, with Pro. */
export async function openSpeedMap(): Promise<void> {
  await selectTab('Advanced');
  await pressButton('Speed Map');
  await screen.findByText(/of 64 points/);
  fireEvent(getGraph(), 'layout', {
    nativeEvent: { layout: { width: GRAPH_WIDTH } },
  });
  // The plot follows the layout on the next animation frame.
  await new Promise(requestAnimationFrame);
}

function locateOnGraph([timeFraction, speedPercent]: GraphPosition) {
  const { height } = StyleSheet.flatten(getGraph().props.style);
  return getCanvasPosition(
    createGraphPlot({ width: GRAPH_WIDTH, height }, 1, FULL_VIEWPORT),
    { sourceTimeMs: timeFraction, speedPercent },
  );
}

function activateGesture(testID: string, position: GraphPosition) {
  const gesture = createGestureController(testID);
  const touch = { ...locateOnGraph(position) };
  gesture.begin(touch);
  gesture.activate(touch);
  return gesture;
}

export function tapGraph(position: GraphPosition): void {
  activateGesture('speed-graph-tap', position).end();
}

export function longPressGraph(position: GraphPosition): void {
  activateGesture('speed-graph-long-press', position).end();
}

/** Moves a finger through `positions`. Returns the function that lifts it. */
export function startPointDrag(
  start: GraphPosition,
  ...positions: GraphPosition[]
): () => void {
  const gesture = activateGesture('speed-point-drag', start);
  positions.forEach(position => gesture.update({ ...locateOnGraph(position) }));
  return () => gesture.end();
}

export function dragPoint(start: GraphPosition, end: GraphPosition): void {
  startPointDrag(start, end)();
}
