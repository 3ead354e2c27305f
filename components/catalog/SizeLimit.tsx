/** The catalog's Fits in fields: the most width and depth that a piece may have. */
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { LengthField } from '@/components/length/LengthField';
import { IconButton } from '@/components/ui/IconButton';
import { SPACE } from '@/components/ui/theme';
import { PIECE_SIZE } from '@/config/limits.config';
import type { ListingFilter } from '@/core/furniture/catalog/filter';
import { takeFocus } from '@/services/device/FocusService';

type Limit = Pick<ListingFilter, 'mostWidth' | 'mostDepth'>;

const FIELD = { rough: true, measures: 'piece', placeholder: 'Any', range: PIECE_SIZE } as const;

interface SizeLimitProps {
  limit: Limit;
  /** It has just been opened, so the width is ready for typing. */
  isAsked: boolean;
  onChange: (change: Partial<Limit>) => void;
  onClear: () => void;
}

export function SizeLimit({ limit, isAsked, onChange, onClear }: SizeLimitProps): ReactElement {
  const depthInput = useRef<TextInput>(null);
  return (
    <View style={styles.row}>
      <LengthField
        {...FIELD}
        label="Max width"
        valueMm={limit.mostWidth}
        focusKey={isAsked}
        onCommit={(mostWidth) => onChange({ mostWidth })}
        onClear={() => onChange({ mostWidth: null })}
        onDone={() => depthInput.current && takeFocus(depthInput.current)}
        style={styles.share}
      />
      <LengthField
        {...FIELD}
        label="Max depth"
        valueMm={limit.mostDepth}
        inputRef={depthInput}
        onCommit={(mostDepth) => onChange({ mostDepth })}
        onClear={() => onChange({ mostDepth: null })}
        style={styles.share}
      />
      <IconButton caption="Clear" label="Clear Fits in" icon="close" onPress={onClear} style={styles.clear} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.sm, paddingLeft: SPACE.lg, paddingRight: SPACE.sm },
  share: { flex: 1 },
  clear: { marginTop: SPACE.lg + SPACE.xs },
});
