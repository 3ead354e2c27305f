/** The Inspector for a text or freehand note. */
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HueSlider } from '@/components/ui/HueSlider';
import { Input } from '@/components/ui/Input';
import { pickById } from '@/core/plan/changes';
import { changeNotes } from '@/core/plan/edits/markup';
import { MAX_NOTE_TEXT } from '@/core/tools/markup/noteTool';
import { useEdit } from '@/hooks/useEdit';
import type { Note } from '@/types/plan';

import { inspectorStyles, type InspectorProps } from './inspectorParts';

export function NoteInspector({ floor, selection: { ids } }: InspectorProps): ReactElement | null {
  const { edit } = useEdit();
  const [note] = pickById(floor.notes, ids);
  if (!note) return null;

  const change = (part: Partial<Note>, mergeKey?: string): void =>
    void edit((now) => changeNotes(now, ids, () => part), { mergeKey });

  return (
    <View style={inspectorStyles.fields}>
      {note.kind === 'text' && (
        <Input
          multiline
          label="Text"
          value={note.text}
          maxLength={MAX_NOTE_TEXT}
          onChangeText={(text) => change({ text }, `text-${note.id}`)}
        />
      )}
      <HueSlider value={note.hue} onChange={(hue) => change({ hue })} />
    </View>
  );
}
