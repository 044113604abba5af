import { ApiError } from '@/services/api/ApiError';
import { UploadQueue } from '@/services/sync/UploadQueue';

const FILE = { uri: 'file:///picked', name: 'a.png', mimeType: 'image/png', size: 5 };
const IMAGE = { imageRef: 'ref', widthPx: 9, heightPx: 9 };

/** A queue holding one drawing, whose first attempt has begun. */
async function queueWith(send, fields = {}) {
  const stored = new Map();
  const saveAll = jest.fn();
  const surroundings = {
    send,
    store: {
      write: async (entries) => new Map(entries).forEach((text, key) => stored.set(key, text)),
      readAll: async () => [...stored],
    },
    folder: { copyIn: jest.fn(), remove: jest.fn(), uriOf: async () => 'file:///kept' },
    replica: { saveAll, latest: jest.fn(), flush: jest.fn(), drawingsOf: () => [] },
  };
  const queue = new UploadQueue(surroundings);
  await queue.add({ id: 'd', propertyId: 'p', name: 'East', kind: 'plan', ...fields }, FILE);
  return { queue, saveAll, surroundings };
}

const failing = (code) => jest.fn().mockRejectedValue(new ApiError(code));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a failing server is tried again after ever longer pauses, or at once when asked', async () => {
  const send = failing('server-error');
  const { queue, saveAll } = await queueWith(send);
  await queue.attemptEnded('d');
  for (const [wait, attempts] of [
    [29_000, 1],
    [1000, 2],
    [59_000, 2],
    [1000, 3],
  ]) {
    jest.advanceTimersByTime(wait);
    await queue.sendDue();
    expect(send).toHaveBeenCalledTimes(attempts);
  }
  expect(queue.waiting.get()).toBe(1);

  send.mockResolvedValue(IMAGE);
  await Promise.all([queue.sendAll(), queue.sendAll()]);
  expect(saveAll.mock.calls).toEqual([['drawing', [expect.objectContaining(IMAGE)]]]);
  expect(queue.waiting.get()).toBe(0);
});

test('a bad file stays listed with its cause, and is neither counted nor sent again', async () => {
  const send = failing('image-damaged');
  const { queue } = await queueWith(send);
  await queue.attemptEnded('d');
  await queue.sendAll();
  expect(send).toHaveBeenCalledTimes(1);
  expect(queue.uploads.get()).toMatchObject([{ problem: 'image-damaged' }]);
  expect(queue.waiting.get()).toBe(0);
});

test('a turn and a crop outlast a restart', async () => {
  const send = failing('offline');
  const { queue, surroundings } = await queueWith(send, {
    framing: { turn: 90, crop: [0, 0.25, 1, 0.5] },
  });
  await queue.attemptEnded('d');
  send.mockClear();
  const reopened = new UploadQueue(surroundings);
  await reopened.load();
  await reopened.sendDue();
  expect(send.mock.calls[0][1].params).toEqual({ turn: 90, crop: '0,0.25,1,0.5' });
});

test('an image that arrives just after it was cancelled makes no drawing', async () => {
  const send = jest.fn(async () => queue.discard('d').then(() => IMAGE));
  send.mockRejectedValueOnce(new ApiError('offline'));
  const { queue, saveAll } = await queueWith(send);
  await queue.attemptEnded('d');
  await queue.send('d');
  expect(send).toHaveBeenCalledTimes(2);
  expect(saveAll).not.toHaveBeenCalled();
  expect(queue.uploads.get()).toEqual([]);
});
