/** Android's SVG text is drawn letter by letter, which breaks scripts whose letters join. The system draws those. */
import type { ReactElement } from 'react';
import { Platform, StyleSheet, Text } from 'react-native';

import { FONT } from '@/components/ui/theme';
import type { Label } from '@/core/drawing/displayList';
import { textWidthPx } from '@/core/drawing/text';

import type { Surface } from './viewport';

/** Hebrew and Arabic to Myanmar, then Khmer and Mongolian, then Arabic's presentation forms. */
const SHAPED_SCRIPTS = /[\u0590-\u109f\u1780-\u18af\ufb1d-\ufdff\ufe70-\ufefc]/;

export const needsJoining = ({ text }: Label): boolean => Platform.OS === 'android' && SHAPED_SCRIPTS.test(text);

export function JoinedLabel({ label, surface }: { label: Label; surface: Surface }): ReactElement {
  const { text, at, angle, sizePx, bold, color } = label;
  // Twice the estimate, so that no font cuts it short.
  const [width, height] = [2 * textWidthPx(text, sizePx), 2 * sizePx];
  const placed = {
    left: (at.x - surface.x) / surface.mmPerPx - width / 2,
    top: (at.y - surface.y) / surface.mmPerPx - height / 2,
    width,
    lineHeight: height,
    transform: [{ rotate: `${angle}deg` }],
  };
  const type = { color, fontSize: sizePx, fontFamily: bold ? FONT.semibold : FONT.regular };
  return (
    <Text allowFontScaling={false} numberOfLines={1} style={[styles.label, placed, type]}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ label: { position: 'absolute', textAlign: 'center' } });
