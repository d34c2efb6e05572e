/** Returns every row of every table as JSON text, keyed by table name. */
export async function dumpDatabase(server) {
  const client = server.db.$client;
  const { rows: tables } = await client.query(
    "select tablename as name from pg_tables where schemaname = 'public'",
  );
  const dump = {};
  for (const { name } of tables) {
    const { rows } = await client.query(`select to_json(t)::text as json from "${name}" t`);
    dump[name] = rows.map(({ json }) => json).sort();
  }
  return dump;
}
