import { printAsync } from 'expo-print';
import { openDatabaseAsync } from 'expo-sqlite';

import { printer } from '../../src/device/printer';
import { openExpoSqlite } from '../../src/storage/expoSqlite';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(async () => ({})) }));

test('opening the database again reuses the first handle', async () => {
  await openExpoSqlite();
  await openExpoSqlite();
  expect(openDatabaseAsync).toHaveBeenCalledTimes(1);
});

test('cancelling the iOS print dialog is not a failure', async () => {
  printAsync.mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });
  await expect(printer.printHtml('<p>Draw</p>')).resolves.toBeUndefined();
});

test('a failed print job is reported', async () => {
  printAsync.mockRejectedValue({ code: 'ERR_PRINTING_JOB_FAILED' });
  await expect(printer.printHtml('<p>Draw</p>')).rejects.toEqual({
    code: 'ERR_PRINTING_JOB_FAILED',
  });
});
