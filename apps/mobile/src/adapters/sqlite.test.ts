import { openDatabaseAsync } from 'expo-sqlite';
import { MAX_IDLE_STATEMENT_COUNT, sqlite } from './sqlite.ts';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

function createStatement() {
  return {
    executeAsync: jest.fn(async () => ({ getAllAsync: async () => [{ id: 1 }] })),
    finalizeAsync: jest.fn(async () => {}),
  };
}

async function openConnection(path = '/documents/app.sqlite') {
  const statements = [];
  const database = {
    execAsync: jest.fn(async () => {}),
    closeAsync: jest.fn(async () => {}),
    prepareAsync: jest.fn(async () => {
      statements.push(createStatement());
      return statements.at(-1);
    }),
  };
  jest.mocked(openDatabaseAsync).mockResolvedValue(database);
  return { connection: await sqlite.open(path), database, statements };
}

test('opens a new connection by percent-encoded URI', async () => {
  await openConnection('/my maps/a#1.mbtiles');

  expect(openDatabaseAsync).toHaveBeenLastCalledWith(
    'a%231.mbtiles',
    { useNewConnection: true, finalizeUnusedStatementsBeforeClosing: true },
    'file:///my%20maps',
  );
});

test('executes a script without preparing it', async () => {
  const { connection, database, statements } = await openConnection();

  await connection.execute('BEGIN; COMMIT');

  expect(database.execAsync).toHaveBeenCalledWith('BEGIN; COMMIT');
  expect(statements).toEqual([]);
});

test('binds parameters by position and returns the rows', async () => {
  const { connection, statements } = await openConnection();
  const parameters = ['a', 1.5, null, Uint8Array.of(7)];

  const rows = await connection.query('SELECT ?, ?, ?, ?', parameters);

  expect(statements[0].executeAsync).toHaveBeenCalledWith(parameters);
  expect(rows).toEqual([{ id: 1 }]);
});

test('prepares repeated SQL once', async () => {
  const { connection, statements } = await openConnection();

  await connection.query('SELECT ?', [1]);
  await connection.query('SELECT ?', [2]);

  expect(statements).toHaveLength(1);
});

test('gives concurrent queries a statement each and keeps one', async () => {
  const { connection, statements } = await openConnection();
  await connection.query('SELECT 1');

  await Promise.all([connection.query('SELECT 1'), connection.query('SELECT 1')]);

  expect(statements).toHaveLength(2);
  expect(statements.flatMap((statement) => statement.finalizeAsync.mock.calls)).toHaveLength(1);
});

test('finalizes the least recently used statement above the limit', async () => {
  const { connection, statements } = await openConnection();
  for (let index = 0; index < MAX_IDLE_STATEMENT_COUNT; index += 1) {
    await connection.query(`SELECT ${index}`);
  }
  await connection.query('SELECT 0');

  await connection.query('SELECT NULL');

  const finalized = statements.filter((statement) => statement.finalizeAsync.mock.calls.length > 0);
  expect(finalized).toEqual([statements[1]]);
});

describe('after a statement fails', () => {
  async function failQuery() {
    const context = await openConnection();
    await context.connection.query('DELETE FROM maps');
    context.statements[0].executeAsync.mockRejectedValue(new Error('database or disk is full'));
    context.statements[0].finalizeAsync.mockRejectedValue(new Error('finalize failed'));
    const error = await context.connection.query('DELETE FROM maps').catch((reason) => reason);
    return { ...context, error };
  }

  test("rejects with SQLite's first error", async () => {
    const { error } = await failQuery();

    expect(error.message).toBe('database or disk is full');
  });

  test('replaces the statement', async () => {
    const { connection, statements } = await failQuery();

    await connection.query('DELETE FROM maps');

    expect(statements[0].finalizeAsync).toHaveBeenCalled();
    expect(statements).toHaveLength(2);
  });
});

test('closes the database', async () => {
  const { connection, database } = await openConnection();

  await connection.close();

  expect(database.closeAsync).toHaveBeenCalled();
});
