import { useEffect, useState } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useColors, useMotionDuration } from '../../theme';
import { AppText, DetailText } from '../ui';

const SIZE = 112;
const STROKE_WIDTH = 8;
const CENTRE = SIZE / 2;
const RADIUS = CENTRE - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTRE, cy: CENTRE, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };
const MAX_FONT_SCALE = 1.4;
const FILL_DURATION_MS = 350;

function ScoreArc({ percent, color }) {
  const duration = useMotionDuration(FILL_DURATION_MS);
  const [animatedPercent] = useState(() => new Animated.Value(0));
  const [shownPercent, setShownPercent] = useState(0);

  useEffect(() => {
    const listenerId = animatedPercent.addListener(({ value }) => setShownPercent(value));
    Animated.timing(animatedPercent, {
      toValue: percent,
      duration,
      useNativeDriver: false,
    }).start();
    return () => animatedPercent.removeListener(listenerId);
  }, [animatedPercent, duration, percent]);

  return (
    shownPercent > 0 && (
      <Circle
        {...CIRCLE_PROPS}
        stroke={color}
        strokeLinecap="round"
        strokeDasharray={[(CIRCUMFERENCE * shownPercent) / 100, CIRCUMFERENCE]}
      />
    )
  );
}

/** `percent` is a decimal string or null; `text` is how it reads. The ring grows with its text. */
export function ScoreRing({ percent, text, label, color }) {
  const colors = useColors();
  const size = SIZE * Math.max(1, Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE));
  return (
    <View accessible style={[styles.ring, { width: size, height: size }]}>
      <Svg
        aria-hidden
        width={size}
        height={size}
        viewBox={`0 0 ${SIZE} ${SIZE}`}
        style={styles.drawing}>
        <Circle {...CIRCLE_PROPS} stroke={colors.fill} />
        <ScoreArc percent={Number(percent)} color={colors[color]} />
      </Svg>
      <AppText variant="figure" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {text}
      </AppText>
      <DetailText variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </DetailText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
