import { useAsyncAction } from './useAsyncAction';

export const DOUBLE_TAP_WINDOW_MS = 350;

export function waitForDoubleTapWindow() {
  return new Promise(resolve => setTimeout(resolve, DOUBLE_TAP_WINDOW_MS));
}

/** Ignores the second tap of a double tap, for a button whose meaning the first tap changes. */
export function useSingleTap(onPress) {
  return useAsyncAction((...args) => {
    onPress(...args);
    return waitForDoubleTapWindow();
  }).run;
}
