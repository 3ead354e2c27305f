/** The surface of what moves is small, and cuts nothing off. */
import { croppedSurface } from '@/components/canvas/croppedSurface';
import { PAPER } from '@/core/drawing/palette';
import { boxHolds } from '@/core/geometry/box';
import { viewedBox } from '@/core/geometry/camera';
import { drawMarks, markBox } from '@/core/tools/marks';

const CANVAS = { x: -5000, y: -3000, mmPerPx: 10, width: 1000, height: 700 };
const cropTo = (marks) => croppedSurface(CANVAS, [drawMarks(marks, PAPER, CANVAS.mmPerPx)]);

test('it holds a tag and a handle wherever they stand', () => {
  for (let at = -1000; at < 1000; at += 37) {
    const marks = [
      { kind: 'tag', at: { x: at, y: at / 2 }, text: '12.34 m', tone: 'accent' },
      { kind: 'handle', at: { x: at + 900, y: -at / 3 + 1e-7 }, shape: 'turn' },
    ];
    const surface = cropTo(marks);
    for (const mark of marks) expect(boxHolds(viewedBox(surface, surface), markBox(mark, 10))).toBe(true);
    expect(surface.width * surface.height).toBeLessThan(100_000);
  }
});

test('it never passes the canvas, and is one pixel when there is nothing to draw', () => {
  const points = [-1e5, 1e5].map((far) => ({ x: far, y: far }));
  expect(cropTo([{ kind: 'line', points, tone: 'accent' }])).toEqual(CANVAS);
  expect(cropTo([])).toMatchObject({ width: 1, height: 1 });
});
