import initializeCanvasKit from 'canvaskit-wasm';
import { GRID_SIZE, LOGO_PATH, VISIBLE_SIZE } from './logo.mjs';

const canvasKit = await initializeCanvasKit();

/** Returns a square PNG. With a `backgroundColor` it has no alpha channel, as the App Store requires. */
export function renderLogo({ sizePx, color, backgroundColor }) {
  const surface = canvasKit.MakeSurface(sizePx, sizePx);
  const canvas = surface.getCanvas();
  canvas.clear(canvasKit.parseColorString(backgroundColor ?? '#00000000'));

  const scale = sizePx / VISIBLE_SIZE;
  const offset = (VISIBLE_SIZE - GRID_SIZE) / 2;
  canvas.scale(scale, scale);
  canvas.translate(offset, offset);
  const paint = new canvasKit.Paint();
  paint.setAntiAlias(true);
  paint.setColor(canvasKit.parseColorString(color));
  canvas.drawPath(canvasKit.Path.MakeFromSVGString(LOGO_PATH), paint);

  const { Opaque, Unpremul } = canvasKit.AlphaType;
  const imageInfo = {
    width: sizePx,
    height: sizePx,
    colorType: canvasKit.ColorType.RGBA_8888,
    colorSpace: canvasKit.ColorSpace.SRGB,
    alphaType: Unpremul,
  };
  const pixels = canvas.readPixels(0, 0, imageInfo);
  return canvasKit
    .MakeImage(
      { ...imageInfo, alphaType: backgroundColor ? Opaque : Unpremul },
      pixels,
      pixels.length / sizePx,
    )
    .encodeToBytes();
}
