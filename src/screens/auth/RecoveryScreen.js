import { StyleSheet } from 'react-native';

import { AppButton, EmptyView, ScreenLayout, ScrollBody } from '../../components/ui';
import { useSession } from '../../hooks/contexts';

export function RecoveryScreen({ message, onRetry }) {
  const { signOut } = useSession();
  return (
    <ScreenLayout
      isPlain
      footer={<AppButton label="Sign out" variant="secondary" icon="logout" onPress={signOut} />}>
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
