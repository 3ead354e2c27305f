/** The panels of the tools that draw. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NameChips } from '@/components/area/RoomNaming';
import { StartFromBelow } from '@/components/area/StartFromBelow';
import { LengthField } from '@/components/length/LengthField';
import { NumberField } from '@/components/length/NumberField';
import { Button } from '@/components/ui/Button';
import { Segmented } from '@/components/ui/Segmented';
import { SwitchRow } from '@/components/ui/SettingRow';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/components/ui/theme';
import { WALL_LENGTH } from '@/config/limits.config';
import { useCanvas } from '@/contexts/CanvasContext';
import { updateById } from '@/core/plan/changes';
import { lastWallOf, roomClosedBy, typeAngle, typeLength, typeRise } from '@/core/tools/walls/typedWall';
import { useEdit } from '@/hooks/useEdit';
import { useFocusKey } from '@/hooks/useFocusRequest';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { editorActions } from '@/store/slices/editorSlice';
import type { Floor, Room } from '@/types/plan';

const WALL_SHAPES = [
  { value: false, label: 'Straight' },
  { value: true, label: 'Arc' },
] as const;

const Hint = ({ children }: { children: string }): ReactElement => (
  <Text variant="caption" tone="muted">
    {children}
  </Text>
);

export function RoomToolPanel(): ReactElement {
  const dispatch = useAppDispatch();
  const roomWalls = useAppSelector(({ editor }) => editor.options.roomWalls);
  const isTapping = useAppSelector(({ editor }) => editor.draft !== null);
  return (
    <View style={styles.stack}>
      {!isTapping && <StartFromBelow />}
      <Hint>
        {isTapping
          ? 'Tap each corner, then the first one again to close the room. Tap the last corner to take it back.'
          : 'Drag from corner to corner, then type what the tape said. For any other shape, draw round it or tap its corners.'}
      </Hint>
      {isTapping ? (
        <Button small tone="outlined" label="Start again" onPress={() => dispatch(editorActions.draftChanged(null))} />
      ) : (
        <SwitchRow
          label="Build walls"
          detail={roomWalls ? 'They go outside what you draw' : 'Draws a zone, like a balcony'}
          value={roomWalls}
          onChange={(value) => dispatch(editorActions.optionsChanged({ roomWalls: value }))}
        />
      )}
    </View>
  );
}

export function WallToolPanel({ floor }: { floor: Floor }): ReactElement {
  const dispatch = useAppDispatch();
  const canvas = useCanvas();
  const { apply, edit } = useEdit();
  const arc = useAppSelector(({ editor }) => editor.options.arc);
  const isOutside = useAppSelector(({ editor }) => editor.options.measureOutside);
  const chain = useAppSelector(({ editor: { draft } }) => (draft?.kind === 'chain' ? draft : null));
  const focusKey = useFocusKey('length');
  const riseFocusKey = useFocusKey('rise');
  const last = chain && lastWallOf(chain);
  const closed = chain && roomClosedBy(chain, floor);
  const handleName = (id: string, part: Partial<Room>): void =>
    void edit((now) => ({ ...now, rooms: updateById(now.rooms, [id], (room) => ({ ...room, ...part })) }));
  return (
    <View style={styles.stack}>
      {!chain && <StartFromBelow />}
      {chain && last ? (
        <View style={[styles.row, styles.wrapping]}>
          <LengthField
            label={last.rise === null ? 'Length' : 'Span'}
            testID="field-length"
            valueMm={last.length}
            range={WALL_LENGTH}
            rough
            focusKey={focusKey}
            onCommit={(mm) => apply(typeLength(chain, mm, canvas.toolContext()), { quiet: true })}
            onDone={() => last.rise !== null && dispatch(editorActions.focusRequested('rise'))}
            style={styles.length}
          />
          {last.rise !== null && (
            <LengthField
              label="Rise"
              testID="field-rise"
              valueMm={last.rise}
              rough
              focusKey={riseFocusKey}
              onCommit={(mm) => apply(typeRise(chain, mm, canvas.toolContext()), { quiet: true })}
              style={styles.length}
            />
          )}
          <NumberField
            label="Angle"
            testID="field-angle"
            value={last.angle}
            suffix="°"
            min={-360}
            max={360}
            onCommit={(degrees) => apply(typeAngle(chain, degrees, canvas.toolContext()), { quiet: true })}
            style={styles.angle}
          />
        </View>
      ) : (
        <Hint>{`Swipe a wall and type its ${isOutside ? 'outside' : 'inside'} length. Swipe on from its end, or tap, for the next.`}</Hint>
      )}
      <View style={styles.row}>
        <Segmented
          label="Wall shape"
          options={WALL_SHAPES}
          value={arc}
          onChange={(value) => dispatch(editorActions.optionsChanged({ arc: value }))}
          style={styles.grow}
        />
        {chain && (
          <Button small tone="tinted" label="Finish" onPress={() => dispatch(editorActions.draftChanged(null))} />
        )}
      </View>
      <SwitchRow
        label="Measure outside"
        detail={isOutside ? 'Lengths are the outside faces' : 'Lengths are clear, inside'}
        value={isOutside}
        onChange={(value) => dispatch(editorActions.optionsChanged({ measureOutside: value }))}
      />
      {closed && <NameChips room={closed} onChange={(part) => handleName(closed.id, part)} />}
    </View>
  );
}

export const MeasureToolPanel = (): ReactElement => (
  <Hint>Drag between two points, or tap one and then the other. Ends snap to corners, wall faces and furniture.</Hint>
);

export const NoteToolPanel = (): ReactElement => <Hint>Tap to write a note there. Drag to draw freehand.</Hint>;

const styles = StyleSheet.create({
  stack: { gap: SPACE.md },
  row: { flexDirection: 'row', gap: SPACE.sm },
  wrapping: { flexWrap: 'wrap' },
  grow: { flex: 1 },
  // A length in feet and inches needs this much. In a side panel the angle then goes below an arc's two lengths.
  length: { flexGrow: 1, flexBasis: 120 },
  angle: { flexGrow: 1, flexBasis: 80 },
});
