/** The catalog's search box. Text that was kept from the last time is selected, so that typing replaces it. */
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { MAX_QUERY } from '@/core/furniture/catalog/search/query';
import { SELECTS_ON_FOCUS, selectText } from '@/services/device/FocusService';

interface SearchFieldProps {
  query: string;
  onChange: (query: string) => void;
  /** A key is likely to follow. */
  onReady: () => void;
}

export function SearchField({ query, onChange, onReady }: SearchFieldProps): ReactElement {
  const input = useRef<TextInput>(null);

  const handleFocus = (): void => {
    if (input.current) selectText(input.current, query.length);
    setTimeout(onReady);
  };

  return (
    <View style={styles.frame}>
      <Input
        {...SELECTS_ON_FOCUS}
        hideLabel
        ref={input}
        label="Search furniture"
        placeholder="Name or size"
        icon={query ? undefined : 'search'}
        after={query ? <IconButton label="Clear search" icon="close-circle" onPress={() => onChange('')} /> : null}
        value={query}
        maxLength={MAX_QUERY}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onFocus={handleFocus}
        onChangeText={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
