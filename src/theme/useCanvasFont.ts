import { useFont, type SkFont } from '@shopify/react-native-skia';
import serifFontAsset from '../../assets/fonts/CMUSerif-Roman.ttf';
import monoFontAsset from '../../assets/fonts/IBMPlexMono-Regular.ttf';

const CANVAS_FONTS = {
  axis: { asset: monoFontAsset, size: 10 },
  heading: { asset: serifFontAsset, size: 19 },
  display: { asset: serifFontAsset, size: 46 },
};

export type CanvasFontVariant = keyof typeof CANVAS_FONTS;

/** A font for text on a Skia canvas. Null until it has loaded. */
export function useCanvasFont(
  variant: CanvasFontVariant = 'axis',
): SkFont | null {
  const { asset, size } = CANVAS_FONTS[variant];
  return useFont(asset, size);
}
