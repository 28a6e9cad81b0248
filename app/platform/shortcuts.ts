/** Actions by the name of their key, as in `ArrowLeft`. */
type Shortcuts = Partial<Record<string, () => void>>;

/** Returns the function that removes them. */
export type AddShortcuts = (shortcuts: Shortcuts) => () => void;

const TAKES_EVERY_KEY = 'input, textarea, [aria-modal]';
const TAKES_SPACE = 'button, a, [role=button], [role=radio], [role=switch]';

export const ignoreShortcuts: AddShortcuts = () => () => {};

/** React Native for Web presses only buttons on Space, but ARIA also requires it of radios and switches. */
function pressToggleOnSpace(event: KeyboardEvent): void {
  if (event.key !== ' ' || !(event.target instanceof HTMLElement) || !event.target.matches('[role=radio], [role=switch]')) return;
  event.preventDefault();
  event.target.click();
}

export function listenForShortcuts(): AddShortcuts {
  // Space belongs to a control that was reached with Tab, but not to one that a click happened to leave focused.
  let isTabbing = false;
  document.addEventListener('pointerdown', () => (isTabbing = false), {capture: true});
  document.addEventListener('keydown', ({key}) => (isTabbing ||= key === 'Tab'), {capture: true});
  document.addEventListener('keydown', pressToggleOnSpace);

  function belongsToFocus({key, target}: KeyboardEvent): boolean {
    const isWithin = (selector: string): boolean => target instanceof Element && target.closest(selector) !== null;
    return isWithin(TAKES_EVERY_KEY) || (key === ' ' ? isTabbing && isWithin(TAKES_SPACE) : isWithin('[role=slider]:not(#loop-ticks)'));
  }

  return shortcuts => {
    function runShortcut(event: KeyboardEvent): void {
      const action = shortcuts[event.key];
      if (!action || event.altKey || event.ctrlKey || event.metaKey || belongsToFocus(event)) return;
      event.preventDefault();
      event.stopPropagation();
      action();
    }
    document.addEventListener('keydown', runShortcut, {capture: true});
    return () => document.removeEventListener('keydown', runShortcut, {capture: true});
  };
}
