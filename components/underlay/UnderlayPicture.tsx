/** An underlay's image, placed in the canvas's world. On a dark ground it is a negative, like the plan over it. */
import { Image } from 'expo-image';
import { useEffect, useState, type ReactElement } from 'react';
import { PixelRatio, Platform, StyleSheet, View, type ViewStyle } from 'react-native';

import { OWN_LAYER } from '@/components/canvas/browserInput';
import { WORLD_MM_PER_PX } from '@/components/canvas/DrawingSurface';
import { usePlanPalette } from '@/components/canvas/usePlanPalette';
import { useToast } from '@/contexts/ToastContext';
import { PAPER } from '@/core/drawing/palette';
import { underlayMmPerPx } from '@/core/plan/underlayShape';
import { underlayUri } from '@/services/storage/PlanStorageService';
import type { Underlay } from '@/types/plan';

/** iOS has no invert filter, but the difference from a white ground is the same picture. */
const NEGATIVE = Platform.select<{ ground?: ViewStyle; picture: ViewStyle }>({
  ios: { ground: { backgroundColor: 'white', isolation: 'isolate' }, picture: { mixBlendMode: 'difference' } },
  default: { picture: { filter: 'invert(1) hue-rotate(180deg)' } },
});

interface UnderlayPictureProps {
  planId: string;
  underlay: Underlay;
  /** A page is white whatever the canvas is. */
  isOnPaper?: boolean;
}

export function UnderlayPicture({ planId, underlay, isOnPaper = false }: UnderlayPictureProps): ReactElement | null {
  const { filePath, offset, rotation, opacity, widthPx, heightPx } = underlay;
  const negative = usePlanPalette() === PAPER || isOnPaper ? null : NEGATIVE;
  const toast = useToast();
  const [uri, setUri] = useState<string | null>(null);

  useEffect(() => {
    void underlayUri(planId, filePath)
      .catch(() => null)
      .then((found) => (found ? setUri(found) : toast.show("The underlay's picture can't be read. Replace it.")));
  }, [filePath, planId, toast]);

  if (!uri) return null;
  // One pixel of the image is one of the screen before the transform, so no layer is larger than the image.
  const density = PixelRatio.get();
  const transform = [
    { translateX: offset.x / WORLD_MM_PER_PX },
    { translateY: offset.y / WORLD_MM_PER_PX },
    { rotate: `${rotation}deg` },
    { scale: (underlayMmPerPx(underlay) * density) / WORLD_MM_PER_PX },
  ];
  const place = { width: widthPx / density, height: heightPx / density, opacity, transform };
  return (
    <View
      testID={isOnPaper ? 'underlay-on-page' : 'underlay'}
      style={[styles.sheet, OWN_LAYER, negative?.ground, place]}
    >
      <View style={[styles.fill, negative?.picture]}>
        <Image source={{ uri }} cachePolicy="memory" contentFit="fill" accessibilityLabel="" style={styles.fill} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { position: 'absolute', left: 0, top: 0, transformOrigin: '0px 0px' },
  fill: { flex: 1 },
});
