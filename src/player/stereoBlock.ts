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

/** Fades `outgoing` out over the start of `incoming`, in place. The two gains sum to 1. */
export function crossfadeInto(
  incoming: StereoBlock,
  outgoing: StereoBlock,
): void {
  const frameCount = outgoing.left.length;
  for (const channel of ['left', 'right'] as const) {
    for (let index = 0; index < frameCount; index += 1) {
      const weight = (1 + Math.cos((Math.PI * index) / frameCount)) / 2;
      incoming[channel][index] +=
        weight * (outgoing[channel][index] - incoming[channel][index]);
    }
  }
  incoming.peak = Math.max(incoming.peak, outgoing.peak);
}

/** Repeats the frame at `frameIndex` to the end of `block`, in place. */
export function holdFrame(block: StereoBlock, frameIndex: number): void {
  block.left.fill(block.left[frameIndex], frameIndex);
  block.right.fill(block.right[frameIndex], frameIndex);
}
