import { ClipOp, Skia, type SkCanvas } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { Image, PixelRatio, StyleSheet, View } from 'react-native';
import {
  BAR_PITCH,
  createBarsPath,
  createFillPaint,
  getBarCount,
} from '../../components/drawing';
import { useLayoutWidth } from '../../components/useLayoutWidth';
import { getResultOutline } from '../../core/thumbnail';
import type { TimeMap } from '../../core/timeMap';
import { LINE_WIDTH, useColors, type Colors } from '../../theme';

export const THUMBNAIL_HEIGHT = 32;
const END_LINE_HEIGHT = 20;
const END_LINE_GAP = 3;
const DOT_PITCH = 4;

interface Thumbnail {
  peaks: number[];
  timeMap: TimeMap;
  width: number;
  colors: Colors;
}

/** The result's bars and end line, on the scale of the longer duration. Dots mark the time removed, grey bars the time added. */
function drawThumbnail(
  canvas: SkCanvas,
  { peaks, timeMap, width, colors }: Thumbnail,
): void {
  const { sourceDurationMs, resultDurationMs } = timeMap;
  const widthPerMs =
    (width - END_LINE_GAP - LINE_WIDTH) /
    Math.max(sourceDurationMs, resultDurationMs);
  const barCount = getBarCount(resultDurationMs * widthPerMs);
  // A whole pitch puts every bar on the pixel grid, so that all have the same width.
  const bounds = {
    x: 0,
    y: 0,
    width: barCount * BAR_PITCH,
    height: THUMBNAIL_HEIGHT,
  };
  const bars = createBarsPath(
    getResultOutline(peaks, timeMap, barCount),
    bounds,
  );
  const primaryPaint = createFillPaint(colors.textPrimary);
  const faintPaint = createFillPaint(colors.inactive);
  const endX = bounds.width + END_LINE_GAP;

  canvas.drawRect(
    Skia.XYWHRect(
      endX,
      (THUMBNAIL_HEIGHT - END_LINE_HEIGHT) / 2,
      LINE_WIDTH,
      END_LINE_HEIGHT,
    ),
    primaryPaint,
  );
  for (let x = endX + DOT_PITCH; x < width; x += DOT_PITCH) {
    canvas.drawRect(
      Skia.XYWHRect(
        x,
        (THUMBNAIL_HEIGHT - LINE_WIDTH) / 2,
        LINE_WIDTH,
        LINE_WIDTH,
      ),
      faintPaint,
    );
  }
  canvas.drawPath(bars, faintPaint);
  canvas.clipRect(
    Skia.XYWHRect(0, 0, sourceDurationMs * widthPerMs, THUMBNAIL_HEIGHT),
    ClipOp.Intersect,
    false,
  );
  canvas.drawPath(bars, primaryPaint);
}

function createThumbnailUri(thumbnail: Thumbnail): string | undefined {
  const surface = Skia.Surface.Make(
    PixelRatio.getPixelSizeForLayoutSize(thumbnail.width),
    PixelRatio.getPixelSizeForLayoutSize(THUMBNAIL_HEIGHT),
  );
  if (!surface) {
    return undefined;
  }
  const canvas = surface.getCanvas();
  canvas.scale(PixelRatio.get(), PixelRatio.get());
  drawThumbnail(canvas, thumbnail);
  const image = surface.makeImageSnapshot();
  const base64 = image.encodeToBase64();
  image.dispose();
  surface.dispose();
  return `data:image/png;base64,${base64}`;
}

/** Drawn once to an image, because a live canvas for each row holds a GPU surface. */
export function ProjectThumbnail({
  peaks,
  timeMap,
}: Pick<Thumbnail, 'peaks' | 'timeMap'>) {
  const colors = useColors();
  const [width, handleLayout] = useLayoutWidth();
  const uri = useMemo(
    () => createThumbnailUri({ peaks, timeMap, width, colors }),
    [peaks, timeMap, width, colors],
  );
  return (
    <View aria-hidden onLayout={handleLayout}>
      <Image
        source={{ uri }}
        fadeDuration={0}
        resizeMode="stretch"
        style={styles.image}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', height: THUMBNAIL_HEIGHT },
});
