import { useState } from 'react';
import { useSelector } from 'react-redux';

import { PercentBar } from '../../components/charts/PercentBar';
import { ItemReportRow } from '../../components/reports/ItemReportRow';
import { PeriodTabs } from '../../components/reports/PeriodTabs';
import { ReportList } from '../../components/reports/ReportList';
import {
  ChipRow,
  EmptyView,
  PickerChip,
  ScreenLayout,
  StackHeader,
  SurfaceCard,
} from '../../components/ui';
import { FORM_TYPES } from '../../domain/formTypes';
import { convertToPeriodParams, CURRENT_WEEK } from '../../domain/periods';
import { useNow } from '../../hooks/useNow';
import { useServerQuery } from '../../hooks/useServerQuery';
import * as endpoints from '../../services/endpoints';
import { selectDepartmentOptions, selectTemplate } from '../../store/directory/directorySelectors';
import { formatCount } from '../../utils/formatNumbers';

function renderSummary(report) {
  return (
    <SurfaceCard>
      <PercentBar
        label={`Completed: ${report.completedCount} of ${report.taskCount}`}
        percent={report.completionPct}
      />
      <PercentBar label="On time" percent={report.onTimePct} />
      {report.averageScorePct !== null && (
        <PercentBar label="Average score" percent={report.averageScorePct} />
      )}
    </SurfaceCard>
  );
}

export function FormReportScreen({ route }) {
  const { templateId } = route.params;
  const now = useNow();
  const template = useSelector(state => selectTemplate(state, templateId));
  const departmentOptions = useSelector(selectDepartmentOptions);
  const [period, setPeriod] = useState(route.params.period ?? CURRENT_WEEK);
  const [departmentId, setDepartmentId] = useState(null);
  const query = useServerQuery(endpoints.readFormReport, {
    templateId,
    ...convertToPeriodParams(period, now),
    departmentId,
  });
  const responseCount = query.data?.responseCount;
  const collectsResponses = FORM_TYPES[template?.type]?.collectsResponses;

  return (
    <ScreenLayout
      header={<StackHeader title={template?.name} subtitle="Form report" />}
      toolbar={
        <>
          <PeriodTabs period={period} onChange={setPeriod} />
          <ChipRow>
            <PickerChip
              title="Department"
              allLabel="All departments"
              options={departmentOptions}
              value={departmentId}
              onChange={setDepartmentId}
            />
          </ChipRow>
        </>
      }>
      <ReportList
        query={query}
        period={period}
        renderSummary={renderSummary}
        groups={
          responseCount > 0
            ? [
                {
                  title: 'Items',
                  detail: formatCount(responseCount, collectsResponses ? 'response' : 'submission'),
                  items: query.data.items.map((item, id) => ({ ...item, id })),
                },
              ]
            : []
        }
        renderRow={item => <ItemReportRow item={item} isSurvey={collectsResponses} now={now} />}
        emptyView={
          query.data && (
            <EmptyView
              icon="file-chart-outline"
              title="Nothing submitted"
              message="Try another period or department."
            />
          )
        }
        onPeriodChange={setPeriod}
      />
    </ScreenLayout>
  );
}
