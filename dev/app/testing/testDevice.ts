import {onHardwareBack} from '@skyperch/app/platform/backAction';
import type {Device, TextStorage} from '@skyperch/app/platform/device';

export function createMemoryStorage(): TextStorage {
  const items = new Map<string, string>();
  return {
    getItem: key => Promise.resolve(items.get(key) ?? null),
    setItem: (key, value) => Promise.resolve(void items.set(key, value)),
    removeItem: key => Promise.resolve(void items.delete(key)),
  };
}

/** An online device that keeps everything in memory. Launch the app on it twice to test a relaunch. */
export function createTestDevice(overrides: Partial<Device> = {}): Device {
  return {
    storage: createMemoryStorage(),
    watchConnectivity: report => {
      report(true);
      return () => {};
    },
    onBack: onHardwareBack,
    ...overrides,
  };
}
