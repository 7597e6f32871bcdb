import { useSelector } from 'react-redux';

import { useRuntime } from '../../hooks/contexts';
import { selectHasSynced, selectSyncErrorCode } from '../../store/sync/syncSlice';
import { SkeletonList } from '../ui';
import { LoadErrorView } from './LoadErrorView';

/** Shows `children` once the first sync has finished, and until then its loading or error state. */
export function FirstSyncFallback({ children }) {
  const { requestSync } = useRuntime();
  const hasSynced = useSelector(selectHasSynced);
  const code = useSelector(selectSyncErrorCode);
  if (hasSynced) {
    return children;
  }
  return code ? <LoadErrorView error={{ code }} onRetry={requestSync} /> : <SkeletonList />;
}
