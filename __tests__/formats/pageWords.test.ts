/** What is written on the pages of the surveyed homes. */
import { PAPER_MM_PER_PX } from '@/config/export.config';
import { frameAround, textWidthPx } from '@/core/drawing/text';
import { boxHolds, boxOf } from '@/core/geometry/box';
import { overlapArea } from '@/core/geometry/clip';
import { anyOverlap } from '@/core/geometry/convex';
import { solidNear } from '@/core/plan/walls/bodies';

import { captionsOf, draftOf, planTextsOf } from '../support/exported';
import { room, walled } from '../support/furnished';
import { gridFloor } from '../support/planDocuments';
import { planOf } from '../support/surveyPlans';
import { FLAT, HOUSE, MANOR } from '../support/surveys';

const PLANS = { flat: planOf(FLAT), house: planOf(HOUSE), manor: planOf(MANOR) };
const DISCLAIMER =
  'Flat 4, 12 Elm Street. For guidance only: measurements are approximate, and form no part of a contract.';
const SETUPS = [
  [{}, 'metric'],
  [{}, 'imperial'],
  [{ paperName: 'Letter', isLandscape: false }, 'metric'],
  [{ paperName: null, paper: { width: 210, height: 148 }, contents: { notes: false } }, 'imperial'],
  [{ format: 'jpg' }, 'metric'],
  [{ format: 'jpg' }, 'imperial'],
];

const letters = (texts) => texts.join('').replace(/\s/g, '');

function frameOf({ text, at, sizePx, angle, align }, mmPerPx) {
  const width = textWidthPx(text, sizePx) * mmPerPx;
  const x = at.x + ({ left: 0.5, right: -0.5 }[align] ?? 0) * width;
  return frameAround({ x, y: at.y }, width, sizePx * mmPerPx, angle);
}

/** Every line of text, with its ground on the paper. */
function wordsOn({ plan, marks }) {
  const onPaper = ({ at, ...label }) => ({
    ...label,
    at: { x: (at.x - plan.origin.x) / plan.ratio, y: (at.y - plan.origin.y) / plan.ratio },
  });
  const labels = [...(plan?.drawing.labels.map(onPaper) ?? []), ...marks.flatMap((list) => list.labels)];
  return labels.map((label) => ({ text: label.text, frame: frameOf(label, PAPER_MM_PER_PX) }));
}

describe.each(Object.entries(PLANS))('the %s', (_, plan) => {
  test.each(SETUPS)('with %j in %s has whole names on the plan, and nothing overprinted', (chosen, units) => {
    const { pages } = draftOf({ ...plan, subtitle: DISCLAIMER }, chosen, units);
    plan.floors.forEach((floor, i) => {
      const written = letters(planTextsOf(pages[i]));
      expect(floor.rooms.map(({ name }) => name).filter((name) => !written.includes(letters([name])))).toEqual([]);
      const { drawing, ratio } = pages[i].plan;
      const isOnWall = (frame) => overlapArea([frame], solidNear(floor.walls, boxOf(frame))) > 0;
      expect(
        drawing.labels.filter((label) => isOnWall(frameOf(label, ratio * PAPER_MM_PER_PX))).map(({ text }) => text),
      ).toEqual([]);
    });
    for (const page of pages) {
      const words = wordsOn(page);
      const clashes = words.flatMap((a, i) =>
        words
          .slice(0, i)
          .filter((b) => anyOverlap([a.frame], [b.frame]))
          .map((b) => [a.text, b.text]),
      );
      expect(clashes).toEqual([]);
      const printable = { minX: 4, minY: 4, maxX: page.paper.width - 4, maxY: page.paper.height - 4 };
      expect(words.filter(({ text, frame }) => text.includes('…') || !boxHolds(printable, boxOf(frame)))).toEqual([]);
      expect(letters(captionsOf(page))).toContain(letters([DISCLAIMER]));
    }
  });
});

test('the table stands beside a flat, has its own pages for many rooms, and can be switched off', () => {
  const [page, ...others] = draftOf(PLANS.flat).pages;
  expect(others).toEqual([]);
  expect(captionsOf(page).join('|')).toContain('Study|max 3.19 × 3.16 m|9.68 m²');
  expect(captionsOf(page).join('|')).toContain('Living area, net|68.04 m²|Outdoor|3.54 m²');
  expect(planTextsOf(page)).toEqual(expect.arrayContaining(['8.44 m', '11.38 m']));
  expect(captionsOf(draftOf(PLANS.flat, { contents: { areaTable: false } }).pages[0])).not.toContain('Study');

  const [, ...listing] = draftOf([walled(gridFloor(10).walls)]).pages;
  expect(listing.map(({ plan }) => plan)).toEqual([null, null]);
  expect(listing.flatMap(captionsOf).filter((text) => text === '8.41 m²')).toHaveLength(100);
});

test('Fit holds a large house on a postcard', () => {
  const postcard = { paperName: null, paper: { width: 148, height: 105 }, contents: { areaTable: false } };
  expect(draftOf({ ...PLANS.manor, subtitle: DISCLAIMER }, postcard).pages).toHaveLength(1);
});

test('the total of some floors is not called that of all', () => {
  const floors = ['a', 'b', 'c'].map((id) => ({ ...room(4000, 3000), id }));
  const [page] = draftOf(floors, { omittedFloorIds: ['c'] }).pages;
  expect(captionsOf(page).join('|')).toContain('These 2 floors|Living area, net|24.00 m²');
});

test('a listing’s picture gives each room a name, size and area in type that can be read at 800 px', () => {
  const [{ paper, plan }] = draftOf(PLANS.flat, { format: 'jpg' }).pages;
  const texts = plan.drawing.labels.map(({ text }) => text);
  expect([/×/, /m²/].map((mark) => texts.filter((text) => mark.test(text)).length)).toEqual([7, 7]);
  expect(texts.filter((text) => /^[\d.]+ m$/.test(text))).toEqual([]);
  const smallestPx = Math.min(...plan.drawing.labels.map(({ sizePx }) => sizePx));
  expect((smallestPx * PAPER_MM_PER_PX * 800) / paper.width).toBeGreaterThan(11);
});
