import { trigger } from 'react-native-haptic-feedback';

export function playTap() {
  trigger('impactLight');
}
