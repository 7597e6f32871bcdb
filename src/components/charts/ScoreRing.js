import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useColors } from '../../theme';
import { AppText, DetailText } from '../ui';

const SIZE = 116;
const STROKE_WIDTH = 9;
const CENTRE = SIZE / 2;
const RADIUS = CENTRE - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTRE, cy: CENTRE, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };
const MAX_HEADLINE_LENGTH = 5;

/** `percent` is a decimal string or null; `text` is how it reads. */
export function ScoreRing({ percent, text, label, color }) {
  const colors = useColors();
  const arcLength = (CIRCUMFERENCE * Number(percent)) / 100;
  return (
    <View accessible style={styles.ring}>
      <Svg aria-hidden width={SIZE} height={SIZE} style={styles.drawing}>
        <Circle {...CIRCLE_PROPS} stroke={colors.fill} />
        {arcLength > 0 && (
          <Circle
            {...CIRCLE_PROPS}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[arcLength, CIRCUMFERENCE]}
          />
        )}
      </Svg>
      <AppText
        variant={text.length > MAX_HEADLINE_LENGTH ? 'figure' : 'headline'}
        maxFontSizeMultiplier={1.1}>
        {text}
      </AppText>
      <DetailText variant="caption" maxFontSizeMultiplier={1.1}>
        {label}
      </DetailText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
