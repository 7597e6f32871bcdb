import { useState } from 'react';
import { useSelector } from 'react-redux';

import { PeopleTab } from '../../components/reports/PeopleTab';
import { RecordsTab } from '../../components/reports/RecordsTab';
import { ReportFilters } from '../../components/reports/ReportFilters';
import { SummaryTab } from '../../components/reports/SummaryTab';
import { ScreenLayout, SegmentedTabs, StackHeader } from '../../components/ui';
import { convertToOptions } from '../../config/labels';
import { FORM_TYPES } from '../../domain/formTypes';
import { convertToPeriodParams, CURRENT_MONTH } from '../../domain/periods';
import { useNow } from '../../hooks/useNow';
import { useServerQuery } from '../../hooks/useServerQuery';
import * as endpoints from '../../services/endpoints';
import { selectTemplate } from '../../store/directory/directorySelectors';
import { formatCount } from '../../utils/formatNumbers';

const TABS = convertToOptions({ summary: 'Summary', records: 'Records' });
const EXAMINATION_TABS = [...TABS, { value: 'people', label: 'People' }];

export function FormReportScreen({ route }) {
  const { templateId, period: initialPeriod = CURRENT_MONTH } = route.params;
  const now = useNow();
  const template = useSelector(state => selectTemplate(state, templateId));
  const formType = FORM_TYPES[template.type];
  const [tab, setTab] = useState('records');
  const [filters, setFilters] = useState({
    period: initialPeriod,
    departmentId: null,
    label: null,
    problemsOnly: false,
    failedItem: null,
  });
  const changeFilters = changes => setFilters({ ...filters, ...changes });
  const { period, departmentId, label } = filters;
  const params = { templateId, ...convertToPeriodParams(period, now), departmentId, label };
  const query = useServerQuery(endpoints.readFormReport, params);

  function showFailures(failedItem) {
    changeFilters({ failedItem });
    setTab('records');
  }

  const tabProps = {
    query,
    formType,
    filters,
    onPeriodChange: newPeriod => changeFilters({ period: newPeriod }),
  };
  const hasValidity = formType.isExamination && template.validMonths;

  return (
    <ScreenLayout
      header={
        <StackHeader
          title={template.name}
          subtitle={
            hasValidity ? `Valid for ${formatCount(template.validMonths, 'month')}` : undefined
          }
        />
      }
      toolbar={
        <>
          <SegmentedTabs
            label="View"
            options={formType.isExamination ? EXAMINATION_TABS : TABS}
            value={tab}
            onChange={setTab}
          />
          {tab !== 'people' && (
            <ReportFilters filters={filters} labels={query.data?.labels} onChange={changeFilters} />
          )}
        </>
      }>
      {tab === 'summary' && <SummaryTab {...tabProps} onShowFailures={showFailures} />}
      {tab === 'records' && <RecordsTab {...tabProps} params={params} />}
      {tab === 'people' && (
        <PeopleTab
          template={template}
          departmentId={departmentId}
          onDepartmentChange={id => changeFilters({ departmentId: id })}
        />
      )}
    </ScreenLayout>
  );
}
