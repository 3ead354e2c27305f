/** Changes how thick walls are. An outer wall keeps its inside face, and a partition grows to both sides. */
import { boxAround, boxCentre, joinAll } from '@/core/geometry/box';
import { curveLength, partOf } from '@/core/geometry/curve';
import { memoByPair } from '@/core/geometry/memo';
import { roundMm } from '@/core/geometry/vector';
import { pickById } from '@/core/plan/changes';
import { hold, networkNear } from '@/core/plan/measured/hold';
import type { Proposal } from '@/core/plan/proposal';
import { isRefusal } from '@/core/plan/refusal';
import { claimSpace } from '@/core/plan/rooms/findRooms';
import { faceOf, pointOnFace, SIDES, wallBox, wallsNear, withThickness } from '@/core/plan/walls/bodies';
import { isWithin, TOUCH_MM } from '@/core/plan/walls/junctions';
import { insideOf, opposite, type Network, type Stretch } from '@/core/plan/walls/network';
import type { Box } from '@/types/geometry';
import type { Floor, Wall } from '@/types/plan';

function thickened(stretches: readonly Stretch[], was: Wall, thickness: number): Wall {
  const inside = insideOf(stretches);
  const like = withThickness({ ...was, isMeasured: true }, thickness, thickness);
  if (!inside) return like;
  const face = faceOf(was, inside);
  return { ...like, ...partOf(face, 0, curveLength(face), (-inside * thickness) / 2) };
}

function thicken(
  floor: Floor,
  seed: Box,
  isChosen: (stretch: Stretch, network: Network) => boolean,
  thicknessMm: number,
): Proposal {
  const thickness = roundMm(thicknessMm);
  const bases = (network: Network): Map<Stretch, Wall> =>
    new Map(
      network.stretches
        .filter((stretch) => isChosen(stretch, network))
        .map((stretch) => {
          const { wall, body } = stretch;
          return [
            stretch,
            wall.bulge
              ? thickened(network.stretchesOf.get(wall) ?? [], wall, thickness)
              : thickened([stretch], body, thickness),
          ];
        }),
    );
  const own = [...bases(networkNear(floor, seed).network).keys()].flatMap(({ rooms }) =>
    SIDES.flatMap((side) => rooms[side] ?? []),
  );
  const edit = hold(floor, { seed, bases, musts: () => [], own, manner: 'shift', focus: boxCentre(seed) });
  return isRefusal(edit) ? edit : { ...edit, own: [] };
}

export function setThickness(floor: Floor, ids: readonly string[], thicknessMm: number): Proposal {
  const wanted = new Set(ids);
  return thicken(
    floor,
    joinAll(pickById(floor.walls, ids).map(wallBox)),
    ({ wall }) => wanted.has(wall.id),
    thicknessMm,
  );
}

/** A wall that backs onto another wall or a shaft also has a room on one side only. */
function facesOutdoors(floor: Floor, stretches: readonly Stretch[], body: Wall): boolean {
  const inside = insideOf(stretches);
  if (!inside || body.isSolid) return false;
  const behind = [0.5, 0.25, 0.75].map((share) =>
    pointOnFace(body, share * curveLength(body), opposite(inside), 2 * TOUCH_MM),
  );
  const open = behind.find(
    (point) => !wallsNear(floor.walls, boxAround(point, TOUCH_MM)).some((other) => isWithin(other, point)),
  );
  return open ? claimSpace(floor, open) === null : curveLength(body) < 1.5 * body.thickness;
}

/** Of a wall that is a partition for part of its length, only the outer part changes. */
export function setOuterThickness(floor: Floor, thicknessMm: number): Proposal {
  const isOuter = memoByPair((stretch: Stretch, { stretchesOf }: Network): boolean =>
    facesOutdoors(floor, stretch.wall.bulge ? (stretchesOf.get(stretch.wall) ?? []) : [stretch], stretch.body),
  );
  return thicken(floor, joinAll(floor.walls.map(wallBox)), isOuter, thicknessMm);
}
