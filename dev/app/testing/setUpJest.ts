import {jest} from '@jest/globals';

// Other imports are lazy. UTCDate must extend the real Date before fake timers replace it, and the testing library must register its hooks before a test starts.
import '@date-fns/utc';
import '@testing-library/react-native';

// The sheet's gestures run as native worklets, so tests use the mock that the library ships.
jest.mock('@gorhom/bottom-sheet', () => ({__esModule: true, ...jest.requireActual<object>('@gorhom/bottom-sheet/mock')}));

// React's development build captures a stack trace for every element, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 10;
// React Native's preset uses jest.fn(Date.now), which would record a call for every component that React renders.
performance.now = Date.now;
