/** Android's adaptive icon grid. A launcher shows at most its central VISIBLE_SIZE. */
export const GRID_SIZE = 108;
export const VISIBLE_SIZE = 72;

const CENTER = GRID_SIZE / 2;
const WAVEFORM_LEFT = 29.6;
const WAVEFORM_BAR_WIDTH = 1.9;
const WAVEFORM_BAR_SPACING = 4.5;
const WAVEFORM_BAR_HEIGHTS = [5, 13, 25, 32, 16, 22, 8];
const BAR_LINE_HEIGHT = 38;
const DOT_CENTER_X = 63.7;
const DOT_OFFSET_Y = 5.2;
const DOT_RADIUS = 2.1;

function formatBar(left, width, height) {
  return `M${left.toFixed(1)},${CENTER - height / 2}h${width}v${height}h${-width}z`;
}

/** SVG path data. */
export function formatDisc(centerX, centerY, radius) {
  const arc = `a${radius},${radius} 0 1 1`;
  return `M${centerX},${(centerY - radius).toFixed(1)}${arc} 0,${2 * radius}${arc} 0,${-2 * radius}z`;
}

/** A waveform that ends at a repeat sign, as SVG path data on the grid. */
export const LOGO_PATH = [
  ...WAVEFORM_BAR_HEIGHTS.map((height, index) =>
    formatBar(
      WAVEFORM_LEFT + index * WAVEFORM_BAR_SPACING,
      WAVEFORM_BAR_WIDTH,
      height,
    ),
  ),
  formatDisc(DOT_CENTER_X, CENTER - DOT_OFFSET_Y, DOT_RADIUS),
  formatDisc(DOT_CENTER_X, CENTER + DOT_OFFSET_Y, DOT_RADIUS),
  formatBar(68.2, 1.3, BAR_LINE_HEIGHT),
  formatBar(71.7, 4.4, BAR_LINE_HEIGHT),
].join('');
