import {createApp} from '@skyperch/app/App';
import {createRuntime, type Runtime} from '@skyperch/app/runtime';
import type {AppServices} from '@skyperch/app/services';
import {createTestServices} from '@skyperch/dev-app/testing/testServices';
import {fireEvent, render, screen} from '@testing-library/react-native';

const PHONE_METRICS = {frame: {x: 0, y: 0, width: 390, height: 844}, insets: {top: 47, right: 0, bottom: 34, left: 0}};

/** Renders the whole app over stand-ins, and resolves once the tabs show. */
export async function launchApp(services: Partial<AppServices> = {}): Promise<Runtime> {
  const runtime = await createRuntime(createTestServices(services));
  // A finite time leaves timers running after the test.
  runtime.queryClient.setQueryDefaults([], {gcTime: Infinity});
  const defaults = runtime.queryClient.getDefaultOptions();
  runtime.queryClient.setDefaultOptions({...defaults, mutations: {...defaults.mutations, gcTime: Infinity}});

  const App = createApp(() => Promise.resolve(runtime));
  render(<App />);
  fireEvent(screen.getByTestId('safe-area'), 'insetsChange', {nativeEvent: PHONE_METRICS});
  await screen.findByLabelText('Favorites');
  return runtime;
}
