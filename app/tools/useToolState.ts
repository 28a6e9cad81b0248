import {useRuntime} from '@skyperch/app/hooks/useRuntime';
import type {ToolState} from '@skyperch/app/tools/toolStore';
import {useStore} from 'zustand';

export function useToolState<Name extends keyof ToolState>(name: Name): [ToolState[Name], (value: ToolState[Name]) => void] {
  const {toolStore} = useRuntime();
  return [useStore(toolStore, state => state[name]), value => toolStore.setState({[name]: value})];
}
