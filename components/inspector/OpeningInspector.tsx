/** The Inspector for a door, window, plain opening or stairs. */
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FieldRow } from '@/components/furniture/FieldRow';
import { OpeningHeightFields } from '@/components/furniture/OpeningHeightFields';
import { Button } from '@/components/ui/Button';
import { otherHinge, otherSide } from '@/core/plan/edits/openings/hanging';
import { asType } from '@/core/plan/edits/openings/placeOpening';
import { withOpening } from '@/core/plan/edits/openings/wallRun';
import { openingIn } from '@/core/tools/openings/selectable';
import { useEdit } from '@/hooks/useEdit';
import { useAppSelector } from '@/hooks/useStore';
import type { Opening } from '@/types/plan';

import { inspectorStyles, type InspectorProps } from './inspectorParts';
import { NextOpeningChooser } from './OpeningPanel';
import { MeasuredDistance, OpeningSizeFields } from './OpeningSizeFields';
import { OpeningTypeChooser } from './OpeningTypeChooser';

export function OpeningInspector({ floor, selection }: InspectorProps): ReactElement | null {
  const { edit } = useEdit();
  const isPlacing = useAppSelector(({ editor }) => editor.tool === 'opening');
  const hung = openingIn(floor, selection);
  if (!hung) return null;

  const { wall, opening } = hung;
  const change = (next: Opening): string | null => edit((now) => withOpening(now, next));
  const hasHinge = opening.kind === 'door' && opening.leaf !== 'double';

  return (
    <View style={inspectorStyles.fields}>
      <OpeningSizeFields floor={floor} wall={wall} opening={opening} />
      {isPlacing && <NextOpeningChooser />}
      <MeasuredDistance floor={floor} opening={opening} />
      {(opening.kind === 'door' || opening.kind === 'stairs') && (
        <FieldRow>
          {hasHinge && (
            <Button
              small
              tone="outlined"
              icon="swap-horizontal"
              label="Flip hinge"
              onPress={() => change(otherHinge(asType(opening, opening)))}
            />
          )}
          <Button
            small
            tone="outlined"
            icon="swap-vertical"
            label="Flip side"
            onPress={() => change(otherSide(opening))}
          />
        </FieldRow>
      )}
      <OpeningHeightFields floor={floor} opening={opening} />
      {!isPlacing && <OpeningTypeChooser type={opening} onChange={(type) => change(asType(opening, type))} />}
    </View>
  );
}
