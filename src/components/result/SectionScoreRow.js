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
  const hasScore = isScored && scorePct !== null;
  return (
    <ListRow
      title={formatSectionName(name)}
      subtitle={!hasScore && `${answeredCount} of ${entries.length} answered`}
      value={hasScore ? formatPercent(scorePct) : undefined}
      trailing={
        <AppIcon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textMuted" size={20} />
      }
      hasChevron={false}
      aria-expanded={isExpanded}
      onPress={onToggle}
    />
  );
}
