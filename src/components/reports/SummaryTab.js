import { View } from 'react-native';

import { getErrorMessage } from '../../config/errorMessages';
import { useNow } from '../../hooks/useNow';
import { formatCount } from '../../utils/formatNumbers';
import { PercentBar } from '../charts/PercentBar';
import { AppText, EmptyView, StatusLabel, SurfaceCard } from '../ui';
import { ItemReportRow } from './ItemReportRow';
import { ReportList } from './ReportList';
import { formatProblems } from './reportText';

function FiguresCard({ report, formType }) {
  const problemsText = formatProblems(report, formType);
  return (
    <SurfaceCard>
      <View>
        <AppText variant="title">
          {formatCount(
            report.responseCount,
            formType.collectsResponses ? 'response' : 'submission',
          )}
        </AppText>
        {problemsText !== '' && <StatusLabel label={problemsText} color="warning" />}
      </View>
      {report.taskCount > 0 && (
        <>
          <PercentBar
            label={`Completed: ${report.completedCount} of ${report.taskCount}`}
            percent={report.completionPct}
          />
          <PercentBar label="On time" percent={report.onTimePct} />
        </>
      )}
      {report.averageScorePct !== null && (
        <PercentBar label="Average score" percent={report.averageScorePct} />
      )}
    </SurfaceCard>
  );
}

function describeEmptySummary(report) {
  if (report.responseCount === 0) {
    return { title: 'Nothing submitted', message: 'Try another period, or other filters.' };
  }
  return report.items.length === 0
    ? { title: 'The questions are hidden', message: getErrorMessage({ code: 'own_test_open' }) }
    : { title: 'No problems', message: 'No item failed in this period.' };
}

export function SummaryTab({ query, formType, filters, onShowFailures, onPeriodChange }) {
  const now = useNow();
  const items = query.data?.responseCount > 0 ? query.data.items : [];
  const rows = items
    .filter(item => !filters.problemsOnly || item.failedCount > 0)
    .map((item, id) => ({ id, item }));
  return (
    <ReportList
      query={query}
      period={filters.period}
      renderSummary={report =>
        report.responseCount + report.taskCount > 0 && (
          <FiguresCard report={report} formType={formType} />
        )
      }
      groups={[{ title: 'Items', items: rows }]}
      renderRow={({ item }) => (
        <ItemReportRow
          item={item}
          isSurvey={formType.collectsResponses}
          now={now}
          onShowFailures={() => onShowFailures(item)}
        />
      )}
      emptyView={
        query.data && <EmptyView icon="file-chart-outline" {...describeEmptySummary(query.data)} />
      }
      onPeriodChange={onPeriodChange}
    />
  );
}
