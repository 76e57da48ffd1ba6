/** Lists `table: text` for each table, the job queue included, in which a row contains one of `texts`. */
export async function findStoredTexts({context: {pool}}, texts) {
  const {rows: tables} = await pool.query(`select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname in ('public', 'graphile_worker')`);
  const matches = [];
  for (const {name} of tables) {
    const {rows} = await pool.query(`select needle from unnest($1::text[]) needle where exists (select from ${name} stored where strpos(stored::text, needle) > 0)`, [texts]);
    matches.push(...rows.map(({needle}) => `${name}: ${needle}`));
  }
  return matches;
}
