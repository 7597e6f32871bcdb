import { StyleSheet } from 'react-native';

import { EmptyView, ScreenLayout, ScrollBody } from '../../components/ui';

export function RecoveryScreen({ message, onRetry }) {
  return (
    <ScreenLayout isPlain>
      <ScrollBody contentStyle={styles.content}>
        <EmptyView
          icon="alert-circle-outline"
          color="error"
          title="Something went wrong"
          message={message}
          action={{ label: 'Try again', onPress: onRetry }}
        />
      </ScrollBody>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
