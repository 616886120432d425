import { NitroSQLite } from 'react-native-nitro-sqlite';

import { createDatabase } from '../database';
import {
  copyBundledFile,
  deleteFileIfPresent,
  readBundledFile,
} from '../files';

jest.mock('react-native-fs', () => ({ DocumentDirectoryPath: '/documents' }));
jest.mock('react-native-nitro-sqlite', () => ({
  NitroSQLite: { open: jest.fn(), native: { close: jest.fn() } },
}));
jest.mock('../files');

const COPY_PATH = '/documents/bundled-catalog.sqlite';
const openConnection = NitroSQLite.open as jest.Mock;
const executeAsync = jest.fn();

/** Opens a database on which each statement in `errors` rejects. */
async function openDatabase(errors: Record<string, Error> = {}) {
  executeAsync.mockImplementation(async (sql: string) => {
    if (sql in errors) {
      throw errors[sql];
    }
    return { rows: { _array: [{ id: 1 }] } };
  });
  const database = createDatabase();
  await database.open();
  executeAsync.mockClear();
  return database;
}

function getExecutedStatements() {
  return executeAsync.mock.calls.map(([sql]) => sql);
}

function failNextOpen(message: string) {
  openConnection.mockImplementationOnce(() => {
    throw new Error(message);
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  openConnection.mockReturnValue({ executeAsync });
});

describe('open', () => {
  test('opens castmark.db once', async () => {
    const database = await openDatabase();

    await database.open();

    expect(openConnection.mock.calls).toEqual([[{ name: 'castmark.db' }]]);
  });

  test('leaves a file that fails to open untouched', async () => {
    failNextOpen('unable to open database file');

    await expect(openDatabase()).rejects.toThrow('unable to open');
    expect(deleteFileIfPresent).not.toHaveBeenCalled();
    expect(copyBundledFile).not.toHaveBeenCalled();
  });

  test('replaces the connection of a previous JavaScript runtime', async () => {
    failNextOpen('Database castmark.db is already open.');

    await openDatabase();

    expect(NitroSQLite.native.close).toHaveBeenCalledWith('castmark.db');
  });
});

describe('execute', () => {
  test('binds the parameters and returns the rows', async () => {
    const database = await openDatabase();

    expect(await database.execute('SELECT ?', [1])).toEqual([{ id: 1 }]);
    expect(executeAsync).toHaveBeenCalledWith('SELECT ?', [1]);
  });

  test('rejects before open', async () => {
    await expect(createDatabase().execute('SELECT')).rejects.toThrow(
      'not open',
    );
  });

  test('runs after a failed statement', async () => {
    const database = await openDatabase({ INSERT: new Error('constraint') });
    await expect(database.execute('INSERT')).rejects.toThrow('constraint');

    expect(await database.execute('SELECT')).toEqual([{ id: 1 }]);
  });
});

describe('runTransaction', () => {
  test('delays a concurrent statement until the commit', async () => {
    const database = await openDatabase();

    await Promise.all([
      database.runTransaction(transaction => transaction.execute('INSERT')),
      database.execute('SELECT'),
    ]);

    expect(getExecutedStatements()).toEqual([
      'BEGIN',
      'INSERT',
      'COMMIT',
      'SELECT',
    ]);
  });

  test.each(['INSERT', 'COMMIT'])('rolls back when %s fails', async sql => {
    const error = new Error('constraint failed');
    const database = await openDatabase({ [sql]: error });

    const result = database.runTransaction(transaction =>
      transaction.execute('INSERT'),
    );

    await expect(result).rejects.toBe(error);
    expect(getExecutedStatements().slice(-2)).toEqual([sql, 'ROLLBACK']);
  });

  test('keeps the original error when ROLLBACK fails', async () => {
    const database = await openDatabase({
      COMMIT: new Error('disk is full'),
      ROLLBACK: new Error('no transaction is active'),
    });

    await expect(database.runTransaction(jest.fn())).rejects.toThrow(
      'disk is full',
    );
  });
});

describe('bundled catalog', () => {
  test('reads the version from the manifest', async () => {
    jest
      .mocked(readBundledFile)
      .mockResolvedValue('{"version": 3, "releaseCount": 43000}');

    expect(await createDatabase().getBundledCatalogVersion()).toBe(3);
  });

  test('attaches a copy for the duration of the operation', async () => {
    const database = await openDatabase();

    await database.runWithBundledCatalog(async () => {
      await database.execute('INSERT');
    });

    expect(copyBundledFile).toHaveBeenCalledWith('catalog.sqlite', COPY_PATH);
    expect(executeAsync.mock.calls).toEqual([
      ['ATTACH DATABASE ? AS bundled', [COPY_PATH]],
      ['INSERT', undefined],
      ['DETACH DATABASE bundled', undefined],
    ]);
  });

  test('detaches and deletes the copy when the operation fails', async () => {
    const database = await openDatabase();
    const operation = jest.fn().mockRejectedValue(new Error('disk is full'));

    await expect(database.runWithBundledCatalog(operation)).rejects.toThrow(
      'disk is full',
    );
    expect(getExecutedStatements()).toContain('DETACH DATABASE bundled');
    expect(deleteFileIfPresent).toHaveBeenCalledWith(COPY_PATH);
  });

  test('deletes a partial copy without attaching it', async () => {
    const database = await openDatabase();
    jest.mocked(copyBundledFile).mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(database.runWithBundledCatalog(jest.fn())).rejects.toThrow(
      'ENOSPC',
    );
    expect(getExecutedStatements()).toEqual([]);
    expect(deleteFileIfPresent).toHaveBeenCalledWith(COPY_PATH);
  });
});
