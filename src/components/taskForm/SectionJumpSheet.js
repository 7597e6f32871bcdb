import { formatSectionName } from '../../utils/formatAnswers';
import { AppIcon, BottomSheet, ListRow } from '../ui';
import { useAnsweredCount } from './useAnsweredCount';

function SectionRow({ taskId, section, onPress }) {
  const answeredCount = useAnsweredCount(taskId, section.items);
  const isComplete = answeredCount === section.items.length;
  return (
    <ListRow
      title={formatSectionName(section.name)}
      value={`${answeredCount} of ${section.items.length}`}
      leading={
        isComplete ? (
          <AppIcon name="check-circle" color="success" />
        ) : (
          <AppIcon name="circle-outline" color="textMuted" />
        )
      }
      onPress={onPress}
    />
  );
}

export function SectionJumpSheet({ taskId, sections, onSelect, onClose }) {
  function selectSection(name) {
    onClose();
    onSelect(name);
  }

  return (
    <BottomSheet title="Go to section" layout="rows" onClose={onClose}>
      {sections.map(section => (
        <SectionRow
          key={section.name}
          taskId={taskId}
          section={section}
          onPress={() => selectSection(section.name)}
        />
      ))}
    </BottomSheet>
  );
}
