import { formatSectionName } from '../../utils/formatAnswers';
import { formatPercent } from '../../utils/formatNumbers';
import { AppIcon, ListRow } from '../ui';

export function SectionScoreRow({ name, scorePct, isExpanded, onToggle }) {
  return (
    <ListRow
      title={formatSectionName(name)}
      value={scorePct === null ? undefined : formatPercent(scorePct)}
      trailing={
        <AppIcon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textMuted" size={20} />
      }
      hasChevron={false}
      aria-expanded={isExpanded}
      onPress={onToggle}
    />
  );
}
