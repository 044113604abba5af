import Database from 'better-sqlite3';

let real = new Database(':memory:');

/** Stands in for expo-sqlite, on a real SQLite. */
export const database = {
  /** Sees each statement before it runs, and may throw. */
  before: undefined,

  reset() {
    real = new Database(':memory:');
  },

  /** Makes every write fail, until called with false. */
  setFull(full) {
    database.before = (sql) => {
      if (full && /^(REPLACE|DELETE)/.test(sql)) throw new Error('database or disk is full');
    };
  },
};

const call =
  (run) =>
  async (sql, ...parameters) => {
    await database.before?.(sql);
    return run(sql, parameters.flat());
  };

const connection = {
  execAsync: call((sql) => void real.exec(sql)),
  runAsync: call((sql, parameters) => real.prepare(sql).run(parameters)),
  getAllAsync: call((sql, parameters) => [...real.prepare(sql).all(parameters)]),
  getFirstAsync: call((sql, parameters) => real.prepare(sql).get(parameters) ?? null),
  async withTransactionAsync(task) {
    try {
      await connection.execAsync('BEGIN');
      await task();
      await connection.execAsync('COMMIT');
    } catch (error) {
      if (real.inTransaction) real.exec('ROLLBACK');
      throw error;
    }
  },
};

export const sqlite = { openDatabaseAsync: async () => connection };
