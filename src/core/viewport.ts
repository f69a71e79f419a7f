import { clamp } from './clamp';

/** The visible part of a track, as fractions of its duration. */
export interface Viewport {
  start: number;
  span: number;
}

export const FULL_VIEWPORT: Viewport = { start: 0, span: 1 };

export function createViewport(start: number, span: number): Viewport {
  'worklet';
  return { start: clamp(start, 0, 1 - span), span };
}

/** Magnifies by `scale`, keeping the content at `anchor` (a fraction of the view's width) still. */
export function zoomViewport(
  viewport: Viewport,
  scale: number,
  anchor: number,
  minSpan: number,
): Viewport {
  'worklet';
  const span = clamp(viewport.span / scale, minSpan, 1);
  return createViewport(viewport.start + anchor * (viewport.span - span), span);
}

/** Moves the content right by `offset`, a fraction of the view's width. */
export function panViewport(viewport: Viewport, offset: number): Viewport {
  'worklet';
  return createViewport(viewport.start - offset * viewport.span, viewport.span);
}

export function mapTimeToX(
  viewport: Viewport,
  timeMs: number,
  durationMs: number,
  width: number,
): number {
  'worklet';
  return ((timeMs / durationMs - viewport.start) / viewport.span) * width;
}

export function mapXToTime(
  viewport: Viewport,
  x: number,
  durationMs: number,
  width: number,
): number {
  'worklet';
  return clamp(viewport.start + (x / width) * viewport.span, 0, 1) * durationMs;
}
