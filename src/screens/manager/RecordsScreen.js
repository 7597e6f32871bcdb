import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { PeriodTabs } from '../../components/reports/PeriodTabs';
import { ReportList } from '../../components/reports/ReportList';
import { formatCompletion, formatProblems } from '../../components/reports/reportText';
import { FormTypeTile } from '../../components/taskList/FormTypeTile';
import { EmptyView, ListRow, ScreenLayout, StackHeader, StatusLabel } from '../../components/ui';
import { FORM_TYPES } from '../../domain/formTypes';
import { convertToPeriodParams, CURRENT_MONTH } from '../../domain/periods';
import { useNow } from '../../hooks/useNow';
import { useServerQuery } from '../../hooks/useServerQuery';
import * as endpoints from '../../services/endpoints';
import { selectTemplates } from '../../store/directory/directorySelectors';
import { joinDetails } from '../../utils/formatText';

function FormRow({ template, overview, period }) {
  const navigation = useNavigation();
  const formType = FORM_TYPES[template.type];
  const problemsText = overview && formatProblems(overview, formType);
  return (
    <ListRow
      title={template.name}
      subtitle={joinDetails(formType.label, overview && formatCompletion(overview, formType))}
      leading={<FormTypeTile type={template.type} />}
      onPress={() => navigation.navigate('FormReport', { templateId: template.id, period })}>
      {Boolean(problemsText) && <StatusLabel label={problemsText} color="warning" />}
    </ListRow>
  );
}

export function RecordsScreen() {
  const now = useNow();
  const [period, setPeriod] = useState(CURRENT_MONTH);
  const query = useServerQuery(endpoints.listFormOverviews, convertToPeriodParams(period, now));
  const templates = useSelector(selectTemplates).filter(
    template => query.data && template.version > 0,
  );
  const findOverview = ({ id }) => query.data.items.find(({ templateId }) => templateId === id);

  return (
    <ScreenLayout
      header={<StackHeader title="Records" />}
      toolbar={<PeriodTabs period={period} onChange={setPeriod} />}>
      <ReportList
        query={query}
        period={period}
        groups={[
          { items: templates.filter(findOverview) },
          {
            title: `Nothing in this ${period.unit}`,
            items: templates.filter(template => !findOverview(template)),
          },
        ]}
        renderRow={template => (
          <FormRow template={template} overview={findOverview(template)} period={period} />
        )}
        emptyView={
          query.data && (
            <EmptyView
              icon="table-large"
              title="No records yet"
              message="Publish a template and assign it, and what your team submits appears here."
            />
          )
        }
        onPeriodChange={setPeriod}
      />
    </ScreenLayout>
  );
}
