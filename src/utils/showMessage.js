import Toast from 'react-native-toast-message';

import { getErrorMessage } from '../config/errorMessages';

/** @param {'success' | 'error'} type */
export function showMessage(text, type = 'success') {
  Toast.show({ type, text1: text, visibilityTime: type === 'error' ? 5_000 : 2_500 });
}

export function showError(error) {
  showMessage(getErrorMessage(error), 'error');
}

export function hideMessage() {
  Toast.hide();
}
