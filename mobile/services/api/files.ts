import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import { filePart } from './filePart';

export interface PickedFile {
  uri: string;
  name: string;
  mimeType: string;
  size: number;
}

export type FileToSend = Pick<PickedFile, 'uri' | 'mimeType'>;

export interface Transfer {
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** An image or an export on the server. */
export interface RemoteFile extends Transfer {
  client: AxiosInstance;
  ref: string;
}

export const pathOf = ({ ref }: RemoteFile): string => `/files/${encodeURIComponent(ref)}`;

/** The server is silent while an image or a page waits its turn behind other members'. */
export const TRANSFER_TIMEOUT_MS = 180_000;

export async function sendFile<Reply>(
  client: AxiosInstance,
  { onProgress, ...request }: AxiosRequestConfig & Transfer,
  { uri, mimeType }: FileToSend,
): Promise<Reply> {
  const data = new FormData();
  data.append('file', await filePart(uri, mimeType));
  const reply = await client.request<Reply>({
    timeout: TRANSFER_TIMEOUT_MS,
    ...request,
    data,
    headers: { 'Content-Type': 'multipart/form-data' },
    onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
  });
  return reply.data;
}
