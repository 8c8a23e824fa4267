import { connectPool } from '@pinecap/server/database/connection.ts';
import { createLogger } from '@pinecap/server/lib/logger.ts';
import pg from 'pg';

const INVALID_CATALOG_NAME = '3D000';

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const pool = await connectPool(databaseUrl, 1, createLogger('silent'));
  try {
    await pool.query(statement);
  } finally {
    await pool.end();
  }
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function getQuotedName(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'select 1');
  } catch (error) {
    const { cause } = error as Error;
    if (!(cause instanceof pg.DatabaseError) || cause.code !== INVALID_CATALOG_NAME) throw error;
    await runStatement(
      replaceDatabaseName(databaseUrl, 'postgres'),
      `create database ${getQuotedName(databaseUrl)} template template0 encoding 'UTF8'`,
    );
  }
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runStatement(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `drop database if exists ${getQuotedName(databaseUrl)} with (force)`,
  );
}
