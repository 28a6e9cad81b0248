import {act, fireEvent, screen} from '@testing-library/react-native';

export async function pressLabel(label: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByLabelText(label));
}

/** Presses the last element with `text`, which is the topmost one when a dialog is open, and flushes the resulting updates. */
export async function pressText(text: string): Promise<void> {
  const elements = await screen.findAllByText(text);
  await act(() => Promise.resolve(fireEvent.press(elements[elements.length - 1])));
}
