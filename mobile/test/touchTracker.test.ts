import { FIT } from '@/components/pages/viewer/camera';
import { createControls } from '@/components/pages/viewer/useCamera';

const ROOM = { width: 1024, height: 1024, widthPx: 1000, heightPx: 1000 };

/** The viewer's controls. Each touch waits for the tools to have heard of it, unless `busy`. */
function open({ claims = false, takesDrags } = {}) {
  const drag = { move: jest.fn(), finish: jest.fn(), cancel: jest.fn() };
  const onTap = jest.fn();
  const rested = jest.fn();
  const options = { room: ROOM, onTap, takesDrags, claimDrag: () => (claims ? drag : null) };
  const controls = createControls(options, rested, () => options);
  const clock = { now: 0 };
  const send =
    (phase) =>
    async (x, { id = 0, pen = false } = {}) =>
      controls.touch({ phase, contacts: [{ id, x, y: 512 }], pen, time: clock.now });
  const [down, move, up, cancel] = ['down', 'move', 'up', 'cancel'].map(send);
  const taps = () => onTap.mock.calls.map(([{ x }]) => x);
  const panned = () => Math.round((0.5 - controls.camera.get().centre.x) * 1000);
  return { down, move, up, cancel, taps, panned, drag, clock, rested, controls };
}

const SECOND = { id: 1 };
const PEN = { id: 2, pen: true };

test('a touch that stays within 10 points is a tap, however long and whatever it began on', async () => {
  const { down, move, up, taps, panned, drag, clock } = open({ claims: true });
  await down(100);
  await move(110);
  clock.now = 3000;
  await up(110);
  expect([taps(), panned(), drag.move.mock.calls]).toEqual([[100], 0, []]);
});

test('a pan that returns to its start is no tap', async () => {
  const { down, move, up, taps, panned, rested } = open();
  await down(100);
  await move(130);
  expect(panned()).toBe(30);
  await move(100);
  await up(100);
  expect([taps(), rested.mock.calls.length]).toEqual([[], 1]);
});

test('with nothing to drag, a pan does not wait for the app', () => {
  const { down, move, panned } = open({ takesDrags: { get: () => false } });
  down(100);
  move(130);
  expect(panned()).toBe(30);
});

test('a stroke made while the app is busy arrives whole', async () => {
  const { down, move, up, panned, drag } = open({ claims: true });
  await Promise.all([down(100), move(105), move(120), move(140), up(140)]);
  expect(drag.move.mock.calls.map(([{ x }]) => x)).toEqual([105, 120, 140]);
  expect([drag.finish.mock.calls.length, panned()]).toEqual([1, 0]);
});

test('a pinch zooms about the fingers, lifting one makes no jump, and it leaves no tap', async () => {
  const { down, move, up, taps, rested } = open();
  await down(462);
  await down(562, SECOND);
  await move(612, SECOND);
  await move(412);
  await up(612, SECOND);
  await move(412);
  await up(412);
  const centre = { x: expect.closeTo(FIT.centre.x), y: expect.closeTo(FIT.centre.y) };
  expect([taps(), rested.mock.calls]).toEqual([[], [[{ zoom: expect.closeTo(2), centre }]]]);
});

test.each([
  ['a second finger', ({ down }) => down(200, SECOND)],
  ['the system', ({ cancel }) => cancel(140)],
])('a drag that %s interrupts leaves nothing', async (_, interrupt) => {
  const viewer = open({ claims: true });
  await viewer.down(100);
  await viewer.move(140);
  await interrupt(viewer);
  await viewer.up(140);
  await viewer.up(200, SECOND);
  expect(viewer.drag.cancel).toHaveBeenCalledTimes(1);
  expect(viewer.drag.finish).not.toHaveBeenCalled();
  expect(viewer.taps()).toEqual([]);
});

test.each(['before', 'after'])('a palm that lands %s the pen loses no stroke', async (when) => {
  const { down, move, up, taps, panned, drag } = open({ claims: true });
  if (when === 'before') await down(400);
  await down(100, PEN);
  await move(120, PEN);
  if (when === 'after') await down(400);
  await move(430);
  await move(140, PEN);
  await up(140, PEN);
  await up(430);
  expect(drag.move).toHaveBeenLastCalledWith({ x: 140, y: 512 });
  expect([drag.finish.mock.calls.length, taps(), panned()]).toEqual([1, [], 0]);
});

test('once a pen is in use, a resting hand is no tap, but a finger’s tap is', async () => {
  const { down, up, taps, clock } = open();
  const rest = async (x, from, until, options) => {
    clock.now = from;
    await down(x, options);
    clock.now = until;
    await up(x, options);
  };
  await rest(100, 0, 900, PEN);
  await rest(200, 1000, 1100);
  await rest(300, 5000, 7000);
  await rest(400, 8000, 8100);
  expect(taps()).toEqual([100, 400]);
});

test('a touch calls only worklets, and what it hands over to the app', () => {
  const plain = new Set();
  const visit = (worklet) => {
    for (const [name, used] of Object.entries(worklet.__closure)) {
      if (used?.__workletHash) visit(used);
      else if (typeof used === 'function') plain.add(name);
    }
  };
  visit(open().controls.touch);
  expect([...plain].sort()).toEqual(['rest', 'scheduleOnRN', 'tell']);
});
