import { createContext, type ReactNode, useCallback, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

// Leaves a group's label visible above a revealed field.
const REVEAL_MARGIN = 32;

/** Scrolls a view of the screen's content into sight, and keeps it there as the keyboard opens. */
export const RevealViewContext = createContext<(view: View | null) => void>(() => undefined);

export function ScreenScrollView({ children }: { children: ReactNode }) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const revealedViewRef = useRef<View | null>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const revealView = useCallback((view: View | null) => {
    revealedViewRef.current = view;
    if (!view || !contentRef.current) {
      return;
    }
    view.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const viewport = viewportRef.current;
      const minOffset = top + height + REVEAL_MARGIN - viewport.height;
      const offset = Math.min(Math.max(viewport.offset, minOffset), top - REVEAL_MARGIN);
      scrollViewRef.current?.scrollTo({ y: Math.max(0, offset) });
    });
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={event => (viewportRef.current.offset = event.nativeEvent.contentOffset.y)}
      onLayout={event => {
        viewportRef.current.height = event.nativeEvent.layout.height;
        revealView(revealedViewRef.current);
      }}
      contentContainerStyle={styles.content}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <RevealViewContext value={revealView}>{children}</RevealViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
