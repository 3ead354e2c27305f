/** The two answers to a rough tracing: scale it to match its picture, or keep it as it is. */
import { WALL_THICKNESS } from '@/config/limits.config';
import { advance, clamp, roundPoint, sub } from '@/core/geometry/vector';
import { updateById } from '@/core/plan/changes';
import { measuredOfRoom } from '@/core/plan/measured/figures';
import { refuse, type Refusal } from '@/core/plan/refusal';
import { tracedIds } from '@/core/plan/tracing';
import { underlayMiddle, underlaySpanMm } from '@/core/plan/underlayShape';
import type { Point, Vertex } from '@/types/geometry';
import type { Floor, Opening } from '@/types/plan';

/** Walls thicken with the rest, so that every face lies on the picture where it did. Furniture keeps its real size. */
export function scaleTracing(floor: Floor): Floor | Refusal {
  const { tracing, underlay } = floor;
  if (!tracing || !underlay?.pxPerMm) return refuse('Calibrate the picture first.');
  const traced = tracedIds(floor);
  const ids = [...traced];
  const factor = underlaySpanMm(underlay) / tracing.spanMm;
  const middle = underlayMiddle(underlay);
  const moved = (point: Point): Point => advance(middle, sub(point, tracing.middle), factor);
  const movedRing = (ring: Vertex[]): Vertex[] => ring.map((at) => ({ ...moved(at), bulge: at.bulge * factor }));
  const movedOpening = ({ measured, ...opening }: Opening): Opening => ({
    ...opening,
    offsetAlongWall: opening.offsetAlongWall * factor,
    ...(measured
      ? { measured: { ...measured, from: roundPoint(moved(measured.from)) } }
      : { width: opening.width * factor }),
  });
  const figures = new Set(floor.rooms.flatMap((room) => (traced.has(room.id) ? measuredOfRoom(floor, room) : [])));
  return {
    ...floor,
    tracing: null,
    measured: floor.measured.map((figure) =>
      figures.has(figure) ? { ...figure, a: roundPoint(moved(figure.a)), b: roundPoint(moved(figure.b)) } : figure,
    ),
    walls: updateById(floor.walls, ids, (wall) => ({
      ...wall,
      start: moved(wall.start),
      end: moved(wall.end),
      bulge: wall.bulge * factor,
      thickness: clamp(wall.thickness * factor, WALL_THICKNESS.min, WALL_THICKNESS.max),
      ...(wall.taper ? { taper: wall.taper * factor } : {}),
    })),
    rooms: updateById(floor.rooms, ids, (room) => ({
      ...room,
      polygon: movedRing(room.polygon),
      holes: room.holes.map(movedRing),
    })),
    openings: floor.openings.map((opening) => (traced.has(opening.wallId) ? movedOpening(opening) : opening)),
    furniture: updateById(floor.furniture, ids, (piece) => ({ ...piece, ...moved(piece) })),
    measurements: updateById(floor.measurements, ids, (line) => ({ ...line, a: moved(line.a), b: moved(line.b) })),
    notes: updateById(floor.notes, ids, (note) => ({ ...note, points: note.points.map(moved) })),
  };
}

/** The user vouches for the sizes, which from now on owe nothing to the picture. */
export function keepTracing(floor: Floor): Floor {
  const { underlay } = floor;
  const drawnBefore = [...(underlay?.drawnBefore ?? []), ...tracedIds(floor)];
  return { ...floor, tracing: null, underlay: underlay && { ...underlay, drawnBefore } };
}
