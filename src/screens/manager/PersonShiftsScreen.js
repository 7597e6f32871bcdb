import { useState } from 'react';

import { PeriodStepper } from '../../components/reports/PeriodStepper';
import { ShiftRow } from '../../components/shifts/ShiftRow';
import { ServerList } from '../../components/sync/ServerList';
import { AppButton, EmptyView, ScreenLayout, StackHeader } from '../../components/ui';
import { convertToPeriodParams } from '../../domain/periods';
import { useNow } from '../../hooks/useNow';
import { useServerList } from '../../hooks/useServerQuery';
import * as endpoints from '../../services/endpoints';

export function PersonShiftsScreen({ navigation, route }) {
  const { person } = route.params;
  const now = useNow();
  const [period, setPeriod] = useState(route.params.period);
  const list = useServerList(endpoints.listShifts, {
    userId: person.id,
    ...convertToPeriodParams(period, now),
  });
  const openEditor = shift => navigation.navigate('ShiftEditor', { shift });
  return (
    <ScreenLayout
      header={<StackHeader title={person.displayName} subtitle="Shifts" />}
      footer={
        person.canCorrect && (
          <AppButton
            label="Add a shift"
            icon="plus"
            onPress={() => openEditor({ userId: person.id, userName: person.displayName })}
          />
        )
      }>
      <ServerList
        list={list}
        header={<PeriodStepper period={period} onChange={setPeriod} />}
        renderRow={shift => (
          <ShiftRow
            shift={shift}
            now={now}
            onPress={shift.canCorrect ? () => openEditor(shift) : undefined}
          />
        )}
        emptyView={
          <EmptyView
            icon="clock-outline"
            title="No shifts in this week"
            message="Shifts appear here when this person clocks in."
          />
        }
      />
    </ScreenLayout>
  );
}
