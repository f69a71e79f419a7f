import type { Storage } from 'redux-persist';
import type { BillingService } from '../billing/BillingService';
import type { AudioOutput } from './AudioOutput';
import type { AudioSession } from './AudioSession';
import type { AudioTranscoder } from './AudioTranscoder';
import type { ChromaAnalyzer } from './ChromaAnalyzer';
import type { FileSharer } from './FileSharer';
import type { FileStorage } from './FileStorage';
import type { MediaPicker } from './MediaPicker';
import type { SqlDatabase } from './SqlDatabase';
import type { StretchRenderer } from './StretchRenderer';
import type { SystemControls } from './SystemControls';

/** Everything that the app needs from the device. The entry point builds it and passes it to App. */
export interface DeviceServices {
  openDatabase(): Promise<SqlDatabase>;
  preferenceStorage: Storage;
  files: FileStorage;
  mediaPicker: MediaPicker;
  fileSharer: FileSharer;
  transcoder: AudioTranscoder;
  renderer: StretchRenderer;
  chromaAnalyzer: ChromaAnalyzer;
  audioOutput: AudioOutput;
  audioSession: AudioSession;
  billing: BillingService;
  system: SystemControls;
}
