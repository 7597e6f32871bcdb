import { useSelector } from 'react-redux';

import { useNow } from '../../hooks/useNow';
import { isNetworkError, isUnreachableError } from '../../services/errors';
import { selectSyncErrorCode } from '../../store/sync/syncSlice';
import { formatInstant } from '../../utils/formatDates';
import { DetailText, InlineAlert } from '../ui';

/** Says when the data on screen was loaded, if it cannot be refreshed. */
export function StaleDataAlert({ query, isCompact }) {
  const now = useNow();
  const syncErrorCode = useSelector(selectSyncErrorCode);
  const error = query.error ?? (syncErrorCode && { code: syncErrorCode });
  if (
    !query.data ||
    !query.fulfilledTimeStamp ||
    !(query.error || (error && isUnreachableError(error)))
  ) {
    return null;
  }
  const lastUpdate = `Last updated ${formatInstant(query.fulfilledTimeStamp, now)}`;
  const isServerError = !isNetworkError(error);
  if (isCompact) {
    return <DetailText align="center">{lastUpdate}</DetailText>;
  }
  return (
    <InlineAlert
      color="warning"
      icon="cloud-off-outline"
      message={`${lastUpdate}. ${isServerError ? 'The server has a problem.' : 'Changes need a connection.'}`}
      action={{ label: 'Retry', onPress: query.refetch }}
    />
  );
}
