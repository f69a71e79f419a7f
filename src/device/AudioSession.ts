export type AudioSessionEvent =
  /** From the lock screen, the notification or a headset button. */
  | 'playRequested'
  | 'pauseRequested'
  /** A call or another app has taken the output. */
  | 'interrupted'
  /** The interruption is over, and the system advises resuming. */
  | 'resumeAllowed'
  /** Wired or wireless headphones were removed. */
  | 'outputDisconnected';

export interface NowPlaying {
  title: string;
  isPlaying: boolean;
}

/** The app's claim on the system's audio. Each promise must settle before the next such call. */
export interface AudioSession {
  /** Takes audio focus for playback that ignores the silent switch and continues in the background. */
  activate(): Promise<void>;
  /** Shows or updates the lock-screen controls. */
  showNowPlaying(nowPlaying: NowPlaying): Promise<void>;
  /** Hides the lock-screen controls and gives up audio focus. */
  deactivate(): Promise<void>;
  /** Returns the function that removes `listener`. */
  onEvent(listener: (event: AudioSessionEvent) => void): () => void;
}
