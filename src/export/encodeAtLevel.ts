import { getInitialGain, getNextGain, type GainAttempt } from '../core/gain';
import type { AudioJob, ProgressListener } from '../device/AudioJob';
import { createCompositeJob } from '../device/createCompositeJob';
import { createPhasedProgress } from '../device/createPhasedProgress';
import type { DeviceServices } from '../device/DeviceServices';
import type { RenderedAudio } from '../device/StretchRenderer';

/** The share of the remaining progress that one encode covers; a repeat is likelier with Normalize. */
const PASS_PROGRESS_SHARE = 0.95;
const NORMALIZED_PASS_PROGRESS_SHARE = 0.55;

interface LevelledEncodeRequest {
  rendered: RenderedAudio;
  normalize: boolean;
  bitrateKbps: number;
  outputPath: string;
}

/** Encodes, and encodes again with a corrected gain until the decoded peak is acceptable. */
export function encodeAtLevel(
  { files, transcoder }: Pick<DeviceServices, 'files' | 'transcoder'>,
  { rendered, normalize, bitrateKbps, outputPath }: LevelledEncodeRequest,
  onProgress: ProgressListener,
): AudioJob<void> {
  const goal = { renderedPeak: rendered.peak, normalize };
  const startPhase = createPhasedProgress(onProgress);
  const share = normalize
    ? NORMALIZED_PASS_PROGRESS_SHARE
    : PASS_PROGRESS_SHARE;

  return createCompositeJob(async steps => {
    const attempts: GainAttempt[] = [];
    let gain: number | null = getInitialGain(goal);
    while (gain !== null) {
      const request = { source: rendered.pcm, gain, bitrateKbps, outputPath };
      await files.removePath(outputPath);
      const { decodedPeak } = await steps.runJob(() =>
        transcoder.encodeAac(request, startPhase(share)),
      );
      attempts.push({ gain, decodedPeak });
      gain = getNextGain(goal, attempts);
    }
  });
}
