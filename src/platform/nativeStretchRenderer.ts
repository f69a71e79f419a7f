import { createStretchPlan } from '../core/stretchPlan';
import type { StretchRenderer } from '../device/StretchRenderer';
import type { Spec } from '../specs/NativeStretchRenderer';
import { createJobId, runNativeCall, startNativeJob } from './nativeJob';

interface NativeRenderResult {
  peak: number;
}

interface NativeStereoBlock {
  left: ArrayBuffer;
  right: ArrayBuffer;
  peak: number;
}

export function createNativeStretchRenderer(module: Spec): StretchRenderer {
  return {
    renderToFile({ source, settings, outputPath }, onProgress) {
      return startNativeJob(module, async jobId => {
        const plan = createStretchPlan(settings);
        const { peak } = (await module.renderToFile(
          jobId,
          source,
          plan,
          outputPath,
          onProgress,
        )) as NativeRenderResult;
        const pcm = {
          path: outputPath,
          channels: source.channels,
          frameCount: plan.resultFrameCount,
        };
        return { pcm, peak };
      });
    },

    openStream({ source, settings, startFrame }) {
      const streamId = createJobId();
      const plan = createStretchPlan(settings);
      module.openStream(streamId, source, plan, startFrame);
      return {
        async readBlock(frameCount) {
          const { left, right, peak } = (await runNativeCall(() =>
            module.readBlock(streamId, frameCount),
          )) as NativeStereoBlock;
          return {
            left: new Float32Array(left),
            right: new Float32Array(right),
            peak,
          };
        },
        close: () => module.closeStream(streamId),
      };
    },
  };
}
