import { convertToOptions } from '../../config/labels';
import { SegmentedTabs } from '../ui';

const UNITS = convertToOptions({ week: 'Week', month: 'Month', quarter: 'Quarter' });

export function PeriodTabs({ period, onChange }) {
  return (
    <SegmentedTabs
      label="Period"
      options={UNITS}
      value={period.unit}
      onChange={unit => onChange({ unit, offset: 0 })}
    />
  );
}
