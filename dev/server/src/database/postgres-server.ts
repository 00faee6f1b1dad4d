import { Client, DatabaseError, escapeIdentifier } from 'pg';
import { SetupError } from '../setup-error';

const CONNECTION_TIMEOUT_MS = 5000;
const UNKNOWN_DATABASE_SQLSTATE = '3D000';
const URL_FORMAT = 'postgres://USER:PASSWORD@HOST:PORT/DATABASE';

export function getDatabaseName(databaseUrl: string): string {
  return decodeURI(new URL(databaseUrl).pathname.slice(1));
}

export function assertDatabaseUrl(databaseUrl: string): void {
  const isPostgresUrl = /^postgres(ql)?:\/\//.test(databaseUrl) && URL.canParse(databaseUrl);
  if (!isPostgresUrl || !getDatabaseName(databaseUrl)) {
    throw new SetupError(`DATABASE_URL must have the form ${URL_FORMAT}.`);
  }
}

/** Names the address and the role, and never the password. */
function createConnectionError({ host, port, user }: Client, cause: Error): SetupError {
  // A host with several addresses fails with an AggregateError, whose own message is empty.
  const { message } = cause instanceof AggregateError ? cause.errors.at(-1) : cause;
  const remedy =
    cause instanceof DatabaseError
      ? 'Set up the role as README.md describes'
      : 'Check that PostgreSQL is running there';
  return new SetupError(
    `Cannot connect to PostgreSQL at ${host}:${port} as role "${user}": ${message}.\n` +
      `${remedy}, or set DATABASE_URL=${URL_FORMAT}.`,
    { cause },
  );
}

export async function runWithClient<Result>(
  databaseUrl: string,
  callback: (client: Client) => Promise<Result>,
): Promise<Result> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect().catch((error: Error) => {
      throw createConnectionError(client, error);
    });
    return await callback(client);
  } finally {
    await client.end();
  }
}

async function runDatabaseCommand(
  databaseUrl: string,
  command: 'create' | 'drop',
  remedy: string,
): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  // template1 has the encoding SQL_ASCII on a server that was installed without a locale.
  const options = command === 'create' ? "template template0 encoding 'UTF8'" : '';
  const maintenanceUrl = new URL(databaseUrl);
  maintenanceUrl.pathname = 'postgres';
  await runWithClient(maintenanceUrl.href, (client) =>
    client.query(`${command} database ${name} ${options}`).catch(({ message }: Error) => {
      throw new SetupError(
        `Cannot ${command} database ${name} at ${client.host}:${client.port}: ${message}.\n${remedy}`,
      );
    }),
  );
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runWithClient(databaseUrl, (client) => client.query('select'));
  } catch (error) {
    const cause = error instanceof SetupError ? error.cause : undefined;
    if (!(cause instanceof DatabaseError && cause.code === UNKNOWN_DATABASE_SQLSTATE)) throw error;
    await runDatabaseCommand(databaseUrl, 'create', 'The role in DATABASE_URL needs CREATEDB.');
  }
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runDatabaseCommand(
    databaseUrl,
    'drop',
    'Stop `npm run dev` and any other client of that database, then try again.',
  );
}
