import type {TextStorage} from '@skyperch/app/platform/device';

export function createMemoryStorage(initialItems: Record<string, string> = {}): TextStorage {
  const items = new Map(Object.entries(initialItems));
  return {
    getItem: key => Promise.resolve(items.get(key) ?? null),
    setItem: (key, value) => Promise.resolve(void items.set(key, value)),
    removeItem: key => Promise.resolve(void items.delete(key)),
  };
}
