import { trackTouches } from '@/components/pages/viewer/touchTracker';

function track({ claims = false } = {}) {
  const drag = { move: jest.fn(), finish: jest.fn(), cancel: jest.fn() };
  const heard = {
    tap: jest.fn(),
    claimDrag: () => (claims ? drag : null),
    moveCamera: jest.fn(),
    settleCamera: jest.fn(),
    restoreCamera: jest.fn(),
  };
  const clock = { now: 0 };
  return {
    ...trackTouches(
      () => heard,
      () => clock.now,
    ),
    heard,
    drag,
    clock,
  };
}

const finger = (x, id = 0) => [{ id, x, y: 0 }];

test('a finger that slips up to 10 points is a tap where it landed', () => {
  const { down, move, up, heard } = track();
  down(finger(100));
  move(finger(109));
  up(finger(109));
  expect(heard.tap).toHaveBeenCalledWith({ x: 100, y: 0 }, false);
  expect(heard.restoreCamera).toHaveBeenCalled();
});

test('a pan that returns to its start is no tap', () => {
  const { down, move, up, heard } = track();
  down(finger(100));
  move(finger(130));
  move(finger(100));
  up(finger(100));
  expect(heard.tap).not.toHaveBeenCalled();
  expect(heard.settleCamera).toHaveBeenCalledTimes(1);
});

test('a long rest is a long press, unless a second finger joins it', () => {
  const { down, up, heard, clock } = track();
  down(finger(100));
  clock.now = 600;
  up(finger(100));
  down(finger(100));
  clock.now = 1200;
  down(finger(200, 1));
  up(finger(200, 1));
  up(finger(100));
  expect(heard.tap.mock.calls).toEqual([[{ x: 100, y: 0 }, true]]);
});

test('a pinch zooms about the fingers, and lifting one makes no jump', () => {
  const { down, move, up, heard } = track();
  down([...finger(100), ...finger(200, 1)]);
  move(finger(300, 1));
  up(finger(300, 1));
  move(finger(101));
  expect(heard.moveCamera.mock.calls.map(([{ from, to, scale }]) => [from.x, to.x, scale])).toEqual(
    [
      [150, 200, 2],
      [100, 101, 1],
    ],
  );
});

test.each([
  ['a second finger', ({ down }) => down(finger(200, 1))],
  ['the system', ({ cancel }) => cancel()],
])('a drag that %s interrupts leaves nothing', (_, interrupt) => {
  const tracker = track({ claims: true });
  tracker.down(finger(100));
  tracker.move(finger(140));
  interrupt(tracker);
  tracker.up([...finger(140), ...finger(200, 1)]);
  expect(tracker.drag.cancel).toHaveBeenCalledTimes(1);
  expect(tracker.drag.finish).not.toHaveBeenCalled();
  expect(tracker.heard.tap).not.toHaveBeenCalled();
});
