import pg from 'pg';

const SERVER_URL = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/postgres';

export function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(SERVER_URL);
  url.pathname = databaseName;
  return url.href;
}

async function runAdminQuery(text: string, values: string[] = []): Promise<pg.QueryResult> {
  const client = new pg.Client(SERVER_URL);
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    console.error(`Cannot connect to PostgreSQL (${error.code}): set DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/postgres for a role that can create databases.`);
    process.exit(1);
  });
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export async function hasDatabase(name: string): Promise<boolean> {
  return (await runAdminQuery('select from pg_database where datname = $1', [name])).rowCount === 1;
}

export async function createDatabase(name: string, templateName: string = 'template0'): Promise<void> {
  await runAdminQuery(`create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`);
}

export async function renameDatabase(name: string, newName: string): Promise<void> {
  await runAdminQuery(`alter database ${pg.escapeIdentifier(name)} rename to ${pg.escapeIdentifier(newName)}`);
}

export async function dropDatabase(name: string): Promise<void> {
  await runAdminQuery(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);
}
