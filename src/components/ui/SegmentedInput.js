import { LabelledControl } from './LabelledControl';
import { SegmentedTabs } from './SegmentedTabs';

export function SegmentedInput({ label, hint, error, ...tabsProps }) {
  return (
    <LabelledControl label={label} hint={hint} error={error}>
      <SegmentedTabs label={label} isInput {...tabsProps} />
    </LabelledControl>
  );
}
