import { Easing } from 'react-native-reanimated';

/** For withTiming, which jumps to the end when the system asks for reduced motion. */
export const TRANSITION = { duration: 240, easing: Easing.inOut(Easing.cubic) };
