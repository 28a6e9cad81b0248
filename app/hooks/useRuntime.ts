import type {Runtime} from '@skyperch/app/runtime';
import {createContext, use} from 'react';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime needs the providers of createApp.');
  return runtime;
}
