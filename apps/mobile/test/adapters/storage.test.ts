import * as SecureStore from 'expo-secure-store';
import { openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';

import { ExpoSqliteExecutor } from '../../src/adapters/ExpoSqliteExecutor';
import { SecureTokenStorage } from '../../src/adapters/SecureTokenStorage';

jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));
jest.mock('expo-secure-store', () => {
  const valuesByKey = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: jest.fn(async (key) => valuesByKey.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => void valuesByKey.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => void valuesByKey.delete(key)),
  };
});

describe('ExpoSqliteExecutor', () => {
  function mockStatement(getAllSync: () => unknown[][]) {
    const statement = { executeForRawResultSync: () => ({ getAllSync }), finalizeSync: jest.fn() };
    const database = { prepareSync: () => statement };
    jest.mocked(openDatabaseSync).mockReturnValue(database as unknown as SQLiteDatabase);
    return statement;
  }

  test('finalizes a statement after reading its rows', () => {
    const statement = mockStatement(() => [[1, 'Lyon']]);

    const rows = new ExpoSqliteExecutor('test.db').executeStatement('SELECT 1, ?', ['Lyon']);

    expect(rows).toEqual([[1, 'Lyon']]);
    expect(statement.finalizeSync).toHaveBeenCalledTimes(1);
  });

  test('finalizes a statement that fails', () => {
    const statement = mockStatement(() => {
      throw new Error('database or disk is full');
    });
    const executor = new ExpoSqliteExecutor('test.db');

    expect(() => executor.executeStatement('VACUUM', [])).toThrow('disk is full');
    expect(statement.finalizeSync).toHaveBeenCalledTimes(1);
  });

  test('opens the database again after a failure to open it', () => {
    mockStatement(() => [[1]]);
    jest.mocked(openDatabaseSync).mockImplementationOnce(() => {
      throw new Error('Could not open database');
    });
    const executor = new ExpoSqliteExecutor('test.db');

    expect(() => executor.executeStatement('SELECT 1', [])).toThrow('Could not open');
    expect(executor.executeStatement('SELECT 1', [])).toEqual([[1]]);
  });
});

describe('SecureTokenStorage', () => {
  const TOKENS = { sessionToken: 'session', refreshToken: 'refresh' };
  const tokenStorage = new SecureTokenStorage();

  test('reads the tokens that it wrote', async () => {
    await tokenStorage.writeTokens(TOKENS);

    expect(await tokenStorage.readTokens()).toEqual(TOKENS);
  });

  test('reads null after clearing', async () => {
    await tokenStorage.writeTokens(TOKENS);

    await tokenStorage.clearTokens();

    expect(await tokenStorage.readTokens()).toBeNull();
  });

  test('keeps the tokens readable while the phone is locked, and out of its backups', async () => {
    await tokenStorage.writeTokens(TOKENS);

    expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(
      expect.any(String),
      expect.any(String),
      {
        keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      },
    );
  });

  test('rejects when the tokens cannot be encrypted', async () => {
    jest.mocked(SecureStore.setItemAsync).mockRejectedValueOnce(new Error('Could not encrypt'));

    await expect(tokenStorage.writeTokens(TOKENS)).rejects.toThrow('Could not encrypt');
  });

  test('rejects, rather than reading null, when the keychain is unavailable', async () => {
    jest
      .mocked(SecureStore.getItemAsync)
      .mockRejectedValueOnce(new Error('User interaction is not allowed.'));

    await expect(tokenStorage.readTokens()).rejects.toThrow('not allowed');
  });
});
