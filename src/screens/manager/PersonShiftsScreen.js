import { useState } from 'react';

import { PeriodStepper } from '../../components/reports/PeriodStepper';
import { PeriodTabs } from '../../components/reports/PeriodTabs';
import { HoursRow } from '../../components/shifts/HoursRow';
import { TeamShiftRow } from '../../components/shifts/ShiftRow';
import { SHIFT_PERIOD_OPTIONS } from '../../components/shifts/shiftText';
import { ServerList } from '../../components/sync/ServerList';
import { AppButton, EmptyView, ListSection, ScreenLayout, StackHeader } from '../../components/ui';
import { convertToPeriodParams } from '../../domain/periods';
import { useNow } from '../../hooks/useNow';
import { useServerList, useServerQuery } from '../../hooks/useServerQuery';
import * as endpoints from '../../services/endpoints';

export function PersonShiftsScreen({ navigation, route }) {
  const { person } = route.params;
  const now = useNow();
  const [period, setPeriod] = useState(route.params.period);
  const params = { userId: person.id, ...convertToPeriodParams(period, now) };
  const list = useServerList(endpoints.listShifts, params);
  const hours = useServerQuery(endpoints.listHours, params).data?.items[0];
  const addShift = () =>
    navigation.navigate('ShiftEditor', {
      shift: { userId: person.id, userName: person.displayName },
    });

  return (
    <ScreenLayout
      header={<StackHeader title={person.displayName} subtitle="Shifts" />}
      toolbar={<PeriodTabs period={period} options={SHIFT_PERIOD_OPTIONS} onChange={setPeriod} />}
      footer={
        person.canCorrect && <AppButton label="Add a shift" icon="plus" onPress={addShift} />
      }>
      <ServerList
        list={list}
        header={
          <>
            <PeriodStepper period={period} onChange={setPeriod} />
            {hours?.shiftCount > 0 && (
              <ListSection>
                <HoursRow hours={hours} title="Total" />
              </ListSection>
            )}
          </>
        }
        renderRow={shift => <TeamShiftRow shift={shift} now={now} />}
        emptyView={
          <EmptyView
            icon="clock-outline"
            title={`No shifts in this ${period.unit}`}
            message="Shifts appear here when this person clocks in."
          />
        }
      />
    </ScreenLayout>
  );
}
