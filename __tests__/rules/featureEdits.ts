/** Bays, recesses, projections and cut corners, for the property test. */
import { removeFeature, setFeatureSize } from '@/core/plan/edits/features/editing';
import { featureOf } from '@/core/plan/edits/features/feature';
import { addedFeature, doorAcross, featureOutcome, sizesAsked } from '@/core/tools/features/featureTools';

const someFeature = (floor, roll) => roll.pick(floor.walls.flatMap((wall) => featureOf(floor, wall) ?? []));

export const FEATURE_EDITS = {
  'add feature': (floor, { selection }, roll) =>
    addedFeature(floor, selection, roll.pick(['bay', 'recess', 'projection', 'cut'])),
  'size feature'(floor, _, roll) {
    const feature = someFeature(floor, roll);
    const size = feature && roll.pick(sizesAsked(feature));
    return (
      feature &&
      featureOutcome(
        setFeatureSize(
          floor,
          feature,
          size,
          Math.max(size === 'offset' ? 0 : 150, feature.sizes[size] + roll.between(-400, 400)),
          'metric',
        ),
      )
    );
  },
  'door across recess'(floor, _, roll) {
    const feature = someFeature(floor, roll);
    return feature?.kind === 'recess' && doorAcross(floor, feature, roll.pick(['single', 'double', 'sliding']));
  },
  'remove feature'(floor, _, roll) {
    const feature = roll.chance(0.3) && someFeature(floor, roll);
    return feature && { floor: removeFeature(floor, feature), own: [feature.room.id] };
  },
};
