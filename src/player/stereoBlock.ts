import type { StereoBlock } from '../device/StretchRenderer';

export function getFrameCount(blocks: readonly StereoBlock[]): number {
  return blocks.reduce((sum, block) => sum + block.left.length, 0);
}

/** Shares the samples of `block`. Its `peak` is that of the whole block, an upper bound. */
export function sliceBlock(
  block: StereoBlock,
  startIndex: number,
  endIndex?: number,
): StereoBlock {
  return {
    left: block.left.subarray(startIndex, endIndex),
    right: block.right.subarray(startIndex, endIndex),
    peak: block.peak,
  };
}

/** Divides `blocks` at `frameIndex`, counted from the first block. No resulting block is empty. */
export function splitBlocks(
  blocks: readonly StereoBlock[],
  frameIndex: number,
): [StereoBlock[], StereoBlock[]] {
  const before: StereoBlock[] = [];
  const after: StereoBlock[] = [];
  let splitIndex = frameIndex;
  for (const block of blocks) {
    if (splitIndex > 0) {
      before.push(sliceBlock(block, 0, splitIndex));
    }
    if (splitIndex < block.left.length) {
      after.push(sliceBlock(block, Math.max(0, splitIndex)));
    }
    splitIndex -= block.left.length;
  }
  return [before, after];
}

/** A raised cosine from 1 to 0, for `fraction` from 0 to 1. */
function getFadeOutGain(fraction: number): number {
  return (1 + Math.cos(Math.PI * fraction)) / 2;
}

/** Fades `outgoing` out over the start of `incoming`, in place. The two gains sum to 1. */
export function crossfadeInto(
  incoming: StereoBlock,
  outgoing: StereoBlock,
): void {
  const { left, right } = incoming;
  const frameCount = outgoing.left.length;
  for (let index = 0; index < frameCount; index += 1) {
    const gain = getFadeOutGain(index / frameCount);
    left[index] += gain * (outgoing.left[index] - left[index]);
    right[index] += gain * (outgoing.right[index] - right[index]);
  }
  incoming.peak = Math.max(incoming.peak, outgoing.peak);
}

/** Fades out the `frameCount` frames before `endIndex`, in place, as far as `block` holds them. */
export function fadeOutBefore(
  block: StereoBlock,
  endIndex: number,
  frameCount: number,
): void {
  const startIndex = endIndex - frameCount;
  const lastIndex = Math.min(endIndex, block.left.length) - 1;
  for (let index = Math.max(0, startIndex); index <= lastIndex; index += 1) {
    const gain = getFadeOutGain((index - startIndex) / frameCount);
    block.left[index] *= gain;
    block.right[index] *= gain;
  }
}
