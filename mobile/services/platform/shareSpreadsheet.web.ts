import { XLSX_TYPE } from '@repair-record/core';
import { downloadBytes } from '../api/downloadBytes.web';
import type { RemoteFile } from '../api/files';

const link = document.createElement('a');

/** Downloads the file. It is held until the next export, as a browser may read it late. */
export async function shareSpreadsheet(name: string, remote: RemoteFile): Promise<void> {
  const bytes = await downloadBytes(remote);
  URL.revokeObjectURL(link.href);
  link.href = URL.createObjectURL(new Blob([bytes], { type: XLSX_TYPE }));
  link.download = name;
  link.click();
}
