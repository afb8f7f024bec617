import { createInterface } from 'node:readline';
import pg from 'pg';
import {
  DataFolderInUse,
  embeddedConnection,
  startEmbedded,
  type EmbeddedDatabase,
} from './db/embedded';
import { loadSettings, type Settings } from './settings';
import { exitWith, StartupError } from './startup-error';

type Result = pg.QueryArrayResult<(string | null)[]>;

/** Values are shown as Postgres prints them. */
const asText = { getTypeParser: () => String } as unknown as pg.CustomTypesConfig;

/** Joins a running server's embedded database, or else opens it. */
async function reach({ DATABASE_URL, DATA_DIR }: Settings): Promise<EmbeddedDatabase> {
  const close = (): Promise<void> => Promise.resolve();
  if (DATABASE_URL) return { connection: { connectionString: DATABASE_URL }, close };
  return startEmbedded(DATA_DIR).catch(async (failure: unknown) => {
    if (!(failure instanceof DataFolderInUse)) throw failure;
    return { connection: await embeddedConnection(DATA_DIR), close };
  });
}

/** Parents wrote much of what is shown, so none of it may reach the terminal as a control code. */
function printable(value: string | null): string {
  return (value ?? '').replace(/\p{Cc}/gu, (code) => (code === '\n' ? '↵' : '�'));
}

function format({ command, rowCount, fields, rows }: Result): string {
  if (fields.length === 0) return [command, rowCount].join(' ').trim();
  const table = [fields.map(({ name }) => name), ...rows.map((row) => row.map(printable))];
  const widths = fields.map((_, i) =>
    table.reduce((widest, row) => Math.max(widest, row[i]?.length ?? 0), 0),
  );
  const [head, ...body] = table.map((row) =>
    row
      .map((cell, i) => cell.padEnd(widths[i] ?? 0))
      .join(' | ')
      .trimEnd(),
  );
  const rule = widths.map((width) => '-'.repeat(width)).join('-+-');
  return [head, rule, ...body, `(${rows.length} ${rows.length === 1 ? 'row' : 'rows'})`].join('\n');
}

async function run(client: pg.Client, text: string): Promise<void> {
  try {
    const results: Result | Result[] = await client.query({ text, rowMode: 'array' });
    for (const result of [results].flat()) console.log(format(result));
  } catch (failure) {
    if (!(failure instanceof pg.DatabaseError)) throw failure;
    console.error(`ERROR: ${failure.message}`);
    process.exitCode = 1;
  }
}

async function converse(client: pg.Client): Promise<void> {
  const interactive = process.stdin.isTTY;
  const output = interactive ? process.stdout : undefined;
  const lines = createInterface({ input: process.stdin, output, prompt: 'sql> ' });
  if (interactive) console.log('End each statement with a semicolon. \\q or Ctrl-D leaves.');
  lines.prompt();

  let statement = '';
  for await (const line of lines) {
    if (line.trim() === '\\q') break;
    statement += `${line}\n`;
    const insideFunctionBody = statement.split('$$').length % 2 === 0;
    if (line.trimEnd().endsWith(';') && !insideFunctionBody) {
      await run(client, statement);
      statement = '';
    }
    if (interactive) {
      lines.setPrompt(statement ? '  -> ' : 'sql> ');
      lines.prompt();
    }
  }
  if (statement.trim() && !interactive) await run(client, statement);
}

try {
  const database = await reach(loadSettings());
  const client = new pg.Client({ ...database.connection, types: asText });
  await client.connect().catch((cause: unknown) => {
    throw new StartupError(`Can't reach the database: ${String(cause)}`);
  });
  const statements = process.argv.slice(2).join(' ');
  await (statements ? run(client, statements) : converse(client));
  await client.end();
  await database.close();
} catch (failure) {
  exitWith(failure);
}
