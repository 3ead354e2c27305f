/** Makes, edits or removes a piece of My furniture. Plans keep their own copies. */
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldRow } from '@/components/furniture/FieldRow';
import { PiecePicture } from '@/components/furniture/PiecePicture';
import { PartFields, SizeFields, type Reshape } from '@/components/furniture/ShapeFields';
import { SubmitButton } from '@/components/length/SubmitButton';
import { Button } from '@/components/ui/Button';
import { Input } from '@/components/ui/Input';
import { Segmented } from '@/components/ui/Segmented';
import { Sheet } from '@/components/ui/Sheet';
import { useDialogs } from '@/contexts/DialogContext';
import { CATALOG } from '@/core/furniture/catalog/entries';
import { MAX_PIECE_NAME } from '@/core/furniture/catalog/inventory';
import { usualShape } from '@/core/furniture/catalog/usualSizes';
import { shapeOf } from '@/core/furniture/edits/sizing';
import { sameValue } from '@/core/plan/changes';
import { newId } from '@/core/plan/ids';
import { isRefusal } from '@/core/plan/refusal';
import { useSettings } from '@/hooks/useSettings';
import { useAppDispatch } from '@/hooks/useStore';
import { libraryActions } from '@/store/slices/librarySlice';
import type { SavedPiece } from '@/types/catalog';

const PLAIN = CATALOG.filter(({ category }) => category === 'plain');

interface SavedPieceSheetProps {
  /** Without one, it makes a new piece from a plain shape. */
  piece?: SavedPiece;
  onClose: () => void;
}

export function SavedPieceSheet({ piece, onClose }: SavedPieceSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const dialogs = useDialogs();
  const { units } = useSettings();
  const firstShape = piece ? shapeOf(piece) : usualShape(PLAIN[0], units);
  const [shape, setShape] = useState(firstShape);
  const [name, setName] = useState(piece?.name ?? '');
  const [isNameMissing, setNameMissing] = useState(false);

  const handleReshape: Reshape = (change) => {
    const next = change(shape);
    if (isRefusal(next)) return next.refusal;
    setShape(next);
    return null;
  };

  const handleSave = (): void => {
    if (!name.trim()) return setNameMissing(true);
    dispatch(libraryActions.pieceSaved({ ...piece, ...shape, id: piece?.id ?? newId(), name: name.trim() }));
    onClose();
  };

  const handleRemove = async (): Promise<void> => {
    const question = {
      title: `Remove ${piece?.name}?`,
      message: 'Plans that use it keep it.',
      confirmLabel: 'Remove',
      danger: true,
    };
    if (!piece || !(await dialogs.confirm(question))) return;
    dispatch(libraryActions.pieceRemoved(piece.id));
    onClose();
  };

  const handleClose = async (): Promise<void> => {
    const isUntouched = name === (piece?.name ?? '') && sameValue(shape, firstShape);
    if (
      isUntouched ||
      (await dialogs.confirm({ title: 'Discard your changes?', confirmLabel: 'Discard', danger: true }))
    )
      onClose();
  };

  const fields = { shape, onReshape: handleReshape, rough: !piece };
  const footer = (
    <FieldRow>
      {piece && <Button tone="outlined" label="Remove" onPress={handleRemove} />}
      <SubmitButton label="Save" onPress={handleSave} />
    </FieldRow>
  );

  return (
    <Sheet title={piece ? 'Edit piece' : 'New piece'} onClose={handleClose} footer={footer}>
      <Input
        label="Name"
        value={name}
        maxLength={MAX_PIECE_NAME}
        error={isNameMissing && !name.trim() ? 'Give the piece a name' : null}
        onChangeText={setName}
      />
      {!piece && (
        <Segmented
          label="Shape"
          options={PLAIN.map((entry) => ({ value: entry, label: entry.name }))}
          value={PLAIN.find(({ key }) => key === shape.catalogKey) ?? PLAIN[0]}
          onChange={(entry) => setShape(usualShape(entry, units))}
        />
      )}
      <View style={styles.picture}>
        <PiecePicture shape={shape} width={240} height={88} />
      </View>
      <SizeFields {...fields} />
      <PartFields {...fields} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ picture: { alignItems: 'center' } });
