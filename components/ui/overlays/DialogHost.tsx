/** Draws the question that useDialogs is waiting on. */
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tappable } from '@/components/interactive/Tappable';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { IconTile } from '@/components/ui/IconTile';
import { Input } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';
import { SPACE, TOUCH } from '@/components/ui/theme';
import { usePalette } from '@/components/ui/usePalette';
import { useDialogRequest, type DialogRequest, type PromptOptions } from '@/contexts/DialogContext';
import { useLayer, useTopLayers } from '@/contexts/LayerContext';

import { DialogWindow } from './DialogWindow';
import { ModalFrame } from './ModalFrame';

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
  const handleClose = (): void => answer(null);
  return (
    <DialogWindow title={request.title} layer={layer} onBack={handleClose}>
      <ModalFrame title={request.title} width={440} onClose={handleClose}>
        {!!request.message && <Text tone="normal">{request.message}</Text>}
        {request.kind === 'confirm' && (
          <Actions
            label={request.confirmLabel}
            danger={request.danger}
            onConfirm={() => answer(true)}
            answer={answer}
          />
        )}
        {request.kind === 'prompt' && <Prompt key={request.id} {...request} />}
        {request.kind === 'choose' && <Choices {...request} />}
      </ModalFrame>
    </DialogWindow>
  );
}

/** Draws a question over its children, if they are the top sheet or, with no sheet open, the app. */
export function DialogHost({ layer, children }: { layer?: string; children: ReactNode }): ReactElement {
  const request = useDialogRequest();
  const isAsking = useTopLayers().topSheet === layer && !!request;
  return (
    <>
      <View
        collapsable={false}
        importantForAccessibility={isAsking ? 'no-hide-descendants' : 'auto'}
        style={styles.fill}
      >
        {children}
      </View>
      {isAsking && <Dialog request={request} />}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
  action: { flexGrow: 1, minWidth: 130 },
  choice: { minHeight: TOUCH + SPACE.md, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  choiceLabel: { flex: 1 },
});
