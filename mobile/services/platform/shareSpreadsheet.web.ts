import { XLSX_TYPE } from '@repair-record/core';

const link = document.createElement('a');

/** Downloads the file. It is held until the next export, as a browser may read it late. */
export async function shareSpreadsheet(name: string, bytes: ArrayBuffer): Promise<void> {
  URL.revokeObjectURL(link.href);
  link.href = URL.createObjectURL(new Blob([bytes], { type: XLSX_TYPE }));
  link.download = name;
  link.click();
}
