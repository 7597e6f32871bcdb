import { formatSectionName } from '../../utils/formatAnswers';
import { SectionHeading } from '../ui';
import { useAnsweredCount } from './useAnsweredCount';

export function TaskSectionHeading({ taskId, section }) {
  const answeredCount = useAnsweredCount(taskId, section.items);
  return (
    <SectionHeading
      title={formatSectionName(section.name)}
      detail={`${answeredCount} of ${section.items.length}`}
    />
  );
}
