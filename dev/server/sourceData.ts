import pg from 'pg';

async function runQuery<Row extends pg.QueryResultRow>(databaseUrl: string, query: string): Promise<Row[]> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query<Row>(query)).rows;
  } finally {
    await client.end();
  }
}

/** Truncates the `source_*` tables and the job schedule, which hold data from an earlier run with other files and another clock. */
export async function truncateSourceTables(databaseUrl: string): Promise<void> {
  const tables = await runQuery<{name: string}>(
    databaseUrl,
    `select quote_ident(tablename) as name from pg_tables where schemaname = current_schema() and (starts_with(tablename, 'source_') or tablename = 'job_schedule')`,
  );
  await runQuery(databaseUrl, `truncate ${tables.map(table => table.name).join(', ')}`);
}

/** Makes every feed's polling job due now. */
export async function scheduleFeedPolls(databaseUrl: string): Promise<void> {
  await runQuery(databaseUrl, `delete from job_schedule where starts_with(name, 'poll-')`);
}
