/** Searches every row of every table, the job queue included, ignoring letter case. */
export async function findTablesContaining(api, texts) {
  const tables = await api.runQuery(`
    select format('%I.%I', schemaname, tablename) as path, tablename as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema') order by tablename`);
  const patterns = texts.map((text) => `%${text}%`);
  const tableNames = [];
  for (const { path, name } of tables) {
    const rows = await api.runQuery(`select from ${path} item where item::text ilike any($1)`, [
      patterns,
    ]);
    if (rows.length > 0) tableNames.push(name);
  }
  return tableNames;
}
