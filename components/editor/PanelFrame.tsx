/** The side panel of a tablet and the bottom sheet of a phone. It takes its room from the canvas, and never covers it. */
import { useLayoutEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { touchGuard } from '@/components/interactive/touchGuard';
import { FieldScroll } from '@/components/length/FieldScroll';
import { Keypad } from '@/components/length/Keypad';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE, TOUCH } from '@/components/ui/theme';
import { usePalette } from '@/components/ui/usePalette';
import { useKeypadOpen } from '@/contexts/ActiveFieldContext';
import { useShortLayout, useWideLayout } from '@/hooks/useWideLayout';

import { useTypingLayout } from './useTypingLayout';

const SIDE_WIDTH = 328;
/** A sheet's stops, as shares of the window's height. */
const STOPS = { form: 0.3, list: 0.41, high: 0.66 };
const PULL_PX = 16;

interface HeadProps {
  title: string;
  actions?: ReactNode;
}

function Title({ title }: HeadProps): ReactElement {
  return (
    <Text role="heading" variant="subtitle" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.fill}>
      {title}
    </Text>
  );
}

interface SheetHeadProps extends HeadProps {
  isHigh: boolean;
  onPull: (isUp: boolean) => void;
}

function SheetHead({ title, actions, isHigh, onPull }: SheetHeadProps): ReactElement {
  const { border } = usePalette();
  // A pull ends above the handle or below it.
  const pull = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetY([-PULL_PX, PULL_PX])
        .runOnJS(true)
        .onEnd(({ y }) => onPull(y < TOUCH / 2)),
    [onPull],
  );
  return (
    <View style={styles.head}>
      <GestureDetector gesture={pull}>
        <View collapsable={false} testID="sheet-handle" style={styles.handle}>
          <Title title={title} />
        </View>
      </GestureDetector>
      <View style={[styles.grabber, { backgroundColor: border }]} />
      <IconButton
        label={isHigh ? 'Show less' : 'Show more'}
        icon={isHigh ? 'chevron-down' : 'chevron-up'}
        onPress={() => onPull(!isHigh)}
      />
      {actions}
    </View>
  );
}

interface PanelFrameProps extends HeadProps {
  /** The content is a list that scrolls by itself. */
  isList?: boolean;
  children: ReactNode;
}

export function PanelFrame({ title, actions, isList = false, children }: PanelFrameProps): ReactElement {
  const { card, border } = usePalette();
  const isWide = useWideLayout();
  const isShort = useShortLayout();
  const { height } = useWindowDimensions();
  const { fieldsHeight } = useTypingLayout();
  const isTyping = useKeypadOpen();
  const [focusedHeight, setFocusedHeight] = useState(0);
  // Other content starts at the low stop again.
  const [pulledUp, setPulledUp] = useState<string | null>(null);
  if (pulledUp !== null && pulledUp !== title) setPulledUp(null);
  useLayoutEffect(() => touchGuard.layoutChanged());

  // Over the keypad there is no room for a head, so its buttons move down beside the keypad's reading.
  const isCramped = isTyping && (isShort || !isWide);
  const hasHead = (isWide || !!actions) && !isCramped;
  const stop = height * STOPS[pulledUp ? 'high' : isList ? 'list' : 'form'];
  const limit = isTyping ? Math.min(Math.max(fieldsHeight, focusedHeight), height * STOPS.form) : stop;
  const size = isWide ? styles.fill : isList ? { height: limit } : { maxHeight: limit };
  return (
    <View
      testID="editor-panel"
      style={[isWide ? styles.side : styles.sheet, { backgroundColor: card, borderColor: border }]}
    >
      <View style={[styles.yielding, size, isList && !hasHead && styles.bare]}>
        {hasHead && isWide && (
          <View style={[styles.head, !isShort && styles.sideHead]}>
            <Title title={title} />
            {actions}
          </View>
        )}
        {hasHead && !isWide && (
          <SheetHead
            title={title}
            actions={actions}
            isHigh={!!pulledUp}
            onPull={(isUp) => setPulledUp(isUp ? title : null)}
          />
        )}
        {isList ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <FieldScroll
            key={title}
            contentContainerStyle={[styles.form, !hasHead && styles.bare]}
            onFieldHeight={isWide ? undefined : setFocusedHeight}
          >
            {children}
          </FieldScroll>
        )}
      </View>
      <Keypad actions={isCramped && actions} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  yielding: { flexShrink: 1 },
  side: { width: SIDE_WIDTH, maxWidth: '55%', borderLeftWidth: StyleSheet.hairlineWidth },
  sheet: {
    // The system's keyboard can leave less room than the sheet asks for.
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
    boxShadow: '0px -2px 10px rgba(0, 0, 0, 0.1)',
  },
  head: { minHeight: 48, flexDirection: 'row', alignItems: 'center', paddingLeft: SPACE.lg, paddingRight: SPACE.xs },
  sideHead: { minHeight: 56 },
  handle: { flex: 1, minHeight: TOUCH, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center' },
  grabber: {
    position: 'absolute',
    top: 5,
    left: '50%',
    width: 36,
    height: 4,
    marginLeft: -8,
    borderRadius: 2,
    pointerEvents: 'none',
  },
  form: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
  bare: { paddingTop: SPACE.sm },
});
