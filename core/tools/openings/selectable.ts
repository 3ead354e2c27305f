/** How doors, windows, plain openings and stairs answer to selecting. */
import { openingOutline } from '@/core/drawing/drawWalls';
import { boxAround, boxOf, EMPTY_BOX } from '@/core/geometry/box';
import { curveLength, distanceTo, flatten, locate, pointAlong, tangentAlong } from '@/core/geometry/curve';
import { encloses } from '@/core/geometry/polygon';
import { lowest } from '@/core/geometry/spatial';
import { advance, dot, roundMm, scale, sub } from '@/core/geometry/vector';
import { pickById, removeById } from '@/core/plan/changes';
import { rehang } from '@/core/plan/edits/openings/hanging';
import { released } from '@/core/plan/edits/openings/measuredPlace';
import { clearancesOf, settled } from '@/core/plan/edits/openings/placeOpening';
import { hungOn, runThrough, type WallRun } from '@/core/plan/edits/openings/wallRun';
import { halfAt, wallBand, wallsById, wallsNear } from '@/core/plan/walls/bodies';
import { jambsOf, openingsByWall } from '@/core/plan/walls/openingShape';
import { markFrame, tagReach } from '@/core/tools/marks';
import { gridStep, roundToStep, TOUCH_PX } from '@/core/tools/snap';
import type { Grip, Mark, Selectable, ToolContext } from '@/core/tools/types';
import { lengthTag, wallUnder } from '@/core/tools/walls/selection';
import type { Selection } from '@/types/editor';
import type { Point } from '@/types/geometry';
import type { Floor, Opening, Wall } from '@/types/plan';

/** The Inspector's fields for the distances towards the wall's start and its end. */
export const CLEARANCE_FIELDS = ['from-start', 'from-end'] as const;

const SYMBOL_REACH_MM = 2000;
const CENTRE_SNAP_PX = 8;
/** Beyond a finger's reach of the wall, where a tap places the next opening. */
const TAG_OFFSET_PX = 16;

interface Hung {
  wall: Wall;
  opening: Opening;
}

export function openingIn(floor: Floor, { ids }: Selection): Hung | null {
  const [opening] = pickById(floor.openings, ids);
  const wall = opening && wallsById(floor.walls).get(opening.wallId);
  return wall ? { wall, opening } : null;
}

const gapOutline = ({ wall, opening }: Hung): Point[] => wallBand(wall, ...jambsOf(opening));

/** From a finger to the gap in the wall. Beyond a jamb, the finger means the wall. */
function gapDistance({ wall, opening }: Hung, at: Point): number {
  const { along, left } = locate(wall, at);
  return Math.abs(along - opening.offsetAlongWall) > opening.width / 2
    ? Infinity
    : Math.max(0, Math.abs(left) - halfAt(wall, along));
}

/** Centres the opening if it nearly is, and otherwise rounds its distance from the nearer corner. */
function snapped({ floor, wall }: WallRun, opening: Opening, context: ToolContext): Opening {
  const [before, after] = clearancesOf(floor, wall, opening).map(({ length }) => length);
  const step = gridStep(context) / 2;
  const toGrid = before < after ? roundToStep(before, step) - before : after - roundToStep(after, step);
  const by = Math.abs(after - before) / 2 <= CENTRE_SNAP_PX * context.mmPerPx ? (after - before) / 2 : toGrid;
  return { ...opening, offsetAlongWall: opening.offsetAlongWall + by };
}

/** The opening at the nearest round and free place. */
export function placedNear(run: WallRun, opening: Opening, context: ToolContext, reach: number): Opening | null {
  const free = settled(run.floor, run.wall, opening, reach);
  return free && settled(run.floor, run.wall, snapped(run, free, context), reach);
}

/** An opening as it lies on its whole run, released from its measured distance to be moved by hand. */
function loosened(floor: Floor, { wall, opening }: Hung): { run: WallRun; opening: Opening } {
  const run = runThrough(floor, wall);
  return { run, opening: released(rehang(opening, wall, run.wall)) };
}

