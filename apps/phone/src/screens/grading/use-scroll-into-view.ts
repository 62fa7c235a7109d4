import { useRef, type Ref } from 'react';
import type { LayoutChangeEvent, LayoutRectangle, ScrollView, ScrollViewProps } from 'react-native';

interface Scroller<Key> {
  scrollProps: ScrollViewProps & { ref: Ref<ScrollView> };
  /** For the `onLayout` of a child of the scroll view. */
  measure(key: Key, event: LayoutChangeEvent): void;
  /** Scrolls no further than it must, so that a child that is already in sight stays where it is. */
  show(key: Key): void;
}

export function useScrollIntoView<Key>(): Scroller<Key> {
  const scrollView = useRef<ScrollView>(null);
  const sight = useRef({ top: 0, height: 0 });
  const places = useRef(new Map<Key, LayoutRectangle>());
  return {
    scrollProps: {
      ref: scrollView,
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }) => (sight.current.top = nativeEvent.contentOffset.y),
      onLayout: ({ nativeEvent }) => (sight.current.height = nativeEvent.layout.height),
    },
    measure: (key, { nativeEvent }) => places.current.set(key, nativeEvent.layout),
    show(key) {
      const place = places.current.get(key);
      if (!place) return;
      const { top, height } = sight.current;
      scrollView.current?.scrollTo({ y: Math.min(place.y, Math.max(top, place.y + place.height - height)) });
    },
  };
}
