import type { AudioJob } from '../../src/device/AudioJob';
import { createCompositeJob } from '../../src/device/createCompositeJob';
import type { DeviceServices } from '../../src/device/DeviceServices';

export type StorageDevice = Pick<
  DeviceServices,
  | 'openDatabase'
  | 'files'
  | 'mediaPicker'
  | 'transcoder'
  | 'renderer'
  | 'system'
>;

/** Runs before a device call. If it rejects the call fails, and while it is pending the call waits. */
export type CallInterceptor = (methodName: string) => Promise<void>;

function wrapMethods<Target extends object>(
  target: Target,
  invoke: (methodName: string, call: () => unknown) => unknown,
): Target {
  return new Proxy(target, {
    get(_, name) {
      const member = Reflect.get(target, name);
      return typeof member === 'function'
        ? (...args: unknown[]) =>
            invoke(String(name), () => member.apply(target, args))
        : member;
    },
  });
}

/** Passes every file operation, SQL statement, picker call and audio job through `intercept`. */
export function interceptDeviceCalls(
  device: StorageDevice,
  intercept: CallInterceptor,
): StorageDevice {
  function wrapPromises<Target extends object>(target: Target): Target {
    return wrapMethods(target, (name, call) => intercept(name).then(call));
  }

  function wrapJobs<Target extends object>(target: Target): Target {
    return wrapMethods(target, (name, call) =>
      createCompositeJob(async steps => {
        await intercept(name);
        return steps.runJob(call as () => AudioJob<unknown>);
      }),
    );
  }

  return {
    system: device.system,
    files: wrapPromises(device.files),
    mediaPicker: wrapPromises(device.mediaPicker),
    transcoder: wrapJobs(device.transcoder),
    renderer: wrapJobs(device.renderer),
    async openDatabase() {
      const database = await device.openDatabase();
      return {
        execute: wrapPromises(database).execute,
        runTransaction: operation =>
          database.runTransaction(async transaction => {
            await operation(wrapPromises(transaction));
            await intercept('commit');
          }),
      };
    },
  };
}
