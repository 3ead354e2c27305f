/** The input that length and number fields share, with its message and one-tap corrections. */
import { memo, useRef, type ReactElement, type RefObject } from 'react';
import { StyleSheet, View, type StyleProp, type TextInput, type ViewStyle } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { Button } from '@/components/ui/Button';
import { Input } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/components/ui/theme';
import { useActiveField } from '@/contexts/ActiveFieldContext';
import { KEEPS_FOCUS, SELECTS_ON_FOCUS } from '@/services/device/FocusService';

import { useKeptInView } from './FieldScroll';
import { useFieldEntry, type FieldRules } from './useFieldEntry';

/** The longest length that a field shows, such as 10' 10 5/8". */
const NARROW_CHARACTERS = 11;

export interface FieldLooks {
  testID?: string;
  placeholder?: string;
  hideLabel?: boolean;
  /** Its value was typed or came from the meter, and holds. */
  isMeasured?: boolean;
  /** For a field that shares its row with two others. It takes more of the row for long text or a message. */
  narrow?: boolean;
  /** Lets the field before this one pass the focus on. */
  inputRef?: RefObject<TextInput | null>;
  /** Pass `{ flex: 1 }` to share a row. */
  style?: StyleProp<ViewStyle>;
}

type EntryFieldProps = FieldRules & FieldLooks;

/** Every edit makes a new `onCommit`, which alone is no reason to draw a field again. */
export function EntryField({ onCommit, ...field }: EntryFieldProps): ReactElement {
  return <SteadyField {...field} onCommit={useLatestCallback(onCommit)} />;
}

const SteadyField = memo(function SteadyField({
  testID,
  placeholder,
  hideLabel,
  isMeasured,
  narrow,
  inputRef,
  style,
  ...rules
}: EntryFieldProps): ReactElement {
  const ownRef = useRef<TextInput>(null);
  const input = inputRef ?? ownRef;
  const tracker = useActiveField();
  const entry = useFieldEntry(rules, input);
  const { objection, isFocused } = entry;
  const hasOffers = !!objection?.offers.length;
  const needsRoom = narrow && (!!objection || entry.text.length > NARROW_CHARACTERS);
  const frame = useKeptInView(isFocused);

  return (
    <View
      ref={frame}
      collapsable={false}
      onTouchStart={isFocused ? tracker.claimTouch : undefined}
      style={[styles.field, style, needsRoom && styles.widened]}
    >
      <Input
        {...SELECTS_ON_FOCUS}
        ref={input}
        label={rules.label}
        hideLabel={hideLabel}
        isMeasured={isMeasured}
        narrow={narrow}
        testID={testID}
        placeholder={placeholder}
        value={entry.text}
        error={objection?.kind === 'refused' ? objection.message : null}
        inputMode="none"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        // Enter blurs only when the value is taken. Devices read submitBehavior, and the web blurOnSubmit.
        submitBehavior="submit"
        blurOnSubmit={false}
        onFocus={entry.handleFocus}
        onBlur={entry.handleBlur}
        onChangeText={entry.handleType}
        onSubmitEditing={entry.handleEnter}
        onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && entry.handleEscape()}
      />
      {hasOffers && (
        <View style={styles.field}>
          {objection.kind === 'question' && (
            <Text role="alert" variant="caption" tone="warning">
              {objection.message}
            </Text>
          )}
          <View {...KEEPS_FOCUS} style={styles.offers}>
            {objection.offers.map((offer, index) => (
              <Button
                key={offer.label}
                small
                label={offer.label}
                tone={index === 0 ? 'tinted' : 'outlined'}
                onPress={() => entry.handleOffer(offer)}
                style={styles.offer}
              />
            ))}
          </View>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  field: { minWidth: 0, gap: SPACE.xs },
  widened: { flex: 2.6 },
  offers: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
  offer: { flexGrow: 1 },
});
