import { isAnswered } from '../../domain/answers';
import { formatSectionName } from '../../utils/formatAnswers';
import { formatPercent } from '../../utils/formatNumbers';
import { AppIcon, ListRow } from '../ui';

export function SectionScoreRow({
  section: { name, entries, scorePct },
  isScored,
  isExpanded,
  onToggle,
}) {
  const answeredCount = entries.filter(({ item, answer }) => isAnswered(item, answer)).length;
  return (
    <ListRow
      title={formatSectionName(name)}
      value={
        isScored && scorePct !== null
          ? formatPercent(scorePct)
          : `${answeredCount} of ${entries.length} answered`
      }
      trailing={
        <AppIcon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textMuted" size={20} />
      }
      hasChevron={false}
      aria-expanded={isExpanded}
      onPress={onToggle}
    />
  );
}
