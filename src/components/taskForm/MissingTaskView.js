import { EmptyView, ScreenLayout, StackHeader } from '../ui';

export function MissingTaskView() {
  return (
    <ScreenLayout header={<StackHeader title="Task" />}>
      <EmptyView
        icon="clipboard-remove-outline"
        color="neutral"
        title="This task is no longer yours"
        message="Any answers that you gave are kept with it. Go back to see your current tasks."
      />
    </ScreenLayout>
  );
}
