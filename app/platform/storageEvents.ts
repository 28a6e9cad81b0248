/** Calls `listener` whenever another browser tab writes `key`. */
export type WatchStorageKey = (key: string, listener: () => void) => void;

export const watchStorageKey: WatchStorageKey = (key, listener) => {
  window.addEventListener('storage', event => {
    if (event.key === key) listener();
  });
};
