import {jest} from '@jest/globals';
import {createApp} from '@skyperch/app/App';
import {createRuntime, type Runtime} from '@skyperch/app/runtime';
import type {AppServices} from '@skyperch/app/services';
import {createTestServices} from '@skyperch/dev-app/testing/testServices';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {ScrollView} from 'react-native';

const SCROLL_VIEW_TAG = 1;
const PHONE_METRICS = {frame: {x: 0, y: 0, width: 390, height: 844}, insets: {top: 47, right: 0, bottom: 34, left: 0}};

/** Renders the whole app over stand-ins, and resolves once the tabs show. */
export async function launchApp(services: Partial<AppServices> = {}): Promise<Runtime> {
  // Navigation, toasts and queries update state from timers. Fake timers fire only while a test waits, inside act(), and end with the test file.
  jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate']});
  // React Native's ScrollView mock has no view tag, which Reanimated needs to observe scrolling.
  jest.spyOn(ScrollView.prototype, 'getScrollableNode').mockReturnValue(SCROLL_VIEW_TAG);
  const runtime = await createRuntime(createTestServices(services));
  const App = createApp(() => Promise.resolve(runtime));
  render(<App />);
  fireEvent(screen.getByTestId('safe-area'), 'insetsChange', {nativeEvent: PHONE_METRICS});
  await screen.findByLabelText('Favorites');
  return runtime;
}
