import { describeAudioOutputContract } from '../testing/describeAudioOutputContract';
import { createPulledFakeOutput } from '../testing/PulledOutput';

describeAudioOutputContract('FakeAudioOutput', createPulledFakeOutput);
