import { configure } from '@testing-library/react-native';

// Queries wait for SQLite and HTTP, which can exceed the default second on a busy machine.
configure({ asyncUtilTimeout: 15_000 });

// The real database and server update components at any time, so no `act` scope can contain every update.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
