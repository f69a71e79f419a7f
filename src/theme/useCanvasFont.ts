import { useFont, type SkFont } from '@shopify/react-native-skia';
import monoFontAsset from '../../assets/fonts/IBMPlexMono-Regular.ttf';

const AXIS_FONT_SIZE = 10;

/** The font of axis labels on a Skia canvas. Null until it has loaded. */
export function useCanvasFont(): SkFont | null {
  return useFont(monoFontAsset, AXIS_FONT_SIZE);
}
