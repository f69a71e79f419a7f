import type { EditSettings } from './editSettings';
import type { MusicalKey } from './musicalKey';
import { convertFramesToMs } from './pcm';

export type SourceKind = 'audio' | 'video';

/** `inconclusive` means that the analysis ran and found no clear key. */
export type KeyEstimate = MusicalKey | 'inconclusive';

export interface Project {
  id: string;
  title: string;
  /** The URI that the picker returned. It is never opened again. */
  sourceUri: string;
  /** Path of the stored audio, relative to the documents directory. */
  audioUri: string;
  sourceKind: SourceKind;
  /** Decoded duration, rounded to a millisecond. */
  sourceDurationMs: number;
  /** Decoded length at SAMPLE_RATE_HZ. */
  sourceFrameCount: number;
  /** Sample rate of the source file. */
  sampleRate: number;
  channels: number;
  /** Largest absolute decoded sample; 1 is full scale. */
  sourcePeak: number;
  /** Waveform outline for the Library, each value from 0 to 1. */
  thumbnailPeaks: number[];
  /** Null until the analysis has run. */
  keyEstimate: KeyEstimate | null;
  /** Milliseconds since the Unix epoch. */
  createdAt: number;
  updatedAt: number;
}

export interface ProjectEntry {
  project: Project;
  settings: EditSettings;
}

/** The unrounded source duration, from which every time map is built. */
export function getExactDurationMs(
  project: Pick<Project, 'sourceFrameCount'>,
): number {
  return convertFramesToMs(project.sourceFrameCount);
}
