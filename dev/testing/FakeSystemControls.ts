import type { SystemControls } from '../../src/device/SystemControls';

/** Records what the app asks of the system, and lets a test move the app to the background. */
export class FakeSystemControls implements SystemControls {
  isKeptAwake = false;
  hapticTickCount = 0;
  openedPages: Array<'appSettings' | 'subscription'> = [];
  private isForeground = true;
  private readonly listeners = new Set<(isInForeground: boolean) => void>();

  isInForeground(): boolean {
    return this.isForeground;
  }

  onForegroundChange(listener: (isInForeground: boolean) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  setForeground(isInForeground: boolean): void {
    this.isForeground = isInForeground;
    this.listeners.forEach(listener => listener(isInForeground));
  }

  setKeepAwake(isEnabled: boolean): void {
    this.isKeptAwake = isEnabled;
  }

  playHapticTick(): void {
    this.hapticTickCount += 1;
  }

  async openAppSettings(): Promise<void> {
    this.openedPages.push('appSettings');
  }

  async openSubscriptionPage(): Promise<void> {
    this.openedPages.push('subscription');
  }
}
