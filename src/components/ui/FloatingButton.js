import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppButton } from './AppButton';

/** A tab's main action, above its list. End the list with FloatingButtonClearance. */
export function FloatingButton(buttonProps) {
  return (
    <View style={styles.button}>
      <AppButton icon="plus" {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', right: spacing.lg, bottom: spacing.lg },
});
