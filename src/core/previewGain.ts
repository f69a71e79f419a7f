import type { RenderSettings } from './editSettings';
import { convertDbToGain, getInitialGain } from './gain';
import { createStretchPlan } from './stretchPlan';

/** The typical rise of the peak through the stage. limitPreviewGain handles any excess. */
const STRETCH_HEADROOM_DB = 3;

/** The gain that an export would use, with the rendered peak estimated from `sourcePeak`. */
export function estimatePreviewGain(
  sourcePeak: number,
  render: RenderSettings,
  normalize: boolean,
): number {
  const isStretched = createStretchPlan(render).passes.length > 0;
  const headroom = convertDbToGain(isStretched ? STRETCH_HEADROOM_DB : 0);
  return getInitialGain({ renderedPeak: sourcePeak * headroom, normalize });
}

/** Lowers `gain` as far as a block that peaks at `blockPeak` needs to stay within −1 dBFS. */
export function limitPreviewGain(gain: number, blockPeak: number): number {
  return (
    gain * getInitialGain({ renderedPeak: gain * blockPeak, normalize: false })
  );
}
