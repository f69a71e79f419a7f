import type { PcmFile } from '../core/pcm';
import type { PlaybackSettings, PlaybackState } from '../core/playhead';

export type { PlaybackSettings, PlaybackState };

export interface PlayerTrack {
  source: PcmFile;
  title: string;
  /** Largest absolute sample of `source`. */
  sourcePeak: number;
}

/** Live preview of one track. Every position is source time. Without a track, commands have no effect. */
export interface Player {
  /** Replaces the current track, paused at 0. */
  load(track: PlayerTrack, settings: PlaybackSettings): void;
  /** Sets the title on the lock screen. */
  setTitle(title: string): void;
  /** Keeps the position. Equal settings have no effect, and rapid calls are coalesced. */
  updateSettings(settings: PlaybackSettings): void;
  /** Also retries after a failure. Outside the loop region, it starts at the region's start. */
  play(): void;
  pause(): void;
  /** While playing, a position outside the loop region goes to the region's start. */
  seek(sourceMs: number): void;
  getSourceMs(): number;
  /** Stops playback and releases the output, the audio session and the source file. */
  unload(): void;
  /** Returns the function that removes `listener`. */
  onStateChange(listener: (state: PlaybackState) => void): () => void;
}
