import { createSqliteRecordStore } from '../../src/services/sqlite/createSqliteRecordStore';
import { createTestDatabase } from './createTestDatabase';

/**
 * Returns a `Services` whose `recordStore` runs the app's SQL on the additional `database`
 * property; see `createTestDatabase` for its statement log and fault injection.
 *
 * Every other function is a `jest.fn()` that succeeds: `pickFiles` resolves to `[]` (a cancelled
 * picker), and `createId` returns `id-1`, `id-2` and so on.
 */
export function createFakeServices() {
  const database = createTestDatabase();
  let idCount = 0;
  return {
    database,
    recordStore: createSqliteRecordStore(database.openDatabase),
    files: { pickFiles: jest.fn(async () => []), shareSgfFile: jest.fn(async () => undefined) },
    clipboard: { copyText: jest.fn(async () => undefined) },
    haptics: { playImpact: jest.fn(), playError: jest.fn() },
    keepAwake: { acquireLock: jest.fn(), releaseLock: jest.fn() },
    createId: jest.fn(() => `id-${++idCount}`),
    hideSplashScreen: jest.fn(),
  };
}
