import { StyleSheet, View } from 'react-native';

import { radii, useColors } from '../../theme';
import { AppIcon } from './AppIcon';

export function IconTile({ icon, color = 'primary', size = 40, isRound }) {
  const colors = useColors();
  const shape = { width: size, height: size, borderRadius: isRound ? radii.round : radii.control };
  return (
    <View style={[styles.tile, shape, { backgroundColor: colors[`${color}Container`] }]}>
      <AppIcon name={icon} color={color} size={Math.max(22, size * 0.45)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
