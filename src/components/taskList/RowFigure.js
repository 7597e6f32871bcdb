import { StyleSheet, View } from 'react-native';

import { AppText, DetailText } from '../ui';

/** The end of a task's row: its deadline or score, above its status. */
export function RowFigure({ value, valueColor = 'text', status, statusColor = 'textSecondary' }) {
  return (
    <View style={styles.figure}>
      {value && (
        <AppText variant="button" color={valueColor} maxFontSizeMultiplier={1.3}>
          {value}
        </AppText>
      )}
      {status && (
        <DetailText color={statusColor} align="right" maxFontSizeMultiplier={1.3}>
          {status}
        </DetailText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { alignItems: 'flex-end', gap: 2, maxWidth: '40%' },
});
