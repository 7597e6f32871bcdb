import { useSelector } from 'react-redux';

import { selectIsOffline } from '../../store/sync/syncSlice';
import { InlineAlert } from '../ui';

export function OfflineAlert({ message }) {
  const isOffline = useSelector(selectIsOffline);
  return isOffline ? (
    <InlineAlert color="warning" icon="cloud-off-outline" message={message} />
  ) : null;
}
