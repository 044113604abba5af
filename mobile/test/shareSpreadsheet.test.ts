import { XLSX_TYPE } from '@repair-record/core';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { shareSpreadsheet } from '@/services/platform/shareSpreadsheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('shares the file under its name, and keeps only the latest', async () => {
  await shareSpreadsheet('Old.xlsx', Uint8Array.of(1).buffer);
  await shareSpreadsheet('桜台 A.xlsx', Uint8Array.of(2, 3).buffer);

  const [[oldUri], [uri, options]] = jest.mocked(shareAsync).mock.calls;
  expect(decodeURI(uri)).toMatch(/\/桜台 A\.xlsx$/);
  expect(options).toMatchObject({ mimeType: XLSX_TYPE });
  expect([...(await new File(uri).bytes())]).toEqual([2, 3]);
  expect(new File(oldUri).exists).toBe(false);
});
