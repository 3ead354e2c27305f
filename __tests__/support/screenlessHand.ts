/** Works the real tools as the Editor's buttons and keypad do, with a finger that misses by up to 10 px. */
import { pickById, updateById } from '@/core/plan/changes';
import { setFeatureSize } from '@/core/plan/edits/features/editing';
import { QUAD_FIGURES, surveyQuad } from '@/core/plan/edits/rooms/outOfSquare';
import { isPresent } from '@/core/plan/rooms/shape';
import { pickedName } from '@/core/plan/rooms/uses';
import { addedFeature, featureOutcome, selectedFeature, sizesAsked } from '@/core/tools/features/featureTools';
import { dragWith, tapWith } from '@/core/tools/registry';
import { typedOnWalk, walkedOn } from '@/core/tools/rooms/taping';
import { typedRoomSize } from '@/core/tools/walls/selection';

import { hands, toldOf } from './drawn';

const STEPS_PER_LEG = 6;

export function screenlessHand(roll, more = {}) {
  const { context, apply } = hands('room', more);
  const told = [];
  let [tool, asking, quad] = ['room', null, {}];
  const make = (outcome) => {
    if (outcome.floor) told.push(toldOf(context.floor, outcome));
    apply(outcome);
    asking = outcome.focus ?? null;
  };
  const missed = ({ x, y }, px) => {
    const [angle, reach] = [2 * Math.PI * roll.share(), px * context.mmPerPx * Math.sqrt(roll.share())];
    return { x: x + reach * Math.cos(angle), y: y + reach * Math.sin(angle) };
  };
  const room = () => pickById(context.floor.rooms, context.selection.ids)[0];
  const after = (list, each) => list[list.indexOf(each) + 1];

  return {
    context,
    /** What the user was told, besides what was asked. */
    told: () => told.filter(Boolean),
    rooms: async () => context.floor.rooms.filter(isPresent),
    see: async () => {},
    tap: async ([x, y]) => make(tapWith(tool, missed({ x, y }, 10), context)),
    async swipe(path) {
      const [first, ...rest] = path.map(([x, y]) => missed({ x, y }, 10));
      const legs = rest.flatMap((to, leg) => {
        const from = rest[leg - 1] ?? first;
        return Array.from({ length: STEPS_PER_LEG }, (_, step) => {
          const share = (step + 1) / STEPS_PER_LEG;
          return missed({ x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share }, 2);
        });
      });
      make(dragWith(tool, first, context)(legs.at(-1), [first, ...legs]));
    },
    async press(label) {
      const { floor, selection, options } = context;
      const word = label.toLowerCase();
      if (['select', 'room', 'opening'].includes(word)) [tool, context.selection] = [word, null];
      else if (word === 'close') context.selection = null;
      else if (word === 'build walls') options.roomWalls = !options.roomWalls;
      else if (word === 'out of square') asking = 'top';
      else if (['bay', 'recess', 'projection'].includes(word)) make(addedFeature(floor, selection, word));
      else {
        const rooms = updateById(floor.rooms, selection.ids, (each) => ({ ...each, ...pickedName(label) }));
        make({ floor: { ...floor, rooms } });
      }
    },
    async type(figure) {
      const [{ floor, selection }, field, mm] = [context, asking, Math.round(1000 * figure)];
      if (!field) throw new Error(`No field is asking for ${figure}`);
      if (selection.kind === 'wall') {
        const feature = selectedFeature(floor, selection);
        const focus = after(sizesAsked(feature), field);
        make({ ...featureOutcome(setFeatureSize(floor, feature, field, mm, 'metric')), focus });
      } else if (field === 'sides') {
        make(typedOnWalk(floor, selection, room(), selection.taping, mm, 'metric'));
        make(walkedOn(context.floor, context.selection, room(), context.selection.taping));
      } else if (QUAD_FIGURES.includes(field)) {
        [quad, asking] = [{ ...quad, [field]: mm }, after(QUAD_FIGURES, field)];
        if (!asking) make({ floor: surveyQuad(floor, room(), quad, 'metric'), own: selection.ids });
      } else make({ ...typedRoomSize(floor, room(), field, mm), focus: after(['width', 'depth'], field) });
    },
  };
}
