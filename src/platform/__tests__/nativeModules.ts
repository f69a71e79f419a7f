import { NativeModules } from 'react-native';

/**
 * Registers a mock of a native module, so that its library's own JavaScript runs in the test.
 * Call it before requiring the adapter. Each method resolves with undefined until it is configured.
 */
export function installNativeModule(name, methodNames, constants = {}) {
  const methods = Object.fromEntries(
    methodNames.map(methodName => [methodName, jest.fn()]),
  );
  beforeEach(() => {
    Object.values(methods).forEach(method =>
      method.mockReset().mockResolvedValue(undefined),
    );
  });
  NativeModules[name] = { ...methods, getConstants: () => constants };
  return methods;
}

/** A promise rejection as a native module produces it. */
export function createNativeError(code, message = 'native failure') {
  return Object.assign(new Error(message), { code });
}
