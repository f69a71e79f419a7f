import { createSettings } from '../../../dev/audio/testing/playerHarness';
import type { StretchRenderer } from '../../device/StretchRenderer';
import { openBlockReader } from '../blockReader';

const source = { path: '/source.pcm', channels: 2, frameCount: 44_100 };

const silentRenderer: StretchRenderer = {
  renderToFile: jest.fn(),
  openStream: () => ({
    readBlock: async frameCount => ({
      left: new Float32Array(frameCount),
      right: new Float32Array(frameCount),
      peak: 0,
    }),
    close: jest.fn(),
  }),
};

it.each([
  [undefined, 8192],
  [2, 2048],
  [3000, 3000],
  [20_000, 8192],
])(
  'answers a preferred frame count of %p with %i frames',
  async (preferredFrameCount, expectedFrameCount) => {
    const settings = createSettings(1000);
    const reader = openBlockReader(silentRenderer, source, settings, 0);

    const block = await reader.readBlock(preferredFrameCount);

    expect(block?.left.length).toBe(expectedFrameCount);
  },
);
