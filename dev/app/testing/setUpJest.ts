import {jest} from '@jest/globals';

// The sheet's gestures run as native worklets, so tests use the mock that the library ships.
jest.mock('@gorhom/bottom-sheet', () => ({__esModule: true, ...jest.requireActual<object>('@gorhom/bottom-sheet/mock')}));
