import { createContext, useCallback, useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { space } from './theme';

/** Scrolls down until all of a part is in view or, if it is taller than the screen, until it starts at the top. */
export const ScrollIntoViewContext = createContext<((part: View) => void) | null>(null);

interface ScrollingPageProps {
  scrollRef?: RefObject<ScrollView | null>;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function ScrollingPage({ scrollRef, style, children }: ScrollingPageProps): ReactElement {
  const ownRef = useRef<ScrollView>(null);
  const scroll = scrollRef ?? ownRef;
  const page = useRef<View>(null);
  const shownTop = useRef(0);
  const shownHeight = useRef(0);
  const scrollIntoView = useCallback(
    (part: View) => {
      if (!page.current) return;
      part.measureLayout(page.current, (_left, top, _width, height) => {
        const y = Math.min(top, top + height + space.lg - shownHeight.current);
        if (y > shownTop.current) scroll.current?.scrollTo({ y });
      });
    },
    [scroll],
  );
  return (
    <ScrollView
      ref={scroll}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (shownTop.current = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => (shownHeight.current = nativeEvent.layout.height)}
    >
      <View ref={page} collapsable={false} style={style}>
        <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
