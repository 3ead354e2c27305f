import { Fingers } from '@/components/canvas/touch/fingers';
import { Viewport } from '@/components/canvas/viewport';

const FINGER = { isPen: false, breadth: 0 };
const PEN = { isPen: true, breadth: 0 };

beforeEach(() => {
  jest.useFakeTimers();
  Object.assign(globalThis, {
    requestAnimationFrame: (run) => setTimeout(run, 16),
    cancelAnimationFrame: clearTimeout,
  });
});

/** At 10 mm a pixel. */
function canvas() {
  const viewport = new Viewport();
  viewport.size = { width: 800, height: 600 };
  const done = [];
  const one = {
    tap: () => done.push('tap'),
    begin: ({ x }) => !!done.push(`from ${x}`),
    move() {},
    end: ({ x }) => done.push(`to ${x}`),
    cancel() {},
  };
  const fingers = new Fingers(viewport, one, () => false);
  const at = (id: number, x: number) => [{ id, x, y: 100, absoluteX: x, absoluteY: 100 }];
  return {
    done,
    camera: viewport.camera,
    down: (id, x, tip = FINGER) => fingers.press(at(id, x), tip),
    move: (id, x) => fingers.move(at(id, x)),
    up: (id, x) => fingers.lift(at(id, x)),
  };
}

test('a pinch moves the camera once a frame, to the latest touches', () => {
  const { camera, down, move } = canvas();
  const moved = jest.fn();
  camera.subscribe(moved);
  down(0, 300);
  down(1, 400);
  for (let step = 1; step <= 5; step++) {
    move(0, 300 - 10 * step);
    move(1, 400 + 10 * step);
  }
  jest.advanceTimersByTime(100);
  expect([moved.mock.calls.length, camera.get().mmPerPx]).toEqual([1, 5]);
});

test('a pinch whose second finger comes late still zooms, and draws nothing', () => {
  const { camera, done, down, move, up } = canvas();
  down(0, 300);
  jest.advanceTimersByTime(600);
  down(1, 400);
  for (let step = 1; step <= 5; step++) {
    move(0, 300 - 10 * step);
    move(1, 400 + 10 * step);
    jest.advanceTimersByTime(16);
  }
  up(0, 250);
  up(1, 450);
  expect(camera.get().mmPerPx).toBe(5);
  expect(done.filter((step) => !step.startsWith('from'))).toEqual([]);
});

test.each(['before', 'after'])('a hand that lands just %s a stylus is ignored, however it slides', (order) => {
  const { camera, done, down, move, up } = canvas();
  const before = camera.get();
  if (order === 'before') down(1, 600);
  down(0, 100, PEN);
  if (order === 'after') down(1, 600);
  for (const x of [50, 100, 200]) {
    move(0, 100 + x);
    move(1, 600 - x);
    jest.advanceTimersByTime(16);
  }
  up(0, 300);
  up(1, 400);
  expect(done).toEqual(['from 1000', 'to 3000']);
  expect(camera.get()).toBe(before);
});

test('a finger that is aiming when the palm lands still draws, and the palm then lifts without a tap', () => {
  const { done, down, move, up } = canvas();
  down(0, 100);
  jest.advanceTimersByTime(600);
  down(1, 600);
  for (const x of [140, 200, 300]) {
    move(0, x);
    jest.advanceTimersByTime(16);
  }
  up(0, 300);
  up(1, 600);
  expect(done).toEqual(['from 1000', 'to 3000']);
});
