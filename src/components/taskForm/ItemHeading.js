import { StyleSheet, View } from 'react-native';

import { AppText, DetailText, InlineGroup } from '../ui';

/** `children` stand at the end of the title's line, or below it if they do not fit. */
export function ItemHeading({ title, details = [], children }) {
  return (
    <View style={styles.heading}>
      <InlineGroup>
        <AppText variant="bodyMedium" style={styles.title}>
          {title}
        </AppText>
        {children}
      </InlineGroup>
      {details.filter(Boolean).map(detail => (
        <DetailText key={detail}>{detail}</DetailText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
  title: { flexGrow: 1, flexBasis: '55%' },
});
