import { createContext, use, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import limits from '../../domain/limits.json';
import { AppText } from '../ui';
import { SIGNATURE_SIZE, SignatureImage } from './SignatureImage';

const MIN_POINT_DISTANCE = 3;

/** Holds a function that takes whether a finger is drawing, so that its provider stops scrolling. */
export const DrawingContext = createContext(null);

export function SignatureControl({ item, answer, value, onChange }) {
  const setIsDrawing = use(DrawingContext);
  const [stroke, setStroke] = useState('');
  const [width, setWidth] = useState(SIGNATURE_SIZE.width);
  const gestureRef = useRef(null);
  const storedPath = value ?? '';

  // Once a finger leaves the pad, only its page coordinates stay reliable.
  function getPoint({ pageX, pageY }, origin) {
    const scaleOffset = (offset, max) =>
      Math.max(0, Math.min(max, Math.round((offset * SIGNATURE_SIZE.width) / width)));
    return [
      scaleOffset(pageX - origin.x, SIGNATURE_SIZE.width),
      scaleOffset(pageY - origin.y, SIGNATURE_SIZE.height),
    ];
  }

  function startStroke({ nativeEvent: touch }) {
    const origin = { x: touch.pageX - touch.locationX, y: touch.pageY - touch.locationY };
    const point = getPoint(touch, origin);
    gestureRef.current = { origin, point, path: `M${point.join(' ')}` };
    setIsDrawing(true);
    // On Android, this keeps the native scroll view from taking the gesture.
    return true;
  }

  function extendStroke({ nativeEvent: touch }) {
    const { origin, point: lastPoint, path: lastPath } = gestureRef.current;
    const point = getPoint(touch, origin);
    const path = `${lastPath}L${point.join(' ')}`;
    const distance = Math.hypot(point[0] - lastPoint[0], point[1] - lastPoint[1]);
    if (
      distance >= MIN_POINT_DISTANCE &&
      storedPath.length + path.length <= limits.MAX_SIGNATURE_LENGTH
    ) {
      gestureRef.current = { origin, point, path };
      setStroke(path);
    }
  }

  function finishStroke() {
    const { path } = gestureRef.current;
    if (path.includes('L')) {
      onChange(storedPath + path);
    }
    setStroke('');
    setIsDrawing(false);
  }

  return (
    <SignatureImage answer={answer} path={storedPath + stroke}>
      <View
        accessible
        role="img"
        aria-label={`${item.text}: ${value ? 'signed' : 'sign here with a finger'}`}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={startStroke}
        onResponderMove={extendStroke}
        onResponderRelease={finishStroke}
        onResponderTerminate={finishStroke}
        style={styles.pad}>
        {!value && !stroke && <AppText color="textMuted">Sign here</AppText>}
      </View>
    </SignatureImage>
  );
}

const styles = StyleSheet.create({
  pad: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-only',
  },
});
