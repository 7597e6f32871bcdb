import { useEffect, useEffectEvent } from 'react';
import { Keyboard, TextInput } from 'react-native';

import { spacing } from '../theme';

// Leaves room for the field's error message.
const BOTTOM_MARGIN = 2 * spacing.xl;

/** Scrolls the focused input into view once the keyboard has shrunk the list; iOS does not. */
export function useFocusedInputScroll(getScrollView) {
  const scrollToInput = useEffectEvent(() => {
    const scrollView = getScrollView();
    const input = TextInput.State.currentlyFocusedInput();
    const content = scrollView?.getInnerViewRef();
    if (!input || !content?.contains(input)) {
      return;
    }
    const viewport = scrollView.getNativeScrollRef().getBoundingClientRect();
    const overflow = input.getBoundingClientRect().bottom + BOTTOM_MARGIN - viewport.bottom;
    if (overflow > 0) {
      scrollView.scrollTo({ y: viewport.top - content.getBoundingClientRect().top + overflow });
    }
  });

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToInput);
    return () => subscription.remove();
  }, []);
}