export const openingSelectable: Selectable = {
  hit(at, { floor, mmPerPx }) {
    const reach = TOUCH_PX * mmPerPx;
    const near = wallsNear(floor.walls, boxAround(at, reach + SYMBOL_REACH_MM)).flatMap((wall) =>
      (openingsByWall(floor.openings).get(wall.id) ?? []).map((opening) => ({ wall, opening })),
    );
    // Its swing or steps count too, though anything else under the finger comes first.
    const distanceOf = (hung: Hung): number =>
      Math.min(gapDistance(hung, at), encloses(openingOutline(hung.wall, hung.opening), at) ? reach : Infinity);
    const found = lowest(near, distanceOf, reach);
    return found && { selection: { kind: 'opening', ids: [found.opening.id] }, distance: distanceOf(found) };
  },

  marks(selection, { floor }) {
    const hung = openingIn(floor, selection);
    if (!hung) return [];
    const clearances = clearancesOf(floor, hung.wall, hung.opening).filter(({ length }) => length > 0);
    return [
      ...clearances.map(({ stretch }): Mark => ({
        kind: 'line',
        points: flatten(stretch),
        tone: 'accent',
        bold: true,
      })),
      { kind: 'area', rings: [gapOutline(hung)], tone: 'accent' },
      { kind: 'line', points: gapOutline(hung), tone: 'accent', closed: true, bold: true },
    ];
  },

  grips(selection, { floor, settings, mmPerPx }) {
    const hung = openingIn(floor, selection);
    if (!hung) return [];
    const middle = pointAlong(hung.wall, hung.opening.offsetAlongWall);
    const along = tangentAlong(hung.wall, hung.opening.offsetAlongWall);
    return clearancesOf(floor, hung.wall, hung.opening).flatMap(({ stretch, length }, i): Grip[] => {
      if (length <= 0) return [];
      const tag = lengthTag(stretch, settings.units, TAG_OFFSET_PX * mmPerPx);
      // Each tag keeps to its own side of the opening's middle, however short its stretch.
      const outward = scale(along, i ? 1 : -1);
      const { centre, half } = markFrame(tag, mmPerPx);
      const lacking = tagReach(half, outward, mmPerPx) - Math.abs(dot(sub(centre, middle), outward));
      const at = advance(tag.at, outward, Math.max(0, lacking));
      return [{ mark: { ...tag, at }, tap: () => ({ focus: CLEARANCE_FIELDS[i] }) }];
    });
  },

  drag(selection, from, context) {
    const { floor, mmPerPx } = context;
    const hung = openingIn(floor, selection);
    if (!hung) return null;
    const { run: home, opening } = loosened(floor, hung);
    const reach = TOUCH_PX * mmPerPx;
    const held = locate(home.wall, from).along - opening.offsetAlongWall;
    const slack = Math.max(reach, distanceTo(home.wall, from)) + home.wall.thickness;
    return (to) => {
      const other = distanceTo(home.wall, to) > slack && wallUnder(floor, to, reach);
      const run = other ? runThrough(floor, other) : home;
      const wanted = other
        ? rehang(opening, home.wall, run.wall, to)
        : { ...opening, offsetAlongWall: locate(home.wall, to).along - held };
      const length = curveLength(run.wall);
      const round = placedNear(run, wanted, context, length);
      const isBack = !other && round?.offsetAlongWall === opening.offsetAlongWall;
      const placed = isBack ? settled(run.floor, run.wall, wanted, length) : round;
      return { floor: placed ? hungOn(run, placed) : floor };
    };
  },

  nudge(selection, by, floor) {
    const hung = openingIn(floor, selection);
    if (!hung) return floor;
    const { run, opening } = loosened(floor, hung);
    const step = roundMm(dot(by, tangentAlong(run.wall, opening.offsetAlongWall)));
    return step ? hungOn(run, { ...opening, offsetAlongWall: opening.offsetAlongWall + step }) : floor;
  },

  remove: ({ ids }, floor) => ({ ...floor, openings: removeById(floor.openings, ids) }),

  bounds(selection, floor) {
    const hung = openingIn(floor, selection);
    return hung ? boxOf([...gapOutline(hung), ...openingOutline(hung.wall, hung.opening)]) : EMPTY_BOX;
  },
};
