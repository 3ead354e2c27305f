/** Asks where the file is, shows the import's progress, asks for the page, or says why it failed. */
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/components/ui/theme';
import { usePalette } from '@/components/ui/usePalette';

import { PageChooser } from './PageChooser';
import type { Importing } from './useImport';

const CHOOSER_WIDTH = 720;

/** Every step is the same sheet, since iOS drops a modal that opens while another closes. */
export function ImportSheet({ importing: { step, cancel } }: { importing: Importing }): ReactElement | null {
  const { accent } = usePalette();
  if (!step) return null;
  if (step.kind === 'failed') {
    return (
      <Sheet title={step.title} onClose={cancel} footer={<Button label="OK" onPress={cancel} />}>
        <Text role="alert" tone="normal">
          {step.message}
        </Text>
      </Sheet>
    );
  }
  const footer = <Button label="Cancel" tone="outlined" disabled={step.kind === 'saving'} onPress={cancel} />;
  if (step.kind === 'asking') {
    return (
      <Sheet title="Import from" onClose={cancel} footer={footer}>
        <View style={styles.row}>
          <Button label="Files" icon="folder-outline" tone="tinted" onPress={step.onFiles} style={styles.grow} />
          <Button label="Photos" icon="images-outline" tone="tinted" onPress={step.onPhotos} style={styles.grow} />
        </View>
      </Sheet>
    );
  }
  if (step.kind === 'choosing') {
    return (
      <Sheet title="Choose a page" onClose={cancel} footer={footer} scroll={false} width={CHOOSER_WIDTH}>
        <PageChooser {...step.choice} />
      </Sheet>
    );
  }
  const doing = step.kind === 'saving' ? 'Saving…' : 'Preparing the picture…';
  return (
    <Sheet title="Importing" onClose={cancel} footer={footer}>
      <View style={styles.row}>
        <ActivityIndicator aria-label={doing} size="large" color={accent} />
        <View style={styles.grow}>
          <Text variant="subtitle" numberOfLines={2}>
            {step.fileName}
          </Text>
          <Text tone="muted">{doing}</Text>
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.lg },
  grow: { flex: 1 },
});
