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
      message={
        task.parentTaskId
          ? `This response is from ${respondent}.`
          : `This is the first response, from ${respondent}. Managers find all of them under Records.`
      }
    />
  );
}
