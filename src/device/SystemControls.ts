export interface SystemControls {
  isInForeground(): boolean;
  /** Returns the function that removes `listener`. */
  onForegroundChange(listener: (isInForeground: boolean) => void): () => void;
  setKeepAwake(isEnabled: boolean): void;
  playHapticTick(): void;
  openAppSettings(): Promise<void>;
  /** Opens the store's page for managing the Pro subscription. */
  openSubscriptionPage(): Promise<void>;
}
