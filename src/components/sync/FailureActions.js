import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { useOpenSheet, useRuntime } from '../../hooks/contexts';
import { discardFailedWork, retryFailedWork } from '../../store/failures/failureThunks';
import { spacing } from '../../theme';
import { AppButton, DetailText, DiscardSheet, EqualColumns } from '../ui';
import { describeWriteError } from './pendingDescriptions';

export function FailureActions({ pendingRecord, description }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const { requestSync } = useRuntime();
  const { recordId, writes, photos } = pendingRecord;
  const { error } = [...writes, ...photos].find(entry => entry.error);

  function dispatchAndSync(thunk) {
    dispatch(thunk);
    requestSync();
  }

  function confirmDiscard() {
    openSheet(DiscardSheet, {
      title: 'Discard what was not sent?',
      message: `Your unsent changes to “${description.title}” will be deleted from this phone. This cannot be undone.`,
      cancelLabel: 'Keep',
      onConfirm: () => dispatchAndSync(discardFailedWork(recordId)),
    });
  }

  return (
    <View style={styles.actions}>
      <DetailText>{describeWriteError(error, description)}</DetailText>
      <EqualColumns>
        <AppButton label="Discard" variant="secondary" onPress={confirmDiscard} />
        <AppButton
          label="Retry"
          variant="secondary"
          onPress={() => dispatchAndSync(retryFailedWork(recordId))}
        />
        {description.fixRoute && (
          <AppButton label="Fix" onPress={() => navigation.navigate(...description.fixRoute)} />
        )}
      </EqualColumns>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
});
