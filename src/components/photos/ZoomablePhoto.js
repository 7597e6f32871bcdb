import { useRef, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { DOUBLE_TAP_WINDOW_MS } from '../../hooks/useSingleTap';
import { applyGesture, getDistance, IDENTITY_TRANSFORM, toggleZoom } from './zoomTransform';

const MAX_TAP_DISTANCE = 10;

/** Zooms with a pinch or a double tap, and pans with a drag. ScrollView zooms on iOS only. */
export function ZoomablePhoto({ uri, label }) {
  const [transform, setTransform] = useState(IDENTITY_TRANSFORM);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const gestureRef = useRef(null);
  const lastTapTimeRef = useRef(0);

  // The image takes no touches, so locations are relative to the untransformed viewport.
  function getPoints({ nativeEvent }) {
    return nativeEvent.touches.map(touch => ({
      x: touch.locationX - size.width / 2,
      y: touch.locationY - size.height / 2,
    }));
  }

  /** Runs whenever a finger is added or lifted. */
  function restartGesture(event) {
    const startPoints = getPoints(event);
    if (startPoints.length > 0) {
      gestureRef.current = {
        startTransform: transform,
        startPoints,
        isTap: gestureRef.current === null,
      };
    }
  }

  function followGesture(event) {
    const gesture = gestureRef.current;
    const points = getPoints(event);
    gesture.isTap &&= getDistance([gesture.startPoints[0], points[0]]) <= MAX_TAP_DISTANCE;
    setTransform(applyGesture(gesture.startTransform, gesture.startPoints, points, size));
  }

  function finishGesture() {
    const { isTap, startPoints } = gestureRef.current;
    const isDoubleTap = isTap && Date.now() - lastTapTimeRef.current < DOUBLE_TAP_WINDOW_MS;
    gestureRef.current = null;
    lastTapTimeRef.current = isTap && !isDoubleTap ? Date.now() : 0;
    if (isDoubleTap) {
      setTransform(toggleZoom(transform, startPoints[0], size));
    }
  }

  const { x, y, scale } = transform;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      onStartShouldSetResponder={() => true}
      onResponderStart={restartGesture}
      onResponderEnd={restartGesture}
      onResponderMove={followGesture}
      onResponderRelease={finishGesture}
      onResponderTerminate={finishGesture}
      style={styles.viewport}>
      <View
        style={[styles.content, { transform: [{ translateX: x }, { translateY: y }, { scale }] }]}>
        <Image source={{ uri }} resizeMode="contain" resizeMethod="scale" style={styles.image} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, pointerEvents: 'none' },
  image: { flex: 1 },
});
