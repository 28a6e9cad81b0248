import pg from 'pg';

/** Empties what the server learned from an earlier sky, whose files and clock are gone. Accounts and favorites stay. */
export async function forgetSourceData(databaseUrl: string): Promise<void> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    const {rows} = await client.query<{name: string}>(
      `select quote_ident(tablename) as name from pg_tables where schemaname = current_schema() and (starts_with(tablename, 'source_') or tablename = 'job_schedule')`,
    );
    await client.query(`truncate ${rows.map(row => row.name).join(', ')}`);
  } finally {
    await client.end();
  }
}
