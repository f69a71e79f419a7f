import type { FileSharer, ShareOutcome } from '../../src/device/FileSharer';
import type { SystemControls } from '../../src/device/SystemControls';
import type { MemoryFileStorage } from '../storage/MemoryFileStorage';

/** Both Share and Save to Files download the file. */
export function createDownloadSharer(files: MemoryFileStorage): FileSharer {
  async function downloadFile(path: string): Promise<ShareOutcome> {
    const blob = new Blob([files.readFile(path).slice()], {
      type: 'audio/mp4',
    });
    const link = document.createElement('a');
    link.href = URL.createObjectURL(blob);
    link.download = path.slice(path.lastIndexOf('/') + 1);
    link.click();
    URL.revokeObjectURL(link.href);
    return 'completed';
  }
  return { shareFile: downloadFile, saveToFiles: downloadFile };
}

async function describePhoneAction(action: string): Promise<void> {
  // eslint-disable-next-line no-alert -- the dialog stands in for leaving the app
  window.alert(`On a phone, this opens ${action}.`);
}

export const browserSystemControls: SystemControls = {
  isInForeground: () => !document.hidden,
  onForegroundChange(listener) {
    const reportChange = () => listener(!document.hidden);
    document.addEventListener('visibilitychange', reportChange);
    return () => document.removeEventListener('visibilitychange', reportChange);
  },
  setKeepAwake() {},
  playHapticTick() {},
  openAppSettings: () =>
    describePhoneAction("the system's settings for Giusto"),
  openSubscriptionPage: () =>
    describePhoneAction("the store's subscription page"),
};
