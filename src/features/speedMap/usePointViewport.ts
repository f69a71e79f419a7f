import { useEffect } from 'react';
import { useLatestRef } from '../../components/useLatestRef';
import { clamp } from '../../core/clamp';
import { createViewport, FULL_VIEWPORT } from '../../core/viewport';
import { selectOpenProject } from '../../store/editorSelectors';
import { useAppSelector } from '../../store/hooks';
import {
  selectDraftPoints,
  selectSelectedPointIndex,
} from '../../store/speedMapDraft';
import { useViewport } from '../waveform/useViewport';

/** Zooming shows this many times the distance to the nearest neighbour, which separates their touch targets. */
const ZOOMED_GAP_COUNT = 6;
const MAX_ZOOMED_SPAN = 0.25;

/** The graph's zoom, which keeps a newly selected point in view. */
export function usePointViewport() {
  const { sourceDurationMs } = useAppSelector(selectOpenProject);
  const points = useAppSelector(selectDraftPoints);
  const point = points[useAppSelector(selectSelectedPointIndex)];
  const viewportControl = useViewport(sourceDurationMs);
  const { viewport, minSpan, isZoomed, animateTo } = viewportControl;
  const pointFraction = point.sourceTimeMs / sourceDurationMs;

  function centerOnPoint(span: number) {
    animateTo(createViewport(pointFraction - span / 2, span));
  }

  function zoomToPoint() {
    const gapsMs = points
      .filter(other => other !== point)
      .map(other => Math.abs(other.sourceTimeMs - point.sourceTimeMs));
    const span = (ZOOMED_GAP_COUNT * Math.min(...gapsMs)) / sourceDurationMs;
    centerOnPoint(clamp(Math.min(span, MAX_ZOOMED_SPAN), minSpan, 1));
  }

  const revealPointRef = useLatestRef(() => {
    const { start, span } = viewport.value;
    if (pointFraction < start || pointFraction > start + span) {
      centerOnPoint(span);
    }
  });
  useEffect(() => revealPointRef.current(), [point.id, revealPointRef]);

  return {
    viewportControl,
    toggleZoom: isZoomed ? () => animateTo(FULL_VIEWPORT) : zoomToPoint,
  };
}
