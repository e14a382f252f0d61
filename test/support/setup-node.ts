import * as fc from 'fast-check';

// kysely-expo imports expo-sqlite, but uses only the connection that the tests pass to it.
jest.mock('expo-sqlite', () => ({}));

fc.configureGlobal({ seed: 20270110 });
