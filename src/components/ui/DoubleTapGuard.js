import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DOUBLE_TAP_WINDOW_MS } from '../../hooks/useSingleTap';

/**
 * Covers its parent for a moment after it mounts, so that the second tap of a double tap does not
 * press a button that has appeared at that position. Give it a `key` that changes with the buttons.
 */
export function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_WINDOW_MS);
    return () => clearTimeout(timer);
  }, []);

  return isActive ? (
    <View
      collapsable={false}
      onStartShouldSetResponder={() => true}
      style={StyleSheet.absoluteFill}
    />
  ) : null;
}
