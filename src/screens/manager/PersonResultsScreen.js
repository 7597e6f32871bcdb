import { useState } from 'react';

import { PeriodTabs } from '../../components/reports/PeriodTabs';
import { PersonalResults } from '../../components/reports/PersonalResults';
import { ScreenLayout, StackHeader } from '../../components/ui';
import { formatTypeFilter } from '../../utils/formatText';

export function PersonResultsScreen({ route }) {
  const { userId, name, type } = route.params;
  const [period, setPeriod] = useState(route.params.period);
  return (
    <ScreenLayout
      header={<StackHeader title={name} subtitle={type && formatTypeFilter(type)} />}
      toolbar={<PeriodTabs period={period} onChange={setPeriod} />}>
      <PersonalResults userId={userId} type={type} period={period} onPeriodChange={setPeriod} />
    </ScreenLayout>
  );
}
