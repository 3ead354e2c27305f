/** The Inspector for a text or freehand note. */
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { HueSlider } from '@/components/ui/HueSlider';
import { Input } from '@/components/ui/Input';
import { pickById, removeById } from '@/core/plan/changes';
import { changeNotes } from '@/core/plan/edits/markup';
import { MAX_NOTE_TEXT } from '@/core/tools/markup/noteTool';
import { useEdit } from '@/hooks/useEdit';
import type { Note } from '@/types/plan';

import { inspectorStyles, type InspectorProps } from './inspectorParts';

/** A note that is left without text is deleted. Until then it keeps the text that it had, for Undo to bring back. */
function NoteText({ note }: { note: Note }): ReactElement {
  const { edit } = useEdit();
  const [original] = useState(note.text);
  const [blank, setBlank] = useState<string | null>(null);
  const mergeKey = `text-${note.id}`;

  const handleType = (text: string): void => {
    setBlank(text.trim() ? null : text);
    edit((now) => changeNotes(now, [note.id], () => ({ text: text.trim() ? text : original })), { mergeKey });
  };
  const handleLeave = useLatestCallback((): void => {
    if (blank === null) return;
    edit((now) => (pickById(now.notes, [note.id]).length ? { ...now, notes: removeById(now.notes, [note.id]) } : now), {
      mergeKey,
    });
  });
  useEffect(() => handleLeave, [handleLeave]);

  return (
    <Input
      multiline
      label="Text"
      placeholder="Leave empty to delete the note"
      value={blank ?? note.text}
      maxLength={MAX_NOTE_TEXT}
      onChangeText={handleType}
    />
  );
}

export function NoteInspector({ floor, selection: { ids } }: InspectorProps): ReactElement | null {
  const { edit } = useEdit();
  const [note] = pickById(floor.notes, ids);
  if (!note) return null;

  return (
    <View style={inspectorStyles.fields}>
      {note.kind === 'text' && <NoteText note={note} />}
      <HueSlider value={note.hue} onChange={(hue) => void edit((now) => changeNotes(now, ids, () => ({ hue })))} />
    </View>
  );
}
