import { initializeDatabase } from './initializeDatabase';
import { MIGRATIONS } from './migrations';
import type { SqlDatabase } from './SqlDatabase';

interface DatabaseQueue {
  /** Runs `operation` after every operation enqueued before it has settled. */
  enqueueOperation<Result>(operation: (database: SqlDatabase) => Promise<Result>): Promise<Result>;
}

/**
 * Serializes access to one connection. The first operation opens and initializes it; if either
 * step fails, that operation rejects and the next one retries the step.
 */
export function createDatabaseQueue(openDatabase: () => Promise<SqlDatabase>): DatabaseQueue {
  let database: SqlDatabase | null = null;
  let isInitialized = false;
  let queueTail: Promise<unknown> = Promise.resolve();

  async function getDatabase(): Promise<SqlDatabase> {
    database ??= await openDatabase();
    if (!isInitialized) {
      await initializeDatabase(database, MIGRATIONS);
      isInitialized = true;
    }
    return database;
  }

  return {
    enqueueOperation(operation) {
      const result = queueTail.then(getDatabase).then(operation);
      // The caller receives the rejection through `result`; the queue only waits for it.
      queueTail = result.catch(() => undefined);
      return result;
    },
  };
}
