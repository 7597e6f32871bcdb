import Big from 'big.js';

import { formatDecimal } from '../../utils/formatNumbers';
import { InfoBadge } from '../ui';

export function ChangeBadge({ efficiency: { summary, previous }, period }) {
  if (summary.efficiency === null || previous.efficiency === null) {
    return null;
  }
  const change = new Big(summary.efficiency).minus(previous.efficiency);
  const reference = period.offset === 0 ? `last ${period.unit}` : `the ${period.unit} before`;
  if (change.eq(0)) {
    return <InfoBadge label={`Same as ${reference}`} />;
  }
  const [arrow, color] = change.gt(0) ? ['▲', 'success'] : ['▼', 'error'];
  return (
    <InfoBadge
      label={`${arrow} ${formatDecimal(change.abs().toFixed(1))} on ${reference}`}
      color={color}
    />
  );
}
