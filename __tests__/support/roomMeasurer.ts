/** The Room tool and the room's Inspector in the hands of someone with a tape. */
import { add } from '@/core/geometry/vector';
import { updateById } from '@/core/plan/changes';
import { roomArea } from '@/core/plan/rooms/areas';
import { isPresent, rectangleSides } from '@/core/plan/rooms/shape';
import { faceLength } from '@/core/plan/walls/faces';
import { sidewaysDrag } from '@/core/tools/walls/drags';
import { typedLength, typedRoomSize, wallUnder } from '@/core/tools/walls/selection';

import { hands, toldOf } from './drawn';

export function roomMeasurer(more = {}) {
  const pen = hands('room', more);
  const { context } = pen;
  const named = (name) => context.floor.rooms.find((room) => room.name === name);
  /** Applies an edit, and returns what the user is told. */
  const make = (proposed) => {
    const told = toldOf(context.floor, proposed);
    pen.apply(proposed.motions || !proposed.floor ? { floor: proposed } : proposed);
    return told;
  };
  const size = (name, dimension, mm) => make(typedRoomSize(context.floor, named(name), dimension, mm));
  const name = (text) => {
    const { floor, selection } = context;
    context.floor = { ...floor, rooms: updateById(floor.rooms, selection.ids, (room) => ({ ...room, name: text })) };
  };
  const select = (x, y) =>
    (context.selection = { kind: 'wall', ids: [wallUnder(context.floor, { x, y }, 50).id], near: { x, y } });
  return {
    ...pen,
    named,
    name,
    make,
    size,
    select,
    /** Drags a rectangle, names it, and types its sizes if there are any. */
    room(text, from, to, width?, depth?) {
      pen.drag(from, to);
      name(text);
      return width && [size(text, 'width', width), size(text, 'depth', depth)].join(' ').trim();
    },
    length: (x, y, mm) => make(typedLength(context.floor, select(x, y), mm, 'metric')),
    dragWall: (x, y, by) => make(sidewaysDrag(select(x, y), { x, y }, context)(add({ x, y }, by), [])),
    /** Each rectangle's width and depth, and any other room's area in m². */
    sizes: () =>
      Object.fromEntries(
        context.floor.rooms.filter(isPresent).map((room) => {
          const sides = rectangleSides(room);
          return [
            room.name,
            sides ? [sides.width, sides.depth].map(faceLength) : Math.round(roomArea(context.floor, room) / 1e3) / 1e3,
          ];
        }),
      ),
  };
}
