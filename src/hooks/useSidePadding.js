import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH } from '../theme';

/** The padding that clears the side insets, and centres content on a wide screen. */
export function useSidePadding() {
  const { left, right } = useSafeAreaInsets();
  const margin = (useWindowDimensions().width - MAX_CONTENT_WIDTH) / 2;
  return { paddingLeft: Math.max(left, margin), paddingRight: Math.max(right, margin) };
}
