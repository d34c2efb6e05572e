import pg from 'pg';

const databaseUrl = new URL(process.env.DATABASE_URL ?? '');
const databaseName = databaseUrl.pathname.slice(1);
if (!/^sayso_flows_\d+$/.test(databaseName)) {
  throw new Error(`DATABASE_URL must name a sayso_flows_<port> database, not ${databaseName}`);
}

databaseUrl.pathname = '/postgres';
const client = new pg.Client({ connectionString: databaseUrl.href });
await client.connect();
await client.query(`DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`);
await client.end();
