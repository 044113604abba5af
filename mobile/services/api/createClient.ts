import { create, type AxiosInstance } from 'axios';
import { ApiError, toApiError } from './ApiError';

const TIMEOUT_MS = 60_000;

export function createClient(): AxiosInstance {
  const client = create({ timeout: TIMEOUT_MS });
  client.interceptors.response.use(
    (reply) => {
      // The API never answers with a page; a Wi-Fi network's log-in portal does.
      if (String(reply.headers['content-type']).includes('text/html'))
        throw new ApiError('offline');
      return reply;
    },
    (error: unknown) => Promise.reject(toApiError(error)),
  );
  return client;
}

export function pointAt(client: AxiosInstance, serverUrl: string, token?: string): AxiosInstance {
  client.defaults.baseURL = `${serverUrl}/api`;
  client.defaults.headers.common.Authorization = token && `Bearer ${token}`;
  return client;
}
