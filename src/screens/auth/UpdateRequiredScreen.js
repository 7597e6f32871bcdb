import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { EmptyView, InlineAlert, ScreenLayout, ScrollBody } from '../../components/ui';
import { useRuntime } from '../../hooks/contexts';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { selectPendingCount } from '../../store/queue/queueSelectors';
import { formatCount } from '../../utils/formatNumbers';

export function UpdateRequiredScreen() {
  const { requestSync } = useRuntime();
  const pendingCount = useSelector(selectPendingCount);
  const retry = useAsyncAction(requestSync);
  return (
    <ScreenLayout isPlain>
      <ScrollBody contentStyle={styles.content}>
        <EmptyView
          icon="cellphone-arrow-down"
          title="Update Tickwell"
          message="This version is too old for your organisation’s server. Install the latest one over it, without deleting the app first."
          action={{
            label: 'Try again',
            variant: 'secondary',
            isLoading: retry.isRunning,
            onPress: retry.run,
          }}
        />
        {pendingCount > 0 && (
          <InlineAlert
            color="info"
            icon="content-save-outline"
            message={`${formatCount(pendingCount, 'unsent change is', 'unsent changes are')} kept on this phone, and will be sent after the update.`}
          />
        )}
      </ScrollBody>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
