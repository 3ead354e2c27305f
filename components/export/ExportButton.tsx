/** Opens Export, and remembers its choices while the plan is open. */
import { useState, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { useActiveField } from '@/contexts/ActiveFieldContext';
import { useAppSelector } from '@/hooks/useStore';
import type { ChosenExport } from '@/types/export';

import { ExportSheet } from './ExportSheet';

export function ExportButton({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const [chosen, setChosen] = useState<ChosenExport>({});
  const plan = useAppSelector(({ editor }) => (isOpen ? editor.plan : null));
  const { leaveActiveField } = useActiveField();

  const handleOpen = (): void => {
    leaveActiveField();
    setOpen(true);
  };

  return (
    <>
      <IconButton caption label="Export" icon="share-outline" style={style} onPress={handleOpen} />
      {plan && (
        <ExportSheet
          plan={plan}
          chosen={chosen}
          onChange={(change) => setChosen((before) => ({ ...before, ...change }))}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
