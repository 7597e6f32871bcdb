import { SkeletonList } from '../ui';
import { LoadErrorView } from './LoadErrorView';

/** Shows `children` once a server query has data, and until then its loading or error state. */
export function QueryFallback({ query, children }) {
  if (query.data) {
    return children;
  }
  return query.error ? (
    <LoadErrorView error={query.error} onRetry={query.refetch} />
  ) : (
    <SkeletonList />
  );
}
