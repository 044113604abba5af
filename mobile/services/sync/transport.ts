import {
  DATA_FORMAT,
  type Drawing,
  type PullReply,
  type PushReply,
  type PushRequest,
} from '@repair-record/core';
import type { AxiosInstance } from 'axios';
import { hasCode } from '../api/ApiError';
import { sendFile } from '../api/files';
import type { FileFolder } from '../storage/types';

export interface Transport {
  push(request: PushRequest): Promise<PushReply>;
  pull(scope: string, since: string): Promise<PullReply>;
  /** Gives a restored server this device's copy of a drawing's image, if there is one. */
  restoreImage(drawing: Drawing): Promise<void>;
}

const format = DATA_FORMAT;

export const httpTransport = (
  client: AxiosInstance,
  images: Pick<FileFolder, 'uriOf'>,
): Transport => ({
  push: async (request) =>
    (await client.post<PushReply>('/sync/push', { ...request, format })).data,

  pull: async (scope, since) =>
    (await client.get<PullReply>('/sync/pull', { params: { scope, since, format } })).data,

  async restoreImage({ imageRef, widthPx, heightPx }) {
    try {
      const uri = await images.uriOf(imageRef);
      const request = { method: 'PUT', url: `/images/${imageRef}`, params: { widthPx, heightPx } };
      if (uri) await sendFile(client, request, { uri, mimeType: 'application/octet-stream' });
    } catch (error) {
      // A copy that is of no use must not block the outbox: its drawing is refused instead.
      if (hasCode(error, 'offline', 'server-error', 'storage-full')) throw error;
    }
  },
});
