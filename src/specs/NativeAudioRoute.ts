import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** Audio is about to move to the speaker, because headphones were disconnected. */
  readonly onAudioBecomingNoisy: CodegenTypes.EventEmitter<void>;
}

/** Null on iOS, where react-native-audio-api reports route changes itself. */
export default TurboModuleRegistry.get<Spec>('NativeAudioRoute');
