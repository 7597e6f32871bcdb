import { useState } from 'react';

import { PeriodStepper } from '../../components/reports/PeriodStepper';
import { ShiftRow } from '../../components/shifts/ShiftRow';
import { QueryFallback } from '../../components/sync/QueryFallback';
import { ServerList } from '../../components/sync/ServerList';
import {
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
import { formatWorkedTime } from '../../utils/formatDurations';
import { formatCount } from '../../utils/formatNumbers';

export function TeamShiftsScreen({ navigation }) {
  const now = useNow();
  const [period, setPeriod] = useState(CURRENT_WEEK);
  const flaggedShifts = useServerList(endpoints.listShifts, { state: 'flagged' });
  const openShifts = useServerList(endpoints.listShifts, { state: 'open' });
  const hours = useServerList(endpoints.listHours, convertToPeriodParams(period, now));

  function buildShiftRows(list) {
    const rows = list.items.map(shift => ({
      id: shift.id,
      content: (
        <ShiftRow
          shift={shift}
          now={now}
          showsName
          onPress={
            shift.canCorrect ? () => navigation.navigate('ShiftEditor', { shift }) : undefined
          }
        />
      ),
    }));
    return list.hasNextPage
      ? [
          ...rows,
          { id: 'more', content: <LinkButton label="Show more" onPress={list.loadNextPage} /> },
        ]
      : rows;
  }

  const stepperRow = {
    id: 'week',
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
      <ListRow
        title={person.displayName}
        subtitle={formatCount(person.shiftCount, 'shift')}
        value={formatWorkedTime(person.workedMinutes)}
        leading={<UserAvatar name={person.displayName} />}
        onPress={() => navigation.navigate('PersonShifts', { person, period })}
      />
    ),
  }));

  return (
    <ScreenLayout header={<StackHeader title="Team shifts" />}>
      <ServerList
        list={hours}
        groups={[
          { title: 'Flagged', items: buildShiftRows(flaggedShifts) },
          { title: 'On shift now', items: buildShiftRows(openShifts) },
          { title: 'Hours per person', items: [stepperRow, ...hourRows] },
        ]}
        renderRow={row => row.content}
      />
    </ScreenLayout>
  );
}
