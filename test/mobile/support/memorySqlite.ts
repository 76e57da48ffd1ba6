import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

/** The part of expo-sqlite's async API that the app uses, on a real in-memory SQLite. */
export async function openDatabaseAsync() {
  const database = new (await initSqlJs()).Database();
  const getAllAsync = async (sql, params) => database.exec(sql, params)
    .flatMap(({columns, values}) => values.map((row) => Object.fromEntries(columns.map((column, index) => [column, row[index]]))));
  return {
    getAllAsync,
    execAsync: getAllAsync,
    getFirstAsync: async (sql, params) => (await getAllAsync(sql, params))[0] ?? null,
    withTransactionAsync: (work) => work(),
  };
}
