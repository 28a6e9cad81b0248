import {BackHandler} from 'react-native';

/** Registers an action for "back", and returns the function that removes it. The newest action alone runs. */
export type OnBack = (action: () => void) => () => void;

export const onHardwareBack: OnBack = action => {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    action();
    return true;
  });
  return () => subscription.remove();
};

export function listenForEscape(): OnBack {
  const actions = new Set<() => void>();
  document.addEventListener('keydown', event => {
    // An open dialog takes the key for itself.
    if (event.key === 'Escape' && !document.querySelector('[aria-modal]')) [...actions].at(-1)?.();
  });
  return action => {
    actions.add(action);
    return () => actions.delete(action);
  };
}
