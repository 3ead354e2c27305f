/** Draws the question that useDialogs is waiting on. */
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tappable } from '@/components/interactive/Tappable';
import { useDialogRequest, type DialogRequest, type PromptOptions } from '@/contexts/DialogContext';
import { useLayer, useTopLayers } from '@/contexts/LayerContext';

import { Button } from './Button';
import { Chip, ChipRow } from './Chip';
import { IconTile } from './IconTile';
import { Input } from './Input';
import { ModalFrame } from './ModalFrame';
import { Text } from './Text';
import { SPACE, TOUCH } from './theme';
import { usePalette } from './usePalette';

type Answer = DialogRequest['answer'];

interface ActionsProps {
  label: string;
  danger?: boolean;
  disabled?: boolean;
  onConfirm: () => void;
  answer: Answer;
}

function Actions({ label, danger, disabled, onConfirm, answer }: ActionsProps): ReactElement {
  return (
    <View style={styles.actions}>
      <Button label="Cancel" tone="outlined" onPress={() => answer(null)} style={styles.action} />
      <Button
        label={label}
        tone={danger ? 'danger' : 'solid'}
        disabled={disabled}
        onPress={onConfirm}
        style={styles.action}
      />
    </View>
  );
}

function Prompt(props: PromptOptions & { answer: Answer }): ReactElement {
  const { label = 'Name', value = '', confirmLabel = 'Save', suggestions, maxLength = 120, multiline, answer } = props;
  const [text, setText] = useState(value);
  const trimmed = text.trim();
  const handleSubmit = (): void => {
    if (trimmed) answer(trimmed);
  };

  return (
    <>
      <Input
        label={label}
        value={text}
        autoFocus
        selectTextOnFocus={!multiline && text === value}
        maxLength={maxLength}
        multiline={multiline}
        returnKeyType={multiline ? 'default' : 'done'}
        onChangeText={setText}
        onSubmitEditing={multiline ? undefined : handleSubmit}
      />
      {suggestions && (
        <ChipRow wrap>
          {suggestions.map((suggestion) => (
            <Chip key={suggestion} label={suggestion} onPress={() => answer(suggestion)} />
          ))}
        </ChipRow>
      )}
      <Actions label={confirmLabel} disabled={!trimmed} onConfirm={handleSubmit} answer={answer} />
    </>
  );
}

function Choices({ options, answer }: Extract<DialogRequest, { kind: 'choose' }>): ReactElement {
  const palette = usePalette();
  return (
    <View>
      {options.map(({ value, label, icon, danger }, index) => (
        <Tappable key={index} aria-label={label} onPress={() => answer(value)} style={styles.choice}>
          {icon && <IconTile icon={icon} color={danger ? palette.danger : palette.accent} />}
          <Text variant="subtitle" tone={danger ? 'danger' : 'strong'} style={styles.choiceLabel}>
            {label}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

function Dialog({ request }: { request: DialogRequest }): ReactElement {
  const layer = useLayer(true);
  const { answer } = request;
  return (
    <ModalFrame layer={layer} title={request.title} width={440} onClose={() => answer(null)}>
      {!!request.message && <Text tone="normal">{request.message}</Text>}
      {request.kind === 'confirm' && (
        <Actions label={request.confirmLabel} danger={request.danger} onConfirm={() => answer(true)} answer={answer} />
      )}
      {request.kind === 'prompt' && <Prompt key={request.id} {...request} />}
      {request.kind === 'choose' && <Choices {...request} />}
    </ModalFrame>
  );
}

export function DialogHost({ layer }: { layer?: string }): ReactElement | null {
  const request = useDialogRequest();
  return useTopLayers().topSheet === layer && request ? <Dialog request={request} /> : null;
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
  action: { flexGrow: 1, minWidth: 130 },
  choice: { minHeight: TOUCH + SPACE.md, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  choiceLabel: { flex: 1 },
});
