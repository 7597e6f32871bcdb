import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { DetailText } from './DetailText';

export function SectionHeading({ title, detail, action }) {
  return (
    <View style={styles.heading}>
      <DetailText variant="label" role="heading" style={styles.title}>
        {title}
      </DetailText>
      {Boolean(detail) && <DetailText variant="detailMedium">{detail}</DetailText>}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  title: { flex: 1 },
});
