import { type RefObject, useEffect, useRef } from 'react';
import { Keyboard, type LayoutChangeEvent, type ScrollView, TextInput, type View } from 'react-native';

import { sizes } from '../../theme';

interface ScrollBindings {
  scrollViewRef: RefObject<ScrollView | null>;
  /** For the scroll view's only child. */
  contentRef: RefObject<View | null>;
  /** For the scroll view. */
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Scrolls the focused input into a scroll view that shrinks for the keyboard, which iOS does not do itself. */
export function useScrollToFocusedInput(): ScrollBindings {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportHeightRef = useRef(0);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (contentRef.current === null) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        (_left, top, _width, height) => {
          const offsetShowingError = top + height + sizes.touchTarget - viewportHeightRef.current;
          scrollViewRef.current?.scrollTo({ y: Math.max(0, Math.min(top, offsetShowingError)) });
        },
      );
    });
    return () => subscription.remove();
  }, []);

  function onLayout(event: LayoutChangeEvent): void {
    viewportHeightRef.current = event.nativeEvent.layout.height;
  }

  return { scrollViewRef, contentRef, onLayout };
}
