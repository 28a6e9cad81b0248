import {jest} from '@jest/globals';
import {notifyManager} from '@tanstack/react-query';
import {act, configure} from '@testing-library/react-native';

// The first render loads most of React Native, which is slow on a small machine.
configure({asyncUtilTimeout: 20_000});

// React Query notifies its observers from a timer, outside the test's own act() scopes.
notifyManager.setNotifyFunction(notify => act(notify));

// The sheet's gestures run as native worklets, so tests use the mock that the library ships.
jest.mock('@gorhom/bottom-sheet', () => ({__esModule: true, ...jest.requireActual<object>('@gorhom/bottom-sheet/mock')}));
