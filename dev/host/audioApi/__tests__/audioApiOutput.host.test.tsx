import { describeAudioOutputContract } from '../../../audio/testing/describeAudioOutputContract';
import { createPulledAudioApiOutput } from '../hostPlayerHarness';

describeAudioOutputContract(
  'react-native-audio-api',
  createPulledAudioApiOutput,
);
