import { Database } from 'node-sqlite3-wasm';

const WRITE_PATTERN = /^(INSERT|UPDATE|DELETE)\b/;
const READ_PATTERN = /^SELECT\b/;

/**
 * Returns an in-memory SQLite database with fault injection. Pass its `openDatabase` to
 * `createSqliteRecordStore`; a second store on the same database simulates an app restart.
 * Every injected failure lasts until `clearFailures()`. No timer is used.
 */
export function createTestDatabase() {
  const sqlite = new Database();
  const statements = [];
  let failurePatterns = [];
  let isOpenFailing = false;

  async function executeStatement(method, sql, parameters) {
    const statement = sql.trim().replace(/\s+/g, ' ');
    statements.push(statement);
    if (failurePatterns.some((pattern) => pattern.test(statement))) {
      throw new Error(`Injected failure of statement="${statement}"`);
    }
    return sqlite[method](sql, parameters);
  }

  return {
    /** The node-sqlite3-wasm handle. Its synchronous calls are neither logged nor failed. */
    sqlite,
    /** Every statement attempted through a connection, in order, with whitespace collapsed. */
    statements,

    /** Resolves to a `SqlDatabase` with foreign keys off, which is expo-sqlite's default. */
    async openDatabase() {
      if (isOpenFailing) throw new Error('Injected failure of openDatabase');
      sqlite.exec('PRAGMA foreign_keys=OFF');
      return createConnection(executeStatement);
    },

    /** Rejects every statement that matches the RegExp `pattern`, such as `/^COMMIT/`. */
    failStatement(pattern) {
      failurePatterns.push(pattern);
    },
    /** Rejects every INSERT, UPDATE and DELETE. Opening and creating the tables still succeed. */
    failWrites() {
      failurePatterns.push(WRITE_PATTERN);
    },
    /** Rejects every SELECT. */
    failReads() {
      failurePatterns.push(READ_PATTERN);
    },
    /** Rejects `openDatabase`. A store that is already open is not affected. */
    failOpen() {
      isOpenFailing = true;
    },
    clearFailures() {
      failurePatterns = [];
      isOpenFailing = false;
    },
    clearStatements() {
      statements.length = 0;
    },
  };
}

function createConnection(executeStatement) {
  const execAsync = (sql) => executeStatement('exec', sql);
  return {
    execAsync,
    runAsync: (sql, parameters) => executeStatement('run', sql, parameters),
    getAllAsync: (sql, parameters) => executeStatement('all', sql, parameters),
    getFirstAsync: (sql, parameters) => executeStatement('get', sql, parameters),
    // Issues the same statements as expo-sqlite, which also rolls back after a failed BEGIN.
    async withTransactionAsync(task) {
      try {
        await execAsync('BEGIN');
        await task();
        await execAsync('COMMIT');
      } catch (error) {
        await execAsync('ROLLBACK');
        throw error;
      }
    },
  };
}
