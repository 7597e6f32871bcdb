import { EmptyView } from './EmptyView';

export function NoMatchView() {
  return (
    <EmptyView
      icon="magnify"
      color="neutral"
      title="No matches"
      message="Check the spelling, or try a shorter search."
    />
  );
}
