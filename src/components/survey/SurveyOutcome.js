import { isTaskOpen } from '../../domain/tasks';
import { InlineAlert } from '../ui';

export function SurveyOutcome({ task }) {
  if (isTaskOpen(task)) {
    return null;
  }
  const respondent = task.anonymous
    ? 'an anonymous customer'
    : (task.respondentName ?? 'a customer');
  return (
    <InlineAlert
      color="info"
      icon={task.anonymous ? 'incognito' : 'account-voice'}
      message={`This is the first response, from ${respondent}. The form’s report sums up all of them.`}
    />
  );
}
