/** A PDF's pages as small pictures. Only those that come into view are drawn. */
import { toBase64 } from '@exodus/bytes/base64.js';
import { FlashList } from '@shopify/flash-list';
import { Image } from 'expo-image';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tappable } from '@/components/interactive/Tappable';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/components/ui/theme';
import { usePalette } from '@/components/ui/usePalette';
import { useWideLayout } from '@/hooks/useWideLayout';

import type { PageChoice } from './useImport';

const PREVIEW_PX = 400;

function PageCard({ pages, pageIndex, onChoose }: Omit<PageChoice, 'count'> & { pageIndex: number }): ReactElement {
  const { inset, muted } = usePalette();
  const [preview, setPreview] = useState<{ pageIndex: number; uri: string } | null>(null);

  useEffect(() => {
    let isWanted = true;
    pages
      .draw({ pageIndex, longSidePx: PREVIEW_PX, format: 'jpg' }, () => isWanted)
      .then(
        ({ bytes }) => isWanted && setPreview({ pageIndex, uri: `data:image/jpeg;base64,${toBase64(bytes)}` }),
        // The card keeps its icon, and choosing the page says what is wrong with it.
        () => undefined,
      );
    return () => void (isWanted = false);
  }, [pageIndex, pages]);

  const label = `Page ${pageIndex + 1}`;
  return (
    <Tappable aria-label={label} onPress={() => onChoose(pageIndex)} style={styles.card}>
      <View style={[styles.frame, { backgroundColor: inset }]}>
        {preview?.pageIndex === pageIndex ? (
          <Image
            source={preview.uri}
            cachePolicy="none"
            contentFit="contain"
            accessibilityLabel=""
            style={styles.page}
          />
        ) : (
          <Icon name="document-outline" color={muted} />
        )}
      </View>
      <Text variant="label">{label}</Text>
    </Tappable>
  );
}

export function PageChooser({ count, ...card }: PageChoice): ReactElement {
  return (
    <View style={styles.list}>
      <FlashList
        data={Array.from({ length: count }, (_, pageIndex) => pageIndex)}
        numColumns={useWideLayout() && count > 4 ? 3 : 2}
        keyExtractor={String}
        contentContainerStyle={styles.cards}
        renderItem={({ item }) => <PageCard {...card} pageIndex={item} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginBottom: SPACE.md },
  cards: { paddingHorizontal: SPACE.lg },
  card: { alignItems: 'center', gap: SPACE.xs, padding: SPACE.sm },
  frame: {
    alignSelf: 'stretch',
    aspectRatio: 4 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.sm,
    borderRadius: RADIUS.md,
  },
  page: { width: '100%', height: '100%' },
});
