import { File, Paths } from 'expo-file-system';
import { StorageError } from '../storage/StorageError';
import { ApiError } from './ApiError';
import { STALL_MS } from './createClient';
import { pathOf, type RemoteFile } from './files';
import { untilStalled } from './stall';

/** On a tablet. The bytes never pass through JavaScript, which would decode them from base64. */
export async function downloadToFile(remote: RemoteFile, target: File): Promise<void> {
  const { client, signal, onProgress } = remote;
  const url = pathOf(remote);
  // The downloader shows no headers, and would save a Wi-Fi portal's page as the file.
  const { headers } = await client.head(url, { signal });
  if (Number(headers['content-length']) > Paths.availableDiskSpace) {
    throw new StorageError('device-storage-failed');
  }
  try {
    await untilStalled(STALL_MS, signal, (stop, moved) =>
      File.downloadFileAsync(client.getUri({ url }), target, {
        headers: { Authorization: String(client.defaults.headers.common.Authorization) },
        idempotent: true,
        signal: stop,
        onProgress({ bytesWritten, totalBytes }) {
          moved();
          if (totalBytes > 0) onProgress?.(bytesWritten / totalBytes);
        },
      }),
    );
  } catch {
    throw new ApiError(signal?.aborted ? 'cancelled' : 'offline');
  }
}
