import { convertToOptions } from '../../config/labels';
import { SegmentedTabs } from '../ui';

export const PERIOD_OPTIONS = convertToOptions({
  week: 'Week',
  month: 'Month',
  quarter: 'Quarter',
});

export function PeriodTabs({ period, options = PERIOD_OPTIONS, onChange }) {
  return (
    <SegmentedTabs
      label="Period"
      options={options}
      value={period.unit}
      onChange={unit => onChange({ unit, offset: 0 })}
    />
  );
}
