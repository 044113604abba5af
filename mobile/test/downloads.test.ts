import { XLSX_TYPE } from '@repair-record/core';
import { shareAsync } from 'expo-sharing';
import { createClient, pointAt } from '@/services/api/createClient';
import { shareSpreadsheet } from '@/services/platform/shareSpreadsheet';
import { fileFolder } from '@/services/storage/fileFolder';
import { ImageCache } from '@/services/sync/ImageCache';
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

describe('drawing images', () => {
  const asked = () => network.requests.map(({ url }) => url.split('/').at(-1));

  test('wait for the plots, and then come one at a time, the opened drawing first', async () => {
    for (const ref of ['north', 'east', 'held']) serve(ref, 1);
    serveSlowly('south', []);
    disk.files.set(`${disk.documents}/images/held`, 'bytes');
    const plots = new Promise((resolve) => setTimeout(resolve, 5000));
    const images = new ImageCache(folder, client, () => plots);
    for (const ref of ['north', 'east', 'south', 'held']) void images.want(ref);
    await jest.advanceTimersByTimeAsync(1000);
    expect([asked(), images.imageOf('held').status]).toEqual([[], 'ready']);

    void images.want('south');
    await jest.advanceTimersByTimeAsync(10_000);
    expect(asked()).toEqual(['south']);
    await jest.advanceTimersByTimeAsync(30_000);
    expect(asked()).toEqual(['south', 'north', 'east']);
    expect(images.imageOf('south').status).toBe('missing');

    serve('south', 1);
    await images.retryMissing();
    expect(images.imageOf('south').status).toBe('ready');
  });

  test('are removed with their property, but never while shown or on their way', async () => {
    const lay = (name) => disk.files.set(`${disk.documents}/images/${name}`, 'bytes');
    ['held', 'evicted', 'shown', 'abandoned.partial'].forEach(lay);
    serveSlowly('coming', []);
    const images = new ImageCache(folder, client);
    await images.want('shown');
    void images.want('coming');
    await jest.advanceTimersByTimeAsync(1000);
    lay('coming.partial');
    await images.removeAllBut(new Set(['held']));
    const names = [...disk.files.keys()].map((uri) => uri.split('/').at(-1));
    expect(names).toEqual(['held', 'shown', 'coming.partial']);
    images.stop();
  });
});
