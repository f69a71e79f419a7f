import { useState } from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import {
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  FULL_VIEWPORT,
  panViewport,
  zoomViewport,
  type Viewport,
} from '../../core/viewport';
import { TRANSITION } from '../../theme';

/** The shortest span that zooming shows. */
const MIN_VISIBLE_MS = 2000;

export interface ViewportControl {
  viewport: SharedValue<Viewport>;
  minSpan: number;
  isZoomed: boolean;
  animateTo(viewport: Viewport): void;
}

export function useViewport(durationMs: number): ViewportControl {
  const viewport = useSharedValue(FULL_VIEWPORT);
  const [isZoomed, setIsZoomed] = useState(false);
  useAnimatedReaction(
    () => viewport.value.span < 1,
    (isNowZoomed, wasZoomed) => {
      if (isNowZoomed !== wasZoomed) {
        scheduleOnRN(setIsZoomed, isNowZoomed);
      }
    },
  );
  return {
    viewport,
    minSpan: Math.min(1, MIN_VISIBLE_MS / durationMs),
    isZoomed,
    animateTo({ start, span }) {
      viewport.value = withTiming({ start, span }, TRANSITION);
    },
  };
}

/** Two fingers zoom and pan a view of `width`. */
export function useViewportGesture(
  { viewport, minSpan }: ViewportControl,
  width: number,
) {
  const pinch = usePinchGesture({
    testID: 'viewport-pinch',
    onUpdate: event => {
      viewport.value = zoomViewport(
        viewport.value,
        event.scaleChange,
        event.focalX / width,
        minSpan,
      );
    },
  });
  const pan = usePanGesture({
    minPointers: 2,
    averageTouches: true,
    onUpdate: event => {
      viewport.value = panViewport(viewport.value, event.changeX / width);
    },
  });
  return useSimultaneousGestures(pinch, pan);
}
