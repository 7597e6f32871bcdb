import { useSelector } from 'react-redux';

import { hasCertificate } from '../../domain/examinations';
import { useNow } from '../../hooks/useNow';
import { selectRetake } from '../../store/tasks/taskSelectors';
import { formatDayAndTime } from '../../utils/formatDates';
import { InlineAlert, ListSection } from '../ui';
import { CertificateRow } from './CertificateRow';

function RetakeAlert({ task }) {
  const now = useNow();
  const retake = useSelector(state => task.retake ?? selectRetake(state, task));
  const message = retake
    ? `A retake ${retake.submittedAt ? 'was taken' : 'is assigned, due'} ${formatDayAndTime(retake.submittedAt ?? retake.dueAt, now)}.`
    : 'A manager can assign a retake.';
  return <InlineAlert color="info" icon="restore" message={message} />;
}

export function ExaminationOutcome({ task }) {
  if (hasCertificate(task)) {
    return (
      <ListSection>
        <CertificateRow task={task} title="Certificate" />
      </ListSection>
    );
  }
  return task.passed === false && !task.isSubmissionPending && <RetakeAlert task={task} />;
}
