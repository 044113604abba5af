import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import { api } from './client';
import { filePart } from './filePart';

export interface PickedFile {
  uri: string;
  name: string;
  mimeType: string;
  size: number;
}

export type FileToSend = Pick<PickedFile, 'uri' | 'mimeType'>;

export const TRANSFER_TIMEOUT_MS = 600_000;

export async function sendFile<Reply>(
  client: AxiosInstance,
  request: AxiosRequestConfig,
  file: FileToSend,
): Promise<Reply> {
  const data = new FormData();
  data.append('file', await filePart(file));
  const headers = { 'Content-Type': 'multipart/form-data' };
  return (await client.request<Reply>({ ...request, data, headers, timeout: TRANSFER_TIMEOUT_MS }))
    .data;
}

export const uploadFile = <Reply>(path: string, file: PickedFile): Promise<Reply> =>
  sendFile(api, { method: 'POST', url: path }, file);
