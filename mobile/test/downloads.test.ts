import { XLSX_TYPE } from '@repair-record/core';
import { shareAsync } from 'expo-sharing';
import { createClient, pointAt } from '@/services/api/createClient';
import { shareSpreadsheet } from '@/services/platform/shareSpreadsheet';
import { fileFolder } from '@/services/storage/fileFolder';
import { disk } from './support/tabletDisk';
import { network } from './support/tabletNetwork';

jest.mock('expo-file-system', () => require('./support/tabletDisk').fileSystem);
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const client = pointAt(createClient(), 'https://repairs.example.com', 'token');
const folder = fileFolder('images');
const serve = (ref, ...bytes) =>
  (network.routes[`GET /files/${ref}`] = jest.fn(() => ({
    headers: { 'content-length': bytes.length },
    data: Uint8Array.from(bytes).buffer,
  })));

/** Answers the HEAD, then reports progress at these seconds, and never ends. */
function serveSlowly(ref, seconds) {
  serve(ref)
    .mockReturnValueOnce({})
    .mockImplementation(({ signal, onProgress }) => {
      for (const at of seconds)
        setTimeout(onProgress, at * 1000, { bytesWritten: at, totalBytes: 100 });
      return new Promise((_, reject) => signal.addEventListener('abort', reject));
    });
}

beforeEach(() => {
  jest.useFakeTimers();
  Object.assign(network, { routes: {}, requests: [] });
  Object.assign(disk, { files: new Map(), freeBytes: Infinity });
});

test('an export goes straight to a file under its name, and only the latest is kept', async () => {
  serve('old', 1);
  const route = serve('new', 2, 3);
  await shareSpreadsheet('Old.xlsx', { client, ref: 'old' });
  await shareSpreadsheet('桜台 A.xlsx', { client, ref: 'new' });

  const [uri, options] = jest.mocked(shareAsync).mock.lastCall;
  expect(uri).toMatch(/\/桜台 A\.xlsx$/);
  expect(options).toMatchObject({ mimeType: XLSX_TYPE });
  expect([...disk.files]).toEqual([[uri, Uint8Array.of(2, 3)]]);
  expect(route.mock.lastCall[0].headers).toEqual({ Authorization: 'Bearer token' });
  expect(network.requests.map(({ method }) => method)).toEqual(['head', 'head']);
});

test.each([
  ['offline', { headers: { 'content-type': 'text/html' } }],
  ['not-found', { status: 404 }],
  ['device-storage-failed', { headers: { 'content-length': '11' } }],
])('a download that fails as "%s" leaves no file', async (code, reply) => {
  disk.freeBytes = 10;
  serve('ref').mockReturnValue({ data: new ArrayBuffer(1), ...reply });
  await expect(folder.download('ref', { client, ref: 'ref' })).rejects.toMatchObject({ code });
  expect(disk.files.size).toBe(0);
});

test('a download lasts while it moves, and ends 30 seconds after it stops', async () => {
  serveSlowly('ref', [25, 50, 75]);
  const [onProgress, failed] = [jest.fn(), jest.fn()];
  folder.download('ref', { client, ref: 'ref', onProgress }).catch(failed);
  await jest.advanceTimersByTimeAsync(104_000);
  expect(onProgress.mock.calls).toEqual([[0.25], [0.5], [0.75]]);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(2000);
  expect(failed).toHaveBeenCalledWith(expect.objectContaining({ code: 'offline' }));
});

test('a download can be cancelled', async () => {
  serveSlowly('ref', []);
  const controller = new AbortController();
  const download = folder.download('ref', { client, ref: 'ref', signal: controller.signal });
  await jest.advanceTimersByTimeAsync(1000);
  controller.abort();
  await expect(download).rejects.toMatchObject({ code: 'cancelled' });
});
