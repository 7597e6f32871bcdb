import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DepartmentChip } from '../../components/people/DepartmentChip';
import { PeriodStepper } from '../../components/reports/PeriodStepper';
import { PeriodTabs } from '../../components/reports/PeriodTabs';
import { HoursRow } from '../../components/shifts/HoursRow';
import { TeamShiftRow } from '../../components/shifts/ShiftRow';
import { SHIFT_PERIOD_OPTIONS } from '../../components/shifts/shiftText';
import { QueryFallback } from '../../components/sync/QueryFallback';
import { ServerList } from '../../components/sync/ServerList';
import {
  InlineGroup,
  LinkButton,
  ListRow,
  PaddedRow,
  ScreenLayout,
  StackHeader,
  UserAvatar,
} from '../../components/ui';
import { convertToPeriodParams, CURRENT_WEEK } from '../../domain/periods';
import { useNow } from '../../hooks/useNow';
import { useServerList } from '../../hooks/useServerQuery';
import * as endpoints from '../../services/endpoints';

function buildShiftRows(list, now) {
  const rows = list.items.map(shift => ({
    id: shift.id,
    content: <TeamShiftRow shift={shift} now={now} showsName />,
  }));
  if (list.error) {
    const content = (
      <ListRow
        title={list.data ? 'These may be out of date' : 'Could not load these'}
        titleColor="error"
        action={<LinkButton label="Retry" onPress={list.refetch} />}
      />
    );
    return [...rows, { id: 'error', content }];
  }
  return list.hasNextPage
    ? [
        ...rows,
        { id: 'more', content: <LinkButton label="Show more" onPress={list.loadNextPage} /> },
      ]
    : rows;
}

export function TeamShiftsScreen({ navigation }) {
  const now = useNow();
  const [period, setPeriod] = useState(CURRENT_WEEK);
  const [departmentId, setDepartmentId] = useState(null);
  const flaggedShifts = useServerList(endpoints.listShifts, { state: 'flagged', departmentId });
  const openShifts = useServerList(endpoints.listShifts, { state: 'open', departmentId });
  const hours = useServerList(endpoints.listHours, {
    ...convertToPeriodParams(period, now),
    departmentId,
  });

  const stepperRow = {
    id: 'period',
    content: (
      <PaddedRow>
        <PeriodStepper period={period} onChange={setPeriod} />
        <QueryFallback query={hours} />
      </PaddedRow>
    ),
  };
  const hourRows = hours.items.map(person => ({
    id: person.id,
    content: (
      <HoursRow
        hours={person}
        title={person.displayName}
        leading={<UserAvatar name={person.displayName} />}
        onPress={() => navigation.navigate('PersonShifts', { person, period })}
      />
    ),
  }));

  return (
    <ScreenLayout
      header={<StackHeader title="Team shifts" />}
      toolbar={
        <InlineGroup>
          <View style={styles.periodTabs}>
            <PeriodTabs period={period} options={SHIFT_PERIOD_OPTIONS} onChange={setPeriod} />
          </View>
          <DepartmentChip value={departmentId} onChange={setDepartmentId} />
        </InlineGroup>
      }>
      <ServerList
        list={hours}
        groups={[
          { title: 'Flagged', items: buildShiftRows(flaggedShifts, now) },
          { title: 'On shift now', items: buildShiftRows(openShifts, now) },
          { title: 'Hours per person', items: [stepperRow, ...hourRows] },
        ]}
        renderRow={row => row.content}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  periodTabs: { flexGrow: 1, minWidth: 130 },
});
