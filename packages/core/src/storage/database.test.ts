import { createTestStorage } from '../../testing/storage.ts';
import { getFailure } from '../model/errors.ts';

async function createTestDatabase() {
  const { platform, storage } = await createTestStorage();
  await storage.database.write((transaction) => transaction.execute('CREATE TABLE notes (text)'));
  return { database: storage.database, faults: platform.faults };
}

const insertNote = (transaction) => transaction.execute("INSERT INTO notes VALUES ('a')");
const selectNotes = (sql) => sql.query('SELECT text FROM notes');

async function insertNoteAndFail(transaction) {
  await insertNote(transaction);
  await new Promise((resolve) => setTimeout(resolve, 5));
  throw new Error('task failed');
}

test('rolls back a task that throws', async () => {
  const { database } = await createTestDatabase();

  await expect(database.write(insertNoteAndFail)).rejects.toThrow('task failed');

  expect(await database.read(selectNotes)).toEqual([]);
});

test('hides uncommitted rows from a concurrent read', async () => {
  const { database } = await createTestDatabase();

  const [, read] = await Promise.allSettled([
    database.write(insertNoteAndFail),
    database.read(selectNotes),
  ]);

  expect(read.value).toEqual([]);
});

test('skips afterCommit callbacks when the commit fails', async () => {
  const { database, faults } = await createTestDatabase();
  const callback = jest.fn();
  faults.isDiskFull = true;

  await expect(
    database.write(async (transaction) => transaction.afterCommit(callback)),
  ).rejects.toThrow();

  expect(callback).not.toHaveBeenCalled();
});

test('accepts a write after a failed commit', async () => {
  const { database, faults } = await createTestDatabase();
  faults.isDiskFull = true;
  await expect(database.write(insertNote)).rejects.toThrow();
  faults.isDiskFull = false;

  await database.write(insertNote);

  expect(await database.read(selectNotes)).toEqual([{ text: 'a' }]);
});

test("recognizes SQLite's own report of a full database", async () => {
  const { database } = await createTestDatabase();
  await database.read((sql) => sql.execute('PRAGMA max_page_count = 1'));

  const error = await database
    .write((transaction) => transaction.execute('INSERT INTO notes VALUES (zeroblob(100000))'))
    .catch((error) => error);

  expect(getFailure(error)).toEqual({ code: 'storageFull' });
});
