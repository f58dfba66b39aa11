import { createContext, type ReactElement, useCallback, useRef } from 'react';
import type { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewProps,
  type KeyboardAwareScrollViewRef,
  KeyboardController,
} from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { spacing } from '../../styles/metrics';

/** React Native's TypeScript declarations omit this public method of `ScrollView`. */
interface ScrollViewRef extends KeyboardAwareScrollViewRef {
  getInnerViewRef: () => View | null;
}

/** Scrolls a field to the top of the enclosing `FormScrollView`. Null outside one. */
export const ScrollToFieldContext = createContext<((field: View) => Promise<void>) | null>(null);

/** Keeps the focused text input above the keyboard, and scrolls to any other field on request. */
export function FormScrollView(props: KeyboardAwareScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollViewRef>(null);
  const isMotionReduced = useReducedMotion();

  const scrollToField = useCallback(
    async (field: View) => {
      // While the keyboard closes, KeyboardAwareScrollView restores its earlier scroll offset.
      await KeyboardController.dismiss();
      // The error message adds to the content height, which limits the scroll offset.
      await new Promise(resolve => requestAnimationFrame(resolve));
      const content = scrollViewRef.current?.getInnerViewRef();
      if (content) {
        field.measureLayout(content, (_x, y) =>
          scrollViewRef.current?.scrollTo({ y: y - spacing.lg, animated: !isMotionReduced }),
        );
      }
    },
    [isMotionReduced],
  );

  return (
    <ScrollToFieldContext value={scrollToField}>
      <KeyboardAwareScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled" {...props} />
    </ScrollToFieldContext>
  );
}
