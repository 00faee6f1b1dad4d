function listTables({ runQuery }) {
  return runQuery(`
    select format('%I.%I', schemaname, tablename) as path, tablename as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema') order by tablename`);
}

/** Searches every row of every table, the job queue included, ignoring letter case. */
export async function findTablesContaining(api, texts) {
  const patterns = texts.map((text) => `%${text}%`);
  const tableNames = [];
  for (const { path, name } of await listTables(api)) {
    const rows = await api.runQuery(`select from ${path} item where item::text ilike any($1)`, [
      patterns,
    ]);
    if (rows.length > 0) tableNames.push(name);
  }
  return tableNames;
}

/** Returns the rows of every table, by its schema-qualified name. */
export async function readAllTables(database) {
  const rowsByTable = {};
  for (const { path } of await listTables(database)) {
    rowsByTable[path] = await database.runQuery(`select * from ${path}`);
  }
  return rowsByTable;
}
