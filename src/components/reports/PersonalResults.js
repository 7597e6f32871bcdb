import { useNavigation } from '@react-navigation/native';

import { convertToPeriodParams } from '../../domain/periods';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useNow } from '../../hooks/useNow';
import { useServerList, useServerQuery } from '../../hooks/useServerQuery';
import * as endpoints from '../../services/endpoints';
import { selectCertificates } from '../../store/tasks/taskSelectors';
import { formatPeriodLabel } from '../../utils/formatDates';
import { TrendChart } from '../charts/TrendChart';
import { CertificateRow } from '../examination/CertificateRow';
import { AppText, IconTile, ListRow, ListSection, SurfaceCard } from '../ui';
import { EfficiencyCard } from './EfficiencyCard';
import { ReportList } from './ReportList';

const NO_CERTIFICATES_ROW = { id: 'none' };

/** One person's efficiency, trend and certificates. `type` limits efficiency to a form type. */
export function PersonalResults({ userId, type, period, banner, onPeriodChange }) {
  const now = useNow();
  const navigation = useNavigation();
  const params = { ...convertToPeriodParams(period, now), type };
  const query = useServerQuery(endpoints.readEfficiency, { ...params, userId });
  const isOwn = useCurrentUser().id === userId;
  const ownCertificates = useFocusedSelector(selectCertificates);
  const passedTests = useServerList(
    endpoints.listTasks,
    { assigneeId: userId, type: 'test', passed: true },
    { skip: isOwn },
  );
  const certificates = isOwn ? ownCertificates : passedTests.items;
  const hasNoCertificates = certificates.length === 0 && (isOwn || passedTests.data);

  function renderCertificate(task) {
    if (task === NO_CERTIFICATES_ROW) {
      return (
        <ListRow
          title="No certificates yet"
          subtitle="Each passed test earns one."
          leading={<IconTile icon="certificate-outline" color="neutral" />}
        />
      );
    }
    return <CertificateRow task={task} />;
  }

  const showTasks = () =>
    navigation.navigate('CountedTasks', {
      filters: { ...params, assigneeId: userId },
      subtitle: formatPeriodLabel(period, now),
    });
  return (
    <ReportList
      query={query}
      period={period}
      banner={banner}
      renderSummary={efficiency => (
        <>
          <EfficiencyCard efficiency={efficiency} period={period} onShowTasks={showTasks} />
          <SurfaceCard>
            <AppText variant="bodyMedium" role="heading">
              {period.offset === 0 ? `The ${period.unit} so far` : `Through the ${period.unit}`}
            </AppText>
            <TrendChart trend={efficiency.trend} unit={period.unit} />
          </SurfaceCard>
          {efficiency.summary.taskCount > 0 && (
            <ListSection>
              <ListRow
                icon="format-list-checks"
                title="Counted tasks"
                value={efficiency.summary.taskCount}
                onPress={showTasks}
              />
            </ListSection>
          )}
        </>
      )}
      groups={[
        {
          title: 'Certificates',
          items: hasNoCertificates ? [NO_CERTIFICATES_ROW] : certificates,
        },
      ]}
      renderRow={renderCertificate}
      onEndReached={passedTests.loadNextPage}
      onPeriodChange={onPeriodChange}
    />
  );
}
