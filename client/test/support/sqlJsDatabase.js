import { once } from 'es-toolkit';
import initSqlJs from 'sql.js';

const loadSqlJs = once(initSqlJs);

/** An in-memory SQLite database behind the methods of expo-sqlite that the app calls. Each open gives the same data. */
export function createSqlJsDatabase() {
  return { open: once(openConnection) };
}

async function openConnection() {
  const { Database } = await loadSqlJs();
  const database = new Database();

  async function getAllAsync(sql, parameters) {
    const statement = database.prepare(sql, parameters);
    try {
      const rows = [];
      while (statement.step()) {
        rows.push(statement.getAsObject());
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  async function withTransactionAsync(task) {
    database.run('BEGIN');
    try {
      await task();
      database.run('COMMIT');
    } catch (error) {
      database.run('ROLLBACK');
      throw error;
    }
  }

  return { getAllAsync, withTransactionAsync, execAsync: async (sql) => database.exec(sql) };
}
