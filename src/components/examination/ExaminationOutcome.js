import { useNavigation } from '@react-navigation/native';

import { getPassThreshold } from '../../domain/scoring';
import { isTaskOpen } from '../../domain/tasks';
import { InlineAlert } from '../ui';

export function ExaminationOutcome({ task, template }) {
  const navigation = useNavigation();
  const passMark = `The pass mark is ${getPassThreshold(template)}%.`;
  if (isTaskOpen(task)) {
    return null;
  }
  if (task.isSubmissionPending) {
    return (
      <InlineAlert
        color="info"
        icon="cloud-sync-outline"
        title="Test submitted"
        message="Your result will come after the next sync."
      />
    );
  }
  if (task.passed === null) {
    return (
      <InlineAlert
        color="info"
        icon="timer-sand"
        title="Waiting to be graded"
        message="The result comes once a manager has accepted the test."
      />
    );
  }
  if (!task.passed) {
    return (
      <InlineAlert
        icon="close-circle-outline"
        title="Test failed"
        message={`${task.criticalFailure ? 'A critical question was missed.' : passMark} A manager can assign a retake.`}
      />
    );
  }
  const action = !task.hasUnsavedGrades && {
    label: 'Certificate',
    onPress: () => navigation.navigate('Certificate', { task }),
  };
  return (
    <InlineAlert
      color="success"
      icon="certificate-outline"
      title="Test passed"
      message={passMark}
      action={action}
    />
  );
}
