import type { Change, PullReply, PushReply } from '@repair-record/core';
import type { AxiosInstance } from 'axios';

export interface Transport {
  push(changes: Change[]): Promise<PushReply>;
  pull(since: string): Promise<PullReply>;
}

export const httpTransport = (client: AxiosInstance): Transport => ({
  push: async (changes) => (await client.post<PushReply>('/sync/push', { changes })).data,
  pull: async (since) => (await client.get<PullReply>('/sync/pull', { params: { since } })).data,
});
