/** What one tap does to the selected pieces. */
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { RADIUS } from '@/components/ui/theme';
import { usePalette } from '@/components/ui/usePalette';
import { useCanvas } from '@/contexts/CanvasContext';
import { useDialogs } from '@/contexts/DialogContext';
import { useToast } from '@/contexts/ToastContext';
import { MAX_PIECE_NAME, pieceName } from '@/core/furniture/catalog/inventory';
import { mirrored, turnedInPlace } from '@/core/furniture/edits/arranging';
import { shapeOf } from '@/core/furniture/edits/sizing';
import { newId } from '@/core/plan/ids';
import { duplicatePieces } from '@/core/tools/furniture/addPieces';
import { useEdit } from '@/hooks/useEdit';
import type { ChangePieces } from '@/hooks/usePieceEdits';
import { useAppDispatch } from '@/hooks/useStore';
import { libraryActions } from '@/store/slices/librarySlice';
import type { FurnitureItem } from '@/types/plan';

import { RepeatForm } from './RepeatForm';

interface PieceActionsProps {
  pieces: readonly FurnitureItem[];
  onChange: ChangePieces;
}

export function PieceActions({ pieces, onChange }: PieceActionsProps): ReactElement {
  const palette = usePalette();
  const canvas = useCanvas();
  const dialogs = useDialogs();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const { apply } = useEdit();
  const [isRepeating, setRepeating] = useState(false);

  const handleTurn = (): void => void onChange((all, floor) => turnedInPlace(floor, all, 90));
  const handleMirror = (): void => void onChange((all, floor) => mirrored(floor, all));
  const handleDuplicate = (): void =>
    void apply(
      duplicatePieces(
        canvas.toolContext(),
        pieces.map(({ id }) => id),
      ),
    );

  const handleSave = async (): Promise<void> => {
    const [piece] = pieces;
    const name = await dialogs.prompt({
      title: 'Save to My furniture',
      value: pieceName(piece),
      maxLength: MAX_PIECE_NAME,
    });
    if (!name) return;
    dispatch(libraryActions.pieceSaved({ ...shapeOf(piece), id: newId(), name, fromId: piece.id }));
    toast.show(`${name} is in My furniture`);
  };

  return (
    <View style={[styles.row, { backgroundColor: palette.inset }]}>
      <IconButton caption repeats label="Turn 90°" icon="refresh-outline" onPress={handleTurn} style={styles.action} />
      <IconButton caption label="Mirror" icon="swap-horizontal-outline" onPress={handleMirror} style={styles.action} />
      <IconButton caption label="Duplicate" icon="copy-outline" onPress={handleDuplicate} style={styles.action} />
      <IconButton caption label="Repeat" icon="grid-outline" onPress={() => setRepeating(true)} style={styles.action} />
      {pieces.length === 1 && (
        <IconButton
          caption="Save"
          label="Save to My furniture"
          icon="bookmark-outline"
          onPress={handleSave}
          style={styles.action}
        />
      )}
      {isRepeating && <RepeatForm pieces={pieces} onClose={() => setRepeating(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderRadius: RADIUS.md },
  action: { flexGrow: 1, minHeight: 52 },
});
