import { getErrorMessage } from '../../config/errorMessages';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { isNetworkError } from '../../services/errors';
import { EmptyView } from '../ui';

export function LoadErrorView({ error, onRetry }) {
  const retry = useAsyncAction(onRetry);
  const content = isNetworkError(error)
    ? {
        icon: 'cloud-off-outline',
        color: 'warning',
        title: 'No connection',
        message: 'This will load as soon as you are back online.',
      }
    : {
        icon: 'alert-circle-outline',
        color: 'error',
        title: 'Could not load this',
        message: getErrorMessage(error),
      };
  return (
    <EmptyView
      {...content}
      action={{
        label: 'Try again',
        variant: 'secondary',
        isLoading: retry.isRunning,
        onPress: retry.run,
      }}
    />
  );
}
