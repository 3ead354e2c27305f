/** Where an opening lies on its wall, and the floor that its leaves sweep. */
import { memoByIdentity } from '@/core/geometry/memo';
import { advance, directionOf, distance, leftOf, rotate, scale, toDegrees, turnBetween } from '@/core/geometry/vector';
import type { Point } from '@/types/geometry';
import type { Opening, Wall } from '@/types/plan';

import { pointOnFace } from './bodies';

const SWING_CHORDS = 24;

export const openingsByWall = memoByIdentity((openings: readonly Opening[]): Map<string, Opening[]> => {
  const byWall = new Map<string, Opening[]>();
  for (const opening of openings) byWall.set(opening.wallId, [...(byWall.get(opening.wallId) ?? []), opening]);
  for (const list of byWall.values()) list.sort((a, b) => a.offsetAlongWall - b.offsetAlongWall);
  return byWall;
});

/** The distances of its two jambs along the wall. */
export const jambsOf = ({ offsetAlongWall, width }: Opening): [number, number] => [
  offsetAlongWall - width / 2,
  offsetAlongWall + width / 2,
];

/** +1 where it opens to the wall's left. */
export const sideSign = ({ side }: Opening): number => (side === 'left' ? 1 : -1);

/** Its jambs on the face that it opens from, and the direction away from that face. */
export function threshold(wall: Wall, opening: Opening): { first: Point; second: Point; outward: Point } {
  const [first, second] = jambsOf(opening).map((along) => pointOnFace(wall, along, sideSign(opening)));
  return { first, second, outward: scale(leftOf(directionOf(first, second)), sideSign(opening)) };
}

/** A quarter circle for each hinged leaf: the hinge, then the leaf's tip from wide open to shut. */
export function swingsOf(wall: Wall, opening: Opening): Point[][] {
  if (opening.kind !== 'door' || opening.leaf === 'sliding') return [];
  const { first, second, outward } = threshold(wall, opening);
  const isDouble = opening.leaf === 'double';
  if (!isDouble && opening.swing === 'none') return [];
  const hinges = isDouble ? [first, second] : [opening.swing === 'left' ? first : second];
  return hinges.map((hinge) => {
    const tip = advance(hinge, outward, distance(first, second) / hinges.length);
    const degrees = toDegrees(turnBetween(outward, directionOf(hinge, hinge === first ? second : first)));
    return [
      hinge,
      ...Array.from({ length: SWING_CHORDS + 1 }, (_, i) => rotate(tip, (degrees * i) / SWING_CHORDS, hinge)),
    ];
  });
}
