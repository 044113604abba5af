import { XLSX_TYPE } from '@repair-record/core';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { downloadToFile } from '../api/downloadToFile';
import type { RemoteFile } from '../api/files';

/** Opens the share sheet. The file stays until the next export, as another app may read it late. */
export async function shareSpreadsheet(name: string, remote: RemoteFile): Promise<void> {
  const folder = new Directory(Paths.cache, 'export');
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, name);
  await downloadToFile(remote, file);
  await shareAsync(file.uri, {
    mimeType: XLSX_TYPE,
    UTI: 'org.openxmlformats.spreadsheetml.sheet',
    dialogTitle: name,
  });
}
