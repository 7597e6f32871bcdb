import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { spacing } from '../../theme';

export function RowDivider() {
  return <Divider bold style={styles.divider} />;
}

const styles = StyleSheet.create({
  divider: { marginLeft: spacing.lg },
});
