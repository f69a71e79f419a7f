import { clamp } from '../../../core/clamp';
import { drawFinger, type Painter, type Point } from './painter';

/** All scene times are in seconds. */
const FINGER_FADE_SECONDS = 0.3;
const TAP_HOLD_SECONDS = 0.1;

export interface Scene {
  durationSeconds: number;
  /** In order. Each stays until the next starts. */
  captions: { startSeconds: number; text: string }[];
  /** A worklet that draws the frame at `seconds`. */
  drawFrame(painter: Painter, seconds: number): void;
  /** Draws the list icon, 64 by 48. */
  drawIcon(painter: Painter): void;
}

/** From 0 at `startSeconds` to 1 at `endSeconds`, at a constant rate. */
export function getProgress(
  seconds: number,
  startSeconds: number,
  endSeconds: number,
): number {
  'worklet';
  return clamp((seconds - startSeconds) / (endSeconds - startSeconds), 0, 1);
}

/** As getProgress, starting and ending gently. */
export function getEasedProgress(
  seconds: number,
  startSeconds: number,
  endSeconds: number,
): number {
  'worklet';
  return (
    (1 - Math.cos(Math.PI * getProgress(seconds, startSeconds, endSeconds))) / 2
  );
}

/** A finger that touches down at `startSeconds` and lifts at `endSeconds`. */
export function drawTouch(
  painter: Painter,
  seconds: number,
  point: Point,
  startSeconds: number,
  endSeconds: number,
): void {
  'worklet';
  const opacity =
    getProgress(seconds, startSeconds - FINGER_FADE_SECONDS, startSeconds) -
    getProgress(seconds, endSeconds, endSeconds + FINGER_FADE_SECONDS);
  if (opacity > 0) {
    drawFinger(painter, point, opacity);
  }
}

export function drawTap(
  painter: Painter,
  seconds: number,
  point: Point,
  tapSeconds: number,
): void {
  'worklet';
  drawTouch(painter, seconds, point, tapSeconds - TAP_HOLD_SECONDS, tapSeconds);
}

export function getCaption(
  captions: Scene['captions'],
  seconds: number,
): string {
  'worklet';
  return captions.reduce((current, caption) =>
    caption.startSeconds <= seconds ? caption : current,
  ).text;
}
