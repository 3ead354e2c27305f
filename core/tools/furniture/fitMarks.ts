/** What the plan shows round a selected piece: its free space, gaps, tight spots, followers and way in. */
import { followersOf } from '@/core/furniture/companions';
import { freeSpaceOf, pinchesBesideGaps } from '@/core/furniture/fit/clearance';
import { gapsOf } from '@/core/furniture/fit/gaps';
import { pieceOutline } from '@/core/furniture/footprint';
import { SIDES } from '@/core/furniture/sides';
import { wayInOf } from '@/core/furniture/wayIn/wayIn';
import { wayInTone } from '@/core/furniture/wayIn/wording';
import { boxAround, boxCorners } from '@/core/geometry/box';
import { advance, directionOf, rotate } from '@/core/geometry/vector';
import type { Mark, MarkTone, ToolContext } from '@/core/tools/types';
import type { Floor, FurnitureItem } from '@/types/plan';

const WAY_TONES = { good: 'muted', warning: 'warning', danger: 'danger' } as const;
const ARROW_PX = 8;
const TROUBLE_MM = 450;

function spaceMarks(floor: Floor, piece: FurnitureItem): Mark[] {
  const gaps = gapsOf(floor, piece);
  return [
    ...freeSpaceOf(floor, piece).flatMap(({ ring, isTight }): Mark[] =>
      isTight
        ? [
            { kind: 'area', rings: [ring], tone: 'warning' },
            { kind: 'line', points: ring, tone: 'warning', closed: true, dashed: true },
          ]
        : [{ kind: 'area', rings: [ring], tone: 'accent' }],
    ),
    ...SIDES.flatMap((side): Mark[] => {
      const gap = gaps[side];
      return gap?.mm ? [{ kind: 'line', points: [gap.from, gap.to], tone: gap.isStruck ? 'danger' : 'accent' }] : [];
    }),
    ...pinchesBesideGaps(floor, piece).map(({ from, to, isTight }): Mark => ({
      kind: 'line',
      points: [from, to],
      tone: isTight ? 'warning' : 'accent',
      bold: isTight,
    })),
  ];
}

/** The route with an arrow at its start, and a patch on the door or corner that stops the piece. */
function wayMarks(floor: Floor, piece: FurnitureItem, mmPerPx: number): Mark[] {
  const way = wayInOf(floor, piece);
  if (!way || !('points' in way)) return [];
  const tone: MarkTone = WAY_TONES[wayInTone(piece, way)];
  const [start, next] = way.points;
  const barbs = [150, -150].map((turn) => advance(start, rotate(directionOf(start, next), turn), ARROW_PX * mmPerPx));
  const trouble = way.tightest.spare < 0 ? way.tightest.at : way.snag?.kind !== 'raising' && way.snag?.at;
  return [
    { kind: 'line', points: way.points, tone, dashed: true },
    { kind: 'line', points: [barbs[0], start, barbs[1]], tone },
    ...(trouble ? [{ kind: 'area', rings: [boxCorners(boxAround(trouble, TROUBLE_MM))], tone } as const] : []),
  ];
}

/** Shows what will move with the selection. */
export const followerMarks = (floor: Floor, pieces: readonly FurnitureItem[]): Mark[] =>
  pieces
    .flatMap((piece) => followersOf(floor, piece))
    .filter((follower) => !pieces.includes(follower))
    .map((follower) => ({ kind: 'line', points: pieceOutline(follower), tone: 'accent', closed: true }));

export const fitMarks = (piece: FurnitureItem, { floor, mmPerPx }: ToolContext): Mark[] => [
  ...wayMarks(floor, piece, mmPerPx),
  ...spaceMarks(floor, piece),
];
