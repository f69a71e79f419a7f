import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

/** Limit of findBy and waitFor; it allows for audio rendering on a loaded machine. */
const ASYNC_QUERY_TIMEOUT_MS = 20_000;

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();
configure({ asyncUtilTimeout: ASYNC_QUERY_TIMEOUT_MS });

// The app updates from real timers and audio jobs, which act() cannot enclose. React renders
// those updates on its own scheduler, as on a phone, and tests await them with findBy or waitFor.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
