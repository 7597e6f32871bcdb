import { useState } from 'react';
import { View } from 'react-native';

import { TrendChart } from '../../components/charts/TrendChart';
import { ChangeBadge } from '../../components/reports/ChangeBadge';
import { PeriodTabs } from '../../components/reports/PeriodTabs';
import { describeCoverage, RankRow } from '../../components/reports/RankRow';
import { ReportList } from '../../components/reports/ReportList';
import { FormTypeFilter } from '../../components/taskList/FormTypeFilter';
import {
  AppText,
  DetailText,
  EmptyView,
  InlineGroup,
  ScreenLayout,
  SegmentedTabs,
  StackHeader,
  SurfaceCard,
} from '../../components/ui';
import { convertToOptions } from '../../config/labels';
import { convertToPeriodParams, CURRENT_WEEK } from '../../domain/periods';
import { hasAdminRole } from '../../domain/roles';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useNow } from '../../hooks/useNow';
import { useServerQuery } from '../../hooks/useServerQuery';
import * as endpoints from '../../services/endpoints';
import { formatDecimal } from '../../utils/formatNumbers';
import { joinDetails } from '../../utils/formatText';

const TABS = convertToOptions({
  users: 'Employees',
  departments: 'Departments',
});

/** `entries` is sorted by efficiency. Equal figures share a rank. */
function rankEntries(entries, describeEntry) {
  const figures = entries.map(entry => entry.efficiency);
  return entries.map(entry => ({
    ...entry,
    rank: figures.indexOf(entry.efficiency) + 1,
    ...describeEntry(entry),
  }));
}

const ENTRY_DESCRIBERS = {
  users: ({ id, name, departmentId, departmentName }) =>
    id
      ? { isPerson: true }
      : { id: departmentId ?? 'none', name: joinDetails(name, departmentName) },
  departments: ({ id, name }) => ({ id: id ?? 'none', name: name ?? 'No department' }),
};

/** With the params department, period and type, it shows the employees of one department. */
export function EfficiencyScreen({ navigation, route }) {
  const { department, ...initialFilters } = route.params ?? { period: CURRENT_WEEK, type: null };
  const now = useNow();
  const scopeName = hasAdminRole(useCurrentUser()) ? 'Organisation' : 'Your team';
  const [period, setPeriod] = useState(initialFilters.period);
  const [type, setType] = useState(initialFilters.type);
  const [tab, setTab] = useState('users');
  const query = useServerQuery(endpoints.readEfficiency, {
    ...convertToPeriodParams(period, now),
    type,
    departmentId: department?.id,
  });
  const entries = query.data && rankEntries(query.data[tab], ENTRY_DESCRIBERS[tab]);

  function openMember({ id, name, isPerson }) {
    if (isPerson) {
      navigation.navigate('PersonResults', { userId: id, name, period, type });
    } else {
      navigation.navigate('CountedTasks', {
        filters: { ...convertToPeriodParams(period, now), type, departmentId: id, teamOnly: true },
        subtitle: 'Shared tasks that were late or not done',
      });
    }
  }

  const rowRenderers = {
    users: entry => (
      <RankRow entry={entry} isPerson={entry.isPerson} onPress={() => openMember(entry)} />
    ),
    departments: entry => (
      <RankRow
        entry={entry}
        onPress={() =>
          navigation.navigate('DepartmentEfficiency', { department: entry, period, type })
        }
      />
    ),
  };

  const renderSummary = efficiency => (
    <>
      <SurfaceCard>
        <InlineGroup isSpread>
          <View accessible>
            <DetailText>
              {department ? joinDetails('Department', describeCoverage(department)) : scopeName}
            </DetailText>
            <AppText variant="total">{formatDecimal(efficiency.summary.efficiency)}</AppText>
            {efficiency.summary.taskCount > 0 && (
              <DetailText>{`${efficiency.summary.doneCount} of ${efficiency.summary.taskCount} done`}</DetailText>
            )}
          </View>
          <ChangeBadge efficiency={efficiency} period={period} />
        </InlineGroup>
        <TrendChart trend={efficiency.trend} unit={period.unit} />
      </SurfaceCard>
      {!department && (
        <SegmentedTabs label="Ranking" options={TABS} value={tab} onChange={setTab} />
      )}
    </>
  );

  return (
    <ScreenLayout
      header={
        <StackHeader
          title={department?.name ?? 'Efficiency'}
          action={<FormTypeFilter value={type} onChange={setType} />}
        />
      }
      toolbar={<PeriodTabs period={period} onChange={setPeriod} />}>
      <ReportList
        query={query}
        period={period}
        renderSummary={renderSummary}
        groups={query.data ? [{ items: entries }] : []}
        renderRow={rowRenderers[tab]}
        emptyView={
          query.data && (
            <EmptyView
              icon="chart-bar"
              title="Nothing to show yet"
              message="Add people, publish a template and assign it, and results appear here."
            />
          )
        }
        onPeriodChange={setPeriod}
      />
    </ScreenLayout>
  );
}
