import type {
  AudioSession,
  AudioSessionEvent,
  NowPlaying,
} from '../../src/device/AudioSession';

/** Records what the system would show, and lets a test raise the system's events. */
export class FakeAudioSession implements AudioSession {
  isActive = false;
  nowPlaying: NowPlaying | null = null;
  private readonly listeners = new Set<(event: AudioSessionEvent) => void>();

  async activate(): Promise<void> {
    this.isActive = true;
  }

  async showNowPlaying(nowPlaying: NowPlaying): Promise<void> {
    this.nowPlaying = nowPlaying;
  }

  async deactivate(): Promise<void> {
    this.isActive = false;
    this.nowPlaying = null;
  }

  onEvent(listener: (event: AudioSessionEvent) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emitEvent(event: AudioSessionEvent): void {
    this.listeners.forEach(listener => listener(event));
  }
}
