import { useSelector } from 'react-redux';

import { useRuntime } from '../../hooks/contexts';
import { selectHasStorageError } from '../../store/sync/syncSlice';
import { InlineAlert } from '../ui';

export function StorageAlert() {
  const { saveState } = useRuntime();
  const hasStorageError = useSelector(selectHasStorageError);
  if (!hasStorageError) {
    return null;
  }
  return (
    <InlineAlert
      icon="content-save-alert-outline"
      title="Not saved on this phone"
      message="Its storage may be full. Free some space, and keep Tickwell open until your work is sent."
      action={{ label: 'Retry', onPress: saveState }}
    />
  );
}
