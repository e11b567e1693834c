import { cleanupAsync } from '@testing-library/react-native/pure';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The test renderer has no native views, which @gorhom/bottom-sheet reports on each render of a list.
const MISSING_NODE_HANDLE_WARNING = "Couldn't find the scrollable node handle id!";
const logWarning = console.warn;
console.warn = (...parts) => parts[0] !== MISSING_NODE_HANDLE_WARNING && logWarning(...parts);

// Unmounts ahead of the library's own hook. That one first yields to the event loop, where the
// app's sync would update state outside `act`.
afterEach(() => cleanupAsync());
