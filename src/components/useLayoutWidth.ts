import { useCallback, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { PAGE_MARGIN } from '../theme';

/** A view's width and its onLayout handler. Until the first layout it is the page's content width. */
export function useLayoutWidth(): [number, (event: LayoutChangeEvent) => void] {
  const windowWidth = useWindowDimensions().width;
  const [measuredWidth, setMeasuredWidth] = useState(0);
  const handleLayout = useCallback(
    (event: LayoutChangeEvent) =>
      setMeasuredWidth(event.nativeEvent.layout.width),
    [],
  );
  return [measuredWidth || windowWidth - 2 * PAGE_MARGIN, handleLayout];
}
