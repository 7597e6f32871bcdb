import { EmptyView, ScreenLayout, StackHeader } from '../ui';

export function MissingTaskView() {
  return (
    <ScreenLayout header={<StackHeader title="Task" />}>
      <EmptyView
        icon="clipboard-remove-outline"
        color="neutral"
        title="This task is no longer on this phone"
        message="Go back to see your current tasks."
      />
    </ScreenLayout>
  );
}
