import { randomBytes } from "node:crypto";

import { Client } from "pg";

export interface TestDatabase {
  databaseUrl: string;
  /** Drops the database. End every pool that uses it first. */
  drop(): Promise<void>;
}

/** Creates an empty database with a random name in the cluster that `DATABASE_URL` points to. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const clusterUrl = process.env.DATABASE_URL;
  if (!clusterUrl) {
    throw new Error(
      "DATABASE_URL is not set. The server tests need PostgreSQL and a role that can create " +
        "databases, for example postgres://user:password@localhost:5432/postgres",
    );
  }

  const databaseName = `mileage_test_${randomBytes(6).toString("hex")}`;
  await runStatement(clusterUrl, `CREATE DATABASE ${databaseName}`);

  const databaseUrl = new URL(clusterUrl);
  databaseUrl.pathname = databaseName;
  return {
    databaseUrl: databaseUrl.href,
    drop: () => runStatement(clusterUrl, `DROP DATABASE ${databaseName} WITH (FORCE)`),
  };
}

async function runStatement(connectionString: string, statement: string): Promise<void> {
  const client = new Client({ connectionString });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(`Cannot connect to PostgreSQL at DATABASE_URL: ${error.message || error.code}`);
  });
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}
