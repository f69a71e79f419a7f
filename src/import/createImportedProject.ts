import { removeExtension } from '../core/fileName';
import { convertFramesToMs } from '../core/pcm';
import type { Project, SourceKind } from '../core/project';
import { normalizeTitle, truncateTitle } from '../core/title';
import { reducePeaks } from '../core/waveform';
import type { DecodedAudio } from '../device/AudioTranscoder';
import type { PickedMedia } from '../device/MediaPicker';

const THUMBNAIL_PEAK_COUNT = 120;
const DEFAULT_TITLE = 'Untitled';

interface ImportedAudio {
  id: string;
  audioUri: string;
  media: PickedMedia;
  sourceKind: SourceKind;
  decoded: DecodedAudio;
}

export function getDefaultTitle(fileName: string): string {
  return (
    normalizeTitle(truncateTitle(removeExtension(fileName).trim())) ??
    DEFAULT_TITLE
  );
}

/** `waveformPeaks` are relative to the project's `sourcePeak`. */
export function createImportedProject({
  id,
  audioUri,
  media,
  sourceKind,
  decoded,
}: ImportedAudio): { project: Project; waveformPeaks: number[] } {
  const sourcePeak = decoded.waveformPeaks.reduce(
    (maximum, peak) => Math.max(maximum, peak),
    0,
  );
  const waveformPeaks = Array.from(decoded.waveformPeaks, peak =>
    sourcePeak === 0 ? 0 : peak / sourcePeak,
  );
  const createdAt = Date.now();
  const project = {
    id,
    title: getDefaultTitle(media.name),
    sourceUri: media.uri,
    audioUri,
    sourceKind,
    sourceDurationMs: Math.round(convertFramesToMs(decoded.frameCount)),
    sourceFrameCount: decoded.frameCount,
    sampleRate: decoded.sampleRate,
    channels: decoded.channels,
    sourcePeak,
    thumbnailPeaks: reducePeaks(waveformPeaks, THUMBNAIL_PEAK_COUNT),
    keyEstimate: null,
    createdAt,
    updatedAt: createdAt,
  };
  return { project, waveformPeaks };
}
