import type { AxiosInstance } from 'axios';
import { api } from './client';
import { filePart } from './filePart';

export interface PickedFile {
  uri: string;
  name: string;
  mimeType: string;
  size: number;
}

export const TRANSFER_TIMEOUT_MS = 600_000;

export async function uploadFile<Reply>(
  path: string,
  file: PickedFile,
  client: AxiosInstance = api,
): Promise<Reply> {
  const form = new FormData();
  // The server goes by content, and a member's own file name may not survive a header.
  form.append('file', await filePart({ ...file, name: 'file' }));
  const reply = await client.post<Reply>(path, form, {
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: TRANSFER_TIMEOUT_MS,
  });
  return reply.data;
}
