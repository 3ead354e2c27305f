/** A scroll view that keeps the focused field, and its message, in view as a keypad or keyboard takes room. */
import { createContext, useCallback, useContext, useEffect, useRef, type ReactElement, type RefObject } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';

/** A field passes its view while it is focused, and gets back the way to stop. */
const RevealContext = createContext<(field: View) => () => void>(() => () => undefined);

/** A ref for the view to keep in sight. Of two that nest, the outer one wins. */
export function useKeptInView(isFocused: boolean): RefObject<View | null> {
  const frame = useRef<View>(null);
  const follow = useContext(RevealContext);
  useEffect(() => (isFocused && frame.current ? follow(frame.current) : undefined), [follow, isFocused]);
  return frame;
}

interface FieldScrollProps extends Omit<ScrollViewProps, 'onScroll' | 'onLayout' | 'onContentSizeChange'> {
  /** Tells how much height the focused field needs, with its message. */
  onFieldHeight?: (height: number) => void;
}

const MARGIN = 6;

export function FieldScroll({
  children,
  style,
  contentContainerStyle,
  onFieldHeight,
  ...rest
}: FieldScrollProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const target = useRef<View | null>(null);
  const viewport = useRef({ top: 0, height: 0 });

  const reveal = useCallback((): void => {
    if (!content.current) return;
    target.current?.measureLayout(content.current, (_x, y, _width, height) => {
      const seen = viewport.current;
      // Where both don't fit, the message under the field matters more than its caption.
      const top = Math.max(y + height + MARGIN - seen.height, Math.min(seen.top, y - MARGIN));
      onFieldHeight?.(Math.ceil(height) + 2 * MARGIN);
      if (seen.height > 0 && top !== seen.top) scroller.current?.scrollTo({ y: Math.max(0, top), animated: false });
    });
  }, [onFieldHeight]);

  const follow = useCallback(
    (field: View) => {
      target.current = field;
      reveal();
      return () => {
        if (target.current === field) target.current = null;
      };
    },
    [reveal],
  );

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...rest}
      ref={scroller}
      style={[styles.scroller, style]}
      contentContainerStyle={styles.content}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        viewport.current.top = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height;
        reveal();
      }}
      onContentSizeChange={reveal}
    >
      <View ref={content} collapsable={false} style={contentContainerStyle}>
        <RevealContext value={follow}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ scroller: { flexShrink: 1 }, content: { flexGrow: 1 } });
