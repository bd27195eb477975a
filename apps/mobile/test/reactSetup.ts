import { configure } from '@testing-library/react-native';

const LIBRARY_WARNINGS = [
  // The bottom sheet logs this because the test renderer has no native view handles.
  "Couldn't find the scrollable node handle id!",
  // The drawer still uses this API.
  'InteractionManager has been deprecated',
];

// Queries wait for SQLite and HTTP, which can exceed the default second on a busy machine.
configure({ asyncUtilTimeout: 15_000 });

// The real database and server update components at any time, so no `act` scope can contain every update.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

const logWarning = console.warn;
console.warn = (message, ...values) => {
  if (!LIBRARY_WARNINGS.some((warning) => String(message).startsWith(warning))) {
    logWarning(message, ...values);
  }
};
