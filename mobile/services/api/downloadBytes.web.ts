import { pathOf, type RemoteFile } from './files';

export async function downloadBytes(remote: RemoteFile): Promise<ArrayBuffer> {
  const { client, signal, onProgress } = remote;
  const reply = await client.get<ArrayBuffer>(pathOf(remote), {
    responseType: 'arraybuffer',
    signal,
    onDownloadProgress: ({ progress }) => onProgress?.(progress ?? 0),
  });
  return reply.data;
}
