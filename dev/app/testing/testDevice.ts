import {onHardwareBack} from '@skyperch/app/platform/backAction';
import type {Device} from '@skyperch/app/platform/device';
import type {CacheDirectory} from '@skyperch/app/platform/fileCache/cacheDirectory';
import {ignoreShortcuts} from '@skyperch/app/platform/shortcuts';
import {createMemoryStorage} from '@skyperch/dev-app/testing/memoryStorage';
import {createTestMapPage} from '@skyperch/dev-app/testing/testMapPage';

export function createMemoryDirectory(): CacheDirectory {
  const files = new Map<string, {text: string; savedAt: number}>();
  return {
    list: () => Promise.resolve([...files].map(([name, {text, savedAt}]) => ({name, bytes: text.length, savedAt}))),
    read: name => Promise.resolve(files.get(name)?.text ?? null),
    write: (name, text) => Promise.resolve(void files.set(name, {text, savedAt: Date.now()})),
    remove: name => Promise.resolve(void files.delete(name)),
  };
}

/** An online device that keeps everything in memory. Launch the app on it twice to test a relaunch. */
export function createTestDevice(overrides: Partial<Device> = {}): Device {
  return {
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    watchConnectivity: report => {
      report(true);
      return () => {};
    },
    onBack: onHardwareBack,
    location: {requestPermission: () => Promise.resolve('denied'), getPosition: () => Promise.reject(new Error('Location permission is denied'))},
    prepareShare: ({name, content}) => ({uri: `file:///${name}`, byteCount: content.length, delivery: 'shareSheet', deliver: () => Promise.resolve()}),
    captureView: () => Promise.resolve(''),
    addShortcuts: ignoreShortcuts,
    cacheDirectory: createMemoryDirectory(),
    readTextAsset: () => Promise.resolve('{}'),
    MapHost: createTestMapPage().MapHost,
    ...overrides,
  };
}
