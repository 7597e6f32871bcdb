import { StyleSheet, View } from 'react-native';

import { CONTROL_HEIGHT } from '../../theme';

export function FloatingButtonClearance() {
  return <View style={styles.clearance} />;
}

const styles = StyleSheet.create({
  clearance: { height: CONTROL_HEIGHT },
});
