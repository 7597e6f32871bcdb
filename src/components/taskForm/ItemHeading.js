import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText, DetailText } from '../ui';

export function ItemHeading({ title, details, badge }) {
  return (
    <View style={styles.heading}>
      <View style={styles.titleRow}>
        <AppText variant="bodyMedium" style={styles.title}>
          {title}
        </AppText>
        {badge && <View style={styles.badge}>{badge}</View>}
      </View>
      {details.filter(Boolean).map(detail => (
        <DetailText key={detail}>{detail}</DetailText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  title: { flex: 1 },
  badge: { maxWidth: '45%' },
});
