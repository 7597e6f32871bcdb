import { StyleSheet, View } from 'react-native';

import { DetailText } from './DetailText';
import { FieldError } from './FieldError';

export function LabelledControl({ label, hint, error, children }) {
  return (
    <View style={styles.control}>
      {Boolean(label) && <DetailText variant="label">{label}</DetailText>}
      {children}
      <FieldError message={error} />
      {Boolean(hint) && !error && <DetailText color="textMuted">{hint}</DetailText>}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { gap: 6 },
});
