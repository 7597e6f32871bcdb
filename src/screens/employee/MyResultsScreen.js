import { useState } from 'react';
import { useSelector } from 'react-redux';

import { PeriodTabs } from '../../components/reports/PeriodTabs';
import { PersonalResults } from '../../components/reports/PersonalResults';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { ScreenLayout, TabHeader } from '../../components/ui';
import { CURRENT_WEEK } from '../../domain/periods';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { selectOrganisation } from '../../store/account/accountSlice';

export function MyResultsScreen() {
  const user = useCurrentUser();
  const organisation = useSelector(selectOrganisation);
  const [period, setPeriod] = useState(CURRENT_WEEK);
  return (
    <ScreenLayout
      isTab
      header={<TabHeader title="My results" subtitle={user.departmentName ?? organisation?.name} />}
      toolbar={<PeriodTabs period={period} onChange={setPeriod} />}>
      <PersonalResults
        userId={user.id}
        period={period}
        banner={<SyncBanner />}
        onPeriodChange={setPeriod}
      />
    </ScreenLayout>
  );
}
