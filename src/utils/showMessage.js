import Toast from 'react-native-toast-message';

import { getErrorMessage } from '../config/errorMessages';

// A message that is younger than this announces the change of screen, and so outlives it.
const HAND_OVER_MS = 300;

let shownAt = 0;

export function showMessage(text, type = 'success') {
  shownAt = performance.now();
  Toast.show({ type, text1: text, visibilityTime: type === 'error' ? 5_000 : 2_500 });
}

export function showError(error) {
  showMessage(getErrorMessage(error), 'error');
}

/** Call it when another screen or a sheet opens. */
export function hideStaleMessage() {
  if (performance.now() - shownAt > HAND_OVER_MS) {
    Toast.hide();
  }
}

/** Explains why a form cannot be left while its request may still take effect. */
export function showSavingMessage() {
  showMessage('Still saving. Wait a moment.', 'error');
}
