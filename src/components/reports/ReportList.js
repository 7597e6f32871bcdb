import { QueryFallback } from '../sync/QueryFallback';
import { StaleDataAlert } from '../sync/StaleDataAlert';
import { GroupedList } from '../ui';
import { PeriodStepper } from './PeriodStepper';

/** The body of a report for one period: the stepper, `renderSummary(query.data)`, then a list. */
export function ReportList({ query, period, banner, renderSummary, onPeriodChange, ...listProps }) {
  const header = (
    <>
      {banner}
      <StaleDataAlert query={query} isCompact />
      <PeriodStepper period={period} onChange={onPeriodChange} />
      <QueryFallback query={query}>{query.data && renderSummary?.(query.data)}</QueryFallback>
    </>
  );
  return <GroupedList header={header} onRefresh={query.refetch} {...listProps} />;
}
