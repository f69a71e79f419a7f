import { existsSync } from 'node:fs';
import path from 'node:path';
import { runInThisContext } from 'node:vm';

/** Both this file and the bundled commands are two levels below the project root. */
export const BUILD_DIRECTORY = path.resolve(
  __dirname,
  '../..',
  process.env.GIUSTO_HOST_BUILD_DIRECTORY ?? 'build/host',
);

/** The global object that addons see. Under Jest it differs from the test's own. */
export const addonGlobal: typeof globalThis = runInThisContext('globalThis');

const BuiltInProxy = Proxy;

/** The runtime's `set` trap for host objects returns undefined, which throws in strict mode. */
function createHostObjectProxy(target: object, handler: ProxyHandler<object>) {
  return new BuiltInProxy(target, {
    ...handler,
    set(...trapArguments) {
      handler.set?.(...trapArguments);
      return true;
    },
  });
}

/** Loads the addon that CMake's `add_jsi_addon(name)` built. */
export function loadAddon<Exports>(name: string): Exports {
  const addonPath = path.join(BUILD_DIRECTORY, `${name}.node`);
  if (!existsSync(addonPath)) {
    throw new Error(`${addonPath} is missing. Run "npm run build:host".`);
  }
  const originalProxy = addonGlobal.Proxy;
  Object.assign(addonGlobal, { Proxy: createHostObjectProxy });
  try {
    return require(addonPath);
  } finally {
    addonGlobal.Proxy = originalProxy;
  }
}
