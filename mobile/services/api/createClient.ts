import axios, { create, getAdapter, type AxiosAdapter, type AxiosInstance } from 'axios';
import { ApiError, toApiError } from './ApiError';
import { untilStalled } from './stall';

export const STALL_MS = 30_000;

/** Makes `timeout` the longest silence, so that a slow link can take as long as it needs. */
const timingOutOnStall: AxiosAdapter = (config) =>
  untilStalled(config.timeout || STALL_MS, config.signal, (signal, moved) =>
    getAdapter(axios.defaults.adapter)({
      ...config,
      signal,
      timeout: 0,
      onUploadProgress(event) {
        moved();
        config.onUploadProgress?.(event);
      },
      onDownloadProgress(event) {
        moved();
        config.onDownloadProgress?.(event);
      },
    }),
  );

export function createClient(): AxiosInstance {
  const client = create({ adapter: timingOutOnStall });
  client.interceptors.response.use(
    (reply) => {
      // The API never answers with a page; a Wi-Fi network's log-in portal does.
      if (String(reply.headers['content-type']).includes('text/html'))
        throw new ApiError('offline', 'no-connection');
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
